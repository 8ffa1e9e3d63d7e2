import {SYNCED_TABLES} from '../../backend/src/models/syncModel.js';

export async function pullPage(user, since) {
  const {body} = await user.api.get('/sync').query({since}).expect(200);
  return body;
}

/** Pulls until `hasMore` is false. Returns the last page with all the records. */
export async function pullAll(user, since) {
  const pages = [await pullPage(user, since)];
  while (pages.at(-1).hasMore) {
    pages.push(await pullPage(user, pages.at(-1).cursor));
  }
  const lists = SYNCED_TABLES.map(table => [
    table,
    pages.flatMap(page => page[table]),
  ]);
  return {...pages.at(-1), ...Object.fromEntries(lists), pages};
}

export function listRecords(page) {
  return SYNCED_TABLES.flatMap(table => page[table]);
}
