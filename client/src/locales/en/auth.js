export const auth = {
  fields: {
    email: 'E-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{minimum}} characters',
    invitationCode: 'Invitation code',
  },
  server: {
    label: 'Server address',
    hint: 'It’s in the invitation from your company.',
    current: 'Server: {{address}}',
    change: 'Change',
    changeLabel: 'Change server',
  },
  signIn: {
    tagline: 'Take orders anywhere, online or not',
    action: 'Sign in',
    invitation: 'I have an invitation code',
    or: 'or',
    freeMode: 'Use without account',
    freeModeNote: 'Your goods, clients and orders stay on this phone.',
  },
  activation: {
    title: 'Invitation',
    heading: 'Join your company',
    message: 'Enter the code from your admin and choose a password.',
    action: 'Set password and sign in',
  },
  firstSync: {
    title: 'Getting ready',
    companyTitle: 'Loading {{name}}',
    message: 'This happens once. Then you can work offline.',
    waiting: 'Waiting',
    progress: '{{received}} of {{total}}',
    offlineTitle: 'Can’t reach the server',
    offlineMessage:
      'Loading continues where it stopped once you’re back online.',
    errorTitle: 'Loading stopped',
  },
  passwordPrompt: {
    title: 'Sign in again',
    heading: 'Your session has ended',
    message:
      'Enter the password for {{email}} to sync again. Unsent orders are safe on this phone.',
    action: 'Continue',
    forgotten:
      'Forgot it? Ask your admin for a new invitation code, then sign out and use it. Your unsent work is kept.',
    alert: 'Enter your password to sync again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'The server has all your work. The company’s data is removed from this phone.',
    sessionEndedMessage:
      'The server can’t confirm that it has all your work, so the company’s data stays on this phone until you sign in here again.',
    unsentTitle: 'Sign out with unsent work?',
    unsentMessage:
      'The server doesn’t have these yet:\n\n{{list}}\n\nThey stay on this phone until you sign in here again.',
    queuedOrderCount_one: '{{count}} queued order',
    queuedOrderCount_other: '{{count}} queued orders',
    draftCount_one: '{{count}} draft',
    draftCount_other: '{{count}} drafts',
    editedOrderCount_one: '{{count}} refused order',
    editedOrderCount_other: '{{count}} refused orders',
    otherChangeCount_one: '{{count}} change to a client, route or plan',
    otherChangeCount_other: '{{count}} changes to clients, routes or plans',
  },
  startOver: {
    action: 'Start over',
    title: 'Start with empty data?',
    message:
      'The damaged file stays on the phone, but Routebook stops using it. A company’s data loads again, without what you hadn’t sent. Without an account, restore your backup in Settings.',
  },
  startup: {
    storageFull: 'The phone is out of space',
    damaged: 'Your data can’t be read',
    tooNew: 'Update Routebook',
    migrationFailed: 'The update didn’t finish',
    other: 'Routebook couldn’t start',
    switchAccount: 'Use another account',
    nothingDeleted: 'Nothing has been deleted',
    keepApp:
      'Don’t uninstall the app or clear its storage: that would erase the data on this phone.',
  },
};
