/** The records that a system under test holds. Taxed products carry 20 %. */
export const TEST_PRODUCTS = {
  water: {
    sku: 'WATER',
    name: 'Water',
    price: '1.50',
    balance: '100',
    barcode: '4006381333931',
  },
  // No test orders it, so its balance stays the same between runs.
  sugar: {
    sku: 'SUGAR',
    name: 'Сахар',
    price: '3.00',
    balance: '25.5',
    isWeighed: true,
  },
  salt: {
    sku: 'SALT',
    name: 'Salt',
    price: '0.25',
    balance: '7',
    isWeighed: true,
  },
  coffee: {
    sku: 'COFFEE',
    name: 'Coffee',
    price: '10.00',
    balance: '10',
    isTaxed: true,
  },
};

export const TEST_CLIENT = {
  name: 'Corner Shop',
  taxId: 'TAX-100',
  address: '1 Market Street, Springfield',
  phone: '+15550100',
};

export const CREDIT_LIMIT = '50000';
/** This much water exceeds both the credit limit and the stock. */
export const REFUSED_QUANTITY = '100000';
