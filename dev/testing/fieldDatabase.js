/** Fills a phone's database directly, as a completed sync would. */
import {createId} from '@routebook/domain';
import {clientRepository} from '../../client/src/repositories/clientRepository.js';
import {orderRepository} from '../../client/src/repositories/orderRepository.js';
import {planRepository} from '../../client/src/repositories/planRepository.js';
import {routeRepository} from '../../client/src/repositories/routeRepository.js';
import {userRepository} from '../../client/src/repositories/userRepository.js';
import {createLocalClient} from '../../client/src/services/clients/clientRecords.js';
import {openDatabase} from '../../client/src/services/database/openDatabase.js';
import {toPlanRow, toRouteRow} from './rowBuilders.js';

export function buildUser(name, fields) {
  return {id: createId(), name, role: 'rep', active: true, ...fields};
}

export function buildClient(name, fields) {
  return {
    ...createLocalClient(createId(), 'synced'),
    name,
    searchText: name,
    ...fields,
  };
}

function toOrder({rep, client, date, ...fields}) {
  const createdAt = `${date}T12:00:00.000Z`;
  return {
    id: createId(),
    repId: rep.id,
    clientId: client.id,
    version: 1,
    revision: 1,
    status: 'accepted',
    date,
    createdAt,
    updatedAt: createdAt,
    lines: [],
    ...fields,
  };
}

/**
 * Returns the `database` with its seeders. Routes and plans are as in
 * testRecords.js, and an order is `{rep, client, date, total}` plus any column.
 */
export async function openFieldDatabase(adapter, {users, clients}) {
  const database = await openDatabase(adapter, 'field.db');
  const saveAll = (repository, records) =>
    database.runTransaction(transaction =>
      repository.saveAll(transaction, records),
    );

  await saveAll(userRepository, users);
  await saveAll(clientRepository, clients);
  return {
    database,
    seedUsers: addedUsers => saveAll(userRepository, addedUsers),
    seedClients: addedClients => saveAll(clientRepository, addedClients),
    seedOrders: orders => saveAll(orderRepository, orders.map(toOrder)),
    seedPlans: plans =>
      saveAll(
        planRepository,
        plans.map(plan => ({...toPlanRow(plan), revision: 1})),
      ),
    seedRoutes: routes =>
      saveAll(
        routeRepository,
        routes.map(route => ({
          ...toRouteRow({createdBy: route.rep, ...route}),
          revision: 1,
        })),
      ),
  };
}
