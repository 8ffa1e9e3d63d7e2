function toProduct([sku, name, unit, group, price, balance, barcode], index) {
  const qtyDecimals = unit === 'kg' ? 3 : 0;
  const externalId = `P${index + 1}`;
  return {
    externalId,
    sku,
    name,
    unit,
    group,
    price,
    balance,
    barcode,
    qtyDecimals,
  };
}

function toClient([name, address, phone, debt, overdueDebt], index) {
  return {externalId: `C${index + 1}`, name, address, phone, debt, overdueDebt};
}

/** What the accounting of a test's company holds, unless the test gives its own. */
export const TEST_CATALOG = {
  products: [
    ['JUI-1', 'Apple Juice', 'pcs', 'Drinks', '1.50', '100', '2000000000015'],
    ['CHE-2', 'Cheddar Cheese', 'kg', 'Dairy', '3.00', '25.5', '2000000000022'],
    [
      'COF-3',
      'Espresso Beans',
      'bag',
      'Drinks',
      '25.00',
      '40',
      '2000000000039',
    ],
    ['YOG-4', 'Greek Yogurt', 'tray', 'Dairy', '8.70', '0', null],
  ].map(toProduct),
  clients: [
    ['Harbour Deli', '14 Quay Street', '555 0142', '1860.00', '420.00'],
    ['Corner Pantry', '210 Mill Road', '555 0143', '310.50', '0.00'],
    ['Station Kiosk', '8 Market Square', null, '0.00', '0.00'],
    ['Café Linden', '77 Orchard Lane', null, '0.00', '0.00'],
  ].map(toClient),
};
