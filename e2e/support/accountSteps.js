/** Steps that the specs of sign-in, Settings and administration share. */
import {fillFields, getButton, openTab, pressButton} from './controls.js';

const INVITATION_CODE_PATTERN = /Invitation code: (\S+)/;

export async function signIn(page, {email, password}) {
  await fillFields(page, {'E-mail': email, Password: password});
  await pressButton(page, /^Sign in$/);
}

export async function startFreeMode(openPhone, options) {
  const phone = await openPhone(options);
  await getButton(phone.page, 'Use without account').click();
  return phone;
}

/** Opens the Settings tab and, with `rowName`, one of its rows. */
export async function openSettings(page, rowName) {
  await openTab(page, 'Settings');
  if (rowName) {
    await pressButton(page, rowName);
  }
}

export async function shareInvitationCode(phone) {
  await pressButton(phone.page, 'Share invitation');
  const {message} = await phone.waitForShare();
  return INVITATION_CODE_PATTERN.exec(message)[1];
}

export async function activateOnNewPhone(openPhone, invitationCode) {
  const phone = await openPhone();
  const {page} = phone;
  await pressButton(page, 'I have an invitation code');
  await fillFields(page, {
    'Invitation code': invitationCode,
    'New password': 'a new password',
  });
  await pressButton(page, 'Set password and sign in');
  return phone;
}

export async function fillConnection(page, {endpoint, credentials}) {
  await page.getByRole('radio', {name: 'HTTP API'}).click();
  await fillFields(page, {
    Address: endpoint,
    'User name': credentials.username,
    Password: credentials.password,
  });
}

/** Ends `user`'s sessions on the server, as their expiry does. */
export function expireSessions(server, user) {
  return server.database('sessions').where({userId: user.id}).delete();
}

/** Queues a change that the server rejects: no latitude is above 90. */
export async function queueInvalidLocation(phone, client) {
  const payload = {lat: 91, lng: 0};
  await phone.queryDatabase(
    `INSERT INTO outbox (type, recordId, payload, serverErrorCount)
     VALUES ('saveClientLocation', ?, ?, 0)`,
    [client.id, JSON.stringify(payload)],
  );
}
