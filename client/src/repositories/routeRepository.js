import {createRevisionCondition, HAS_NO_OUTBOX_ENTRY} from './conditions';
import {defineTable, splitIntoChunks} from './defineTable';

const ROUTES_PER_DELETE = 100;

const routeTable = defineTable({
  name: 'routes',
  columns: ['id', 'repId', 'date', 'createdBy', 'revision'],
});

/** A stop repeats its route's `repId` and `date`, so visit counts need no join. */
const stopTable = defineTable({
  name: 'routeStops',
  columns: [
    'id',
    'routeId',
    'repId',
    'date',
    'clientId',
    'position',
    'status',
    'checkInAt',
    'lat',
    'lng',
    'skipReason',
  ],
});

async function findRoute(connection, clauses, parameters) {
  const [route] = await routeTable.select(connection, clauses, parameters);
  if (!route) {
    return null;
  }
  const stops = await stopTable.select(
    connection,
    'WHERE date = ? AND repId = ? ORDER BY position',
    [route.date, route.repId],
  );
  return {...route, stops};
}

async function removeRoutes(connection, clauses, parameters) {
  await routeTable.remove(connection, clauses, parameters);
  await stopTable.remove(
    connection,
    'WHERE routeId NOT IN (SELECT id FROM routes)',
  );
}

export const routeRepository = {
  findById(connection, id) {
    return findRoute(connection, 'WHERE id = ?', [id]);
  },

  findByRepAndDate(connection, repId, date) {
    return findRoute(connection, 'WHERE date = ? AND repId = ?', [date, repId]);
  },

  /** Saves `routes` whole: their previous stops are replaced. */
  async saveAll(connection, routes) {
    for (const chunk of splitIntoChunks(routes, ROUTES_PER_DELETE)) {
      await stopTable.remove(
        connection,
        `WHERE ${chunk.map(() => '(date = ? AND repId = ?)').join(' OR ')}`,
        chunk.flatMap(({date, repId}) => [date, repId]),
      );
    }
    await routeTable.saveAll(connection, routes);
    await stopTable.saveAll(
      connection,
      routes.flatMap(({id, repId, date, stops}) =>
        stops.map(stop => ({...stop, routeId: id, repId, date})),
      ),
    );
  },

  async listLost(connection, lostRevisions) {
    const [sql, parameters] = createRevisionCondition(lostRevisions);
    const routes = await routeTable.select(
      connection,
      `WHERE ${sql}`,
      parameters,
    );
    return Promise.all(
      routes.map(({id}) => routeRepository.findById(connection, id)),
    );
  },

  removeById(connection, id) {
    return removeRoutes(connection, 'WHERE id = ?', [id]);
  },

  removeSynced(connection) {
    return removeRoutes(connection, `WHERE ${HAS_NO_OUTBOX_ENTRY}`);
  },
};
