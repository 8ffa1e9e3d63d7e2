import {DEMO_CLIENTS} from './demoClients.js';
import {DEMO_PRODUCTS} from './demoProducts.js';

export const DEMO_PROFILE = {
  company: {
    name: 'Larkfield Wholesale',
    taxId: '93-4471029',
    invoiceDetails:
      '48 Depot Road, Portland, OR 97209\n+1 503 555 0100, orders@example.com\nPayment within 14 days to account 0012 3456 78',
    currency: 'USD',
  },
  users: [
    {
      name: 'Morgan Hale',
      email: 'morgan@example.com',
      role: 'supervisor',
      isAdmin: true,
    },
    {name: 'Dana Reyes', email: 'dana@example.com', role: 'rep'},
    {name: 'Omar Haddad', email: 'omar@example.com', role: 'rep'},
    {name: 'Priya Nair', email: 'priya@example.com', role: 'rep'},
    {name: 'Lucas Berg', email: 'lucas@example.com', role: 'rep'},
  ],
  catalog: {products: DEMO_PRODUCTS, clients: DEMO_CLIENTS},
};
