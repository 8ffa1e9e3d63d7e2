/**
 * After the server's database is restored from a backup, the phone returns its
 * copies of the records that the backup lacks. They go through the outbox, which
 * also keeps them on the phone through the reset that follows.
 */
import {clientRepository} from '../../repositories/clientRepository';
import {metadataRepository} from '../../repositories/metadataRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {planRepository} from '../../repositories/planRepository';
import {routeRepository} from '../../repositories/routeRepository';
import {enqueueChange} from './localChanges';

/** Entries that others may refer to, in sending order. The rest follow them. */
const LEADING_TYPES = [
  'recoverClient',
  'saveClient',
  'recoverPlan',
  'recoverRoute',
  'recoverOrder',
];

function toOrderCopy(order, userId) {
  // An unconfirmed correction stands for the refusal that the server held. Its
  // own outbox entry, if it has one, then resends it.
  const isCorrection = order.isModified && order.serverVersion !== null;
  return {
    ...order,
    ...(isCorrection && {status: 'error', version: order.serverVersion}),
    isSentByCaller: order.repId === userId,
  };
}

async function sortOutbox(transaction) {
  const entries = await outboxRepository.listAll(transaction);
  const sortedEntries = [
    ...LEADING_TYPES.flatMap(leadingType =>
      entries.filter(({type}) => type === leadingType),
    ),
    ...entries.filter(({type}) => !LEADING_TYPES.includes(type)),
  ];
  await outboxRepository.replaceAll(transaction, sortedEntries);
}

export async function enqueueRecovery(transaction, lostRevisions) {
  const user = await metadataRepository.get(transaction, 'user');
  const repositoriesByType = {
    recoverClient: clientRepository,
    recoverRoute: routeRepository,
    ...(user.role === 'supervisor' && {recoverPlan: planRepository}),
  };
  for (const [type, repository] of Object.entries(repositoriesByType)) {
    for (const payload of await repository.listLost(
      transaction,
      lostRevisions,
    )) {
      await enqueueChange(transaction, {type, recordId: payload.id, payload});
    }
  }
  for (const order of await orderRepository.listLost(
    transaction,
    lostRevisions,
  )) {
    const entry = {type: 'recoverOrder', recordId: order.id};
    await outboxRepository.removeByRecord(transaction, entry);
    await outboxRepository.add(transaction, {
      ...entry,
      payload: toOrderCopy(order, user.id),
    });
  }
  await sortOutbox(transaction);
}
