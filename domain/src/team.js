export function isActiveRep(user) {
  return user.active && user.role === 'rep';
}

/**
 * The active reps, and each other user for whom `hasActivity(userId)`: a
 * supervisor may sell too, and a deactivated rep's results still count.
 */
export function filterTeam(users, hasActivity) {
  return users.filter(user => isActiveRep(user) || hasActivity(user.id));
}
