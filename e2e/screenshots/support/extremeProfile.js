import {calculateLineSum} from '@routebook/domain';
import {DEMO_PROFILE} from '../../../dev/demo/demoProfile.js';

const AMOUNT_FACTOR = '123457';

function inflateAmount(amount) {
  return calculateLineSum({qty: AMOUNT_FACTOR, price: amount});
}

const {company, users, catalog} = DEMO_PROFILE;

/** The demo company with long names, and totals and debts of nine digits. */
export const EXTREME_PROFILE = {
  company: {
    ...company,
    name: `${company.name} International Food and Beverage Distribution Holdings`,
    invoicePrefix: 'WHOLESALE-',
  },
  users: users.map(user => ({
    ...user,
    name: `Maximiliana-${user.name} Featherstonehaugh-Wolfeschlegel`,
  })),
  catalog: {
    products: catalog.products.map(product => ({
      ...product,
      name: `${product.name}, Limited Anniversary Edition in Returnable Presentation Packaging`,
      sku: `${product.sku}-EXPORT-000451`,
      group: `${product.group} and related specialities`,
      price: inflateAmount(product.price),
      balance: inflateAmount(product.balance),
    })),
    clients: catalog.clients.map(client => ({
      ...client,
      name: `${client.name} Hospitality and Neighbourhood Catering Cooperative Limited`,
      address: `${client.address}, Building 12, Loading Dock C, Northwest Industrial District, Portland`,
      debt: inflateAmount(client.debt),
      overdueDebt: inflateAmount(client.overdueDebt),
    })),
  },
};
