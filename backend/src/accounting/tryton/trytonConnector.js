import {createWriteSteps} from '../writeSteps.js';
import {createTrytonApi} from './trytonApi.js';
import {createClientStore, listClients} from './trytonClients.js';
import {listProducts} from './trytonProducts.js';
import {createSaleStore} from './trytonSales.js';

/** The connector for Tryton's JSON-RPC; the endpoint ends in the database name. */
export function createTrytonConnector({httpClient, credentials}) {
  const api = createTrytonApi({httpClient, credentials});
  return {
    async checkConnection() {
      const {company} = await api.getContext();
      const [record] = await api.read('company.company.read', [
        [company],
        ['currency.code'],
      ]);
      return {currency: record['currency.'].code};
    },
    listProducts: () => listProducts(api),
    listClients: () => listClients(api),
    ...createWriteSteps({
      clients: createClientStore(api),
      documents: createSaleStore(api),
    }),
  };
}
