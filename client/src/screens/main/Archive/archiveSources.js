import {SCREENS} from '../../../constants';

const ARCHIVED = {archived: true};

/** How the archive reads and opens each `entity`. */
export const ARCHIVE_SOURCES = {
  products: {
    count: ({catalogStore}) => catalogStore.countProducts(ARCHIVED),
    list: ({catalogStore}, page) => catalogStore.searchProducts(ARCHIVED, page),
    getSubtitle: product => product.sku,
    open: (navigation, productId) =>
      navigation.navigate(SCREENS.product, {productId}),
  },
  clients: {
    count: ({clientStore}) => clientStore.countClients(ARCHIVED),
    list: ({clientStore}, page) => clientStore.searchClients(ARCHIVED, page),
    getSubtitle: client => client.address,
    open: (navigation, clientId) =>
      navigation.navigate(SCREENS.client, {clientId}),
  },
};
