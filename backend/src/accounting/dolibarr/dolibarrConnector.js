import {createWriteSteps} from '../writeSteps.js';
import {createDolibarrApi} from './dolibarrApi.js';
import {createClientStore, listClients} from './dolibarrClients.js';
import {createOrderStore} from './dolibarrOrders.js';
import {listProducts} from './dolibarrProducts.js';

/** The connector for Dolibarr's REST API. */
export function createDolibarrConnector(options) {
  const api = createDolibarrApi(options);
  return {
    async checkConnection() {
      return {currency: await api.getSetting('MAIN_MONNAIE')};
    },
    listProducts: () => listProducts(api),
    listClients: () => listClients(api),
    ...createWriteSteps({
      clients: createClientStore(api),
      documents: createOrderStore(api),
    }),
  };
}
