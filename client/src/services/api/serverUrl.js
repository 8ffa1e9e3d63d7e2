import {AppError} from '../AppError';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/**
 * Turns a typed server `address` into a base URL; without a scheme it is HTTPS.
 * Throws INVALID_SERVER_ADDRESS or INSECURE_SERVER_ADDRESS.
 */
export function parseServerUrl(address, {isCleartextAllowed}) {
  const match = SERVER_URL_PATTERN.exec(address.trim());
  if (!match) {
    throw new AppError(
      'INVALID_SERVER_ADDRESS',
      `Server address "${address}" is not a URL`,
    );
  }
  const [, scheme = 'https', host, path] = match;
  const origin = `${scheme}://${host}`.toLowerCase();
  if (origin.startsWith('http:') && !isCleartextAllowed) {
    throw new AppError(
      'INSECURE_SERVER_ADDRESS',
      `Server address "${address}" is not HTTPS`,
    );
  }
  return `${origin}${path}`;
}
