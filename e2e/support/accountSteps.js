/** Steps that the specs of sign-in, Settings and administration share. */

const INVITATION_CODE_PATTERN = /Invitation code: (\S+)/;

export function pressButton(page, name) {
  return page.getByRole('button', {name}).last().click();
}

/** `values` maps the label of each field to its text. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await page.getByRole('textbox', {name: label, exact: true}).fill(text);
  }
}

export async function signIn(page, {email, password}) {
  await fillFields(page, {'E-mail': email, Password: password});
  await pressButton(page, /^Sign in$/);
}

/** Opens the Settings tab and, with `rowName`, one of its rows. */
export async function openSettings(page, rowName) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  if (rowName) {
    await pressButton(page, rowName);
  }
}

export function pressSheetButton(page, name) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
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
