import {
  clientLocationSchema,
  clientSchema,
  createId,
  traderClientSchema,
} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {parseInput} from '../AppError';
import {enqueueChange} from '../sync/localChanges';
import {applyClientChanges, createLocalClient} from './clientRecords';

async function saveTraderClient(transaction, id, changes) {
  const client =
    (await clientRepository.findById(transaction, id)) ??
    createLocalClient(id, 'local');
  await clientRepository.saveAll(transaction, [
    applyClientChanges(client, {
      ...changes,
      updatedAt: new Date().toISOString(),
    }),
  ]);
}

/** Only a trader edits debts; in connected mode they come from accounting. */
export function getClientSchema(mode) {
  return mode === 'free' ? traderClientSchema : clientSchema;
}

/** Creates a client, or edits the one with `id`. Returns its id. */
export async function saveClient(session, {id = createId(), ...input}) {
  const payload = parseInput(getClientSchema(session.mode), input);
  await session.commitChange(transaction =>
    session.mode === 'free'
      ? saveTraderClient(transaction, id, payload)
      : enqueueChange(transaction, {type: 'saveClient', recordId: id, payload}),
  );
  return id;
}

export async function saveClientLocation(session, clientId, coordinates) {
  const payload = parseInput(clientLocationSchema, coordinates);
  await session.commitChange(transaction =>
    enqueueChange(transaction, {
      type: 'saveClientLocation',
      recordId: clientId,
      payload,
    }),
  );
}
