import {PREVIEW_BASE_PATH} from './paths.js';

/**
 * `storageId` names the phone's storage, so each id is a separate phone.
 * `setup` is `{login, config, ...device state}`, applied on the first load only.
 */
export function buildPhoneUrl({storageId, setup = {}}) {
  const query = new URLSearchParams({storageId, setup: JSON.stringify(setup)});
  return `${PREVIEW_BASE_PATH}?${query}`;
}

/** Removes `setup` from the address, so that a reload is a plain restart. */
export function consumePhoneUrl() {
  const url = new URL(window.location.href);
  const setup = JSON.parse(url.searchParams.get('setup') ?? '{}');
  url.searchParams.delete('setup');
  window.history.replaceState(null, '', url);
  return {storageId: url.searchParams.get('storageId'), setup};
}
