import {toMoney} from '@routebook/domain';
import {DEFAULT_POSITION} from '../adapters/deviceState.js';
import {pickInteger, pickItem} from './pickValue.js';

const CLIENT_NAMES = [
  'Harbour Deli',
  'Corner Pantry',
  'Station Kiosk',
  'Northgate Grocers',
  'Café Linden',
  'Fresh Fields',
  'The Olive Shop',
  'Maple Market',
  'Riverside Canteen',
  'Bluebird Bakery',
  'Alder Street Foods',
  'Copper Kettle',
  'Daily Basket',
  'Eastside Minimart',
  'Fig & Thyme',
  'Garden Gate Café',
  'Hilltop Stores',
  'Juniper Kitchen',
  'Lantern Diner',
  'Millstone Bakehouse',
  'Night Owl Market',
  'Oak Lane Grocery',
  'Parkview Hotel',
  'Quayside Coffee',
  'Red Barn Produce',
  'Saffron Table',
  'Two Rivers Co-op',
  'Union Square Deli',
  'Village Larder',
  'Westend Wine Bar',
  'Anchor Inn',
  'Birch & Bean',
  'Campus Corner',
  'Dockside Grill',
  'Evergreen Foods',
  'Ferry Road Store',
  'Golden Crust',
  'Honeycomb Café',
  'Ironworks Canteen',
  'Kingfisher Bistro',
];

const STREET_NAMES = [
  'Quay Street',
  'Mill Road',
  'Market Square',
  'Orchard Lane',
  'Bridge Row',
  'Station Road',
  'Alder Street',
  'Park Avenue',
  'Ferry Road',
  'Union Street',
];

export const DEMO_CLIENTS = CLIENT_NAMES.map((name, index) => {
  const hasDebt = index % 4 !== 3;
  const isOverdue = hasDebt && index % 3 === 0;
  const debtCents = hasDebt ? 20000 + pickInteger(260000, name, 'debt') : 0;
  return {
    externalId: `C${101 + index}`,
    name,
    taxId: `93-${1000000 + pickInteger(9000000, name, 'taxId')}`,
    address: `${1 + pickInteger(220, name)} ${pickItem(STREET_NAMES, name, 'street')}`,
    // The 555-01xx numbers are reserved for fiction.
    phone: `+1 503 555 0${110 + index}`,
    debt: toMoney(debtCents / 100),
    overdueDebt: toMoney(isOverdue ? Math.round(debtCents / 400) : 0),
  };
});

const DELIVERY_NOTES = [
  'Deliveries before 11:00',
  null,
  'Use the back entrance',
  null,
  null,
];

/** What the app, and not accounting, knows of a client. */
export function getClientDetails({externalId}, index) {
  const pickOffset = axis => (pickInteger(6000, externalId, axis) - 3000) / 1e5;
  return {
    lat: DEFAULT_POSITION.lat + pickOffset('lat'),
    lng: DEFAULT_POSITION.lng + pickOffset('lng'),
    note: DELIVERY_NOTES[index % DELIVERY_NOTES.length],
  };
}
