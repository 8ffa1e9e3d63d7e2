/** Drops the scheme that a typed address gets by default. */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
