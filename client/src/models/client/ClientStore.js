import {clientRepository} from '../../repositories/clientRepository';
import {
  getClientSchema,
  saveClient,
  saveClientLocation,
} from '../../services/clients/clientActions';

export class ClientStore {
  constructor(session) {
    this.session = session;
    this.database = session.database;
  }

  /** `filter` is `{query, archived}`. */
  searchClients(filter, page) {
    return clientRepository.search(this.database, filter, page);
  }

  countClients(filter) {
    return clientRepository.count(this.database, filter);
  }

  /** The zod schema of the client form in this mode. */
  get clientSchema() {
    return getClientSchema(this.session.mode);
  }

  findClient(id) {
    return clientRepository.findById(this.database, id);
  }

  saveClient(input) {
    return saveClient(this.session, input);
  }

  setClientArchived(id, archived) {
    return this.session.commitChange(transaction =>
      clientRepository.setArchived(transaction, id, archived),
    );
  }

  saveClientLocation(clientId, coordinates) {
    return saveClientLocation(this.session, clientId, coordinates);
  }
}
