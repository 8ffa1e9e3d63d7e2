/**
 * An account is `{mode: 'free'}` or `{mode: 'connected', serverUrl, user, token}`.
 * The token is kept in the keychain, the rest in the settings.
 */
const ACCOUNT_KEY = 'account';
const SERVER_URL_KEY = 'serverUrl';

export async function loadAccount({settings, keychain}) {
  const account = JSON.parse(await settings.getItem(ACCOUNT_KEY));
  return account?.mode === 'connected'
    ? {...account, token: await keychain.getToken()}
    : account;
}

export async function saveAccount({settings, keychain}, {token, ...account}) {
  if (account.mode === 'connected') {
    await keychain.setToken(token);
    await settings.setItem(SERVER_URL_KEY, account.serverUrl);
  }
  await settings.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function removeAccount({settings, keychain}) {
  await settings.removeItem(ACCOUNT_KEY);
  await keychain.removeToken();
}

/** Returns the server of the last sign-in, or else the build's default. */
export async function loadServerUrl({settings, config}) {
  return (await settings.getItem(SERVER_URL_KEY)) ?? config.defaultServerUrl;
}
