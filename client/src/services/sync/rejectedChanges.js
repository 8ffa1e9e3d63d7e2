import {clientRepository} from '../../repositories/clientRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {userRepository} from '../../repositories/userRepository';

async function findSubjectName(connection, {recordId, payload}) {
  const subject =
    payload.repId && !payload.clientId
      ? await userRepository.findById(connection, payload.repId)
      : await clientRepository.findById(
          connection,
          payload.clientId ?? recordId,
        );
  return subject?.name ?? null;
}

/** Rejected outbox entries, each with the `subjectName` of its rep or client. */
export async function listRejectedChanges(connection) {
  const entries = await outboxRepository.listRejected(connection);
  return Promise.all(
    entries.map(async entry => ({
      ...entry,
      subjectName: await findSubjectName(connection, entry),
    })),
  );
}
