import {metadataRepository} from './metadataRepository';

function isSameRoute(left, right) {
  return left.repId === right.repId && left.date === right.date;
}

async function listAll(connection) {
  return (await metadataRepository.get(connection, 'routeDrafts')) ?? [];
}

async function listOthers(connection, routeKey) {
  const drafts = await listAll(connection);
  return drafts.filter(draft => !isSameRoute(draft, routeKey));
}

/**
 * A draft is a supervisor's unsaved edit of a route: `{repId, date, clientIds}`.
 * It stays on this phone. `routeKey` is `{repId, date}`.
 */
export const routeDraftRepository = {
  listAll,
  listOthers,

  async find(connection, routeKey) {
    const drafts = await listAll(connection);
    return drafts.find(draft => isSameRoute(draft, routeKey)) ?? null;
  },

  async save(connection, draft) {
    const routeDrafts = [...(await listOthers(connection, draft)), draft];
    await metadataRepository.set(connection, {routeDrafts});
  },

  async remove(connection, routeKey) {
    const routeDrafts = await listOthers(connection, routeKey);
    await metadataRepository.set(connection, {routeDrafts});
  },
};
