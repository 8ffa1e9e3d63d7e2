import {clientRepository} from '../../repositories/clientRepository';
import {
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

  findClient(id) {
    return clientRepository.findById(this.database, id);
  }

  saveClient(input) {
    return saveClient(this.session, input);
  }

  saveClientLocation(clientId, coordinates) {
    return saveClientLocation(this.session, clientId, coordinates);
  }
}
