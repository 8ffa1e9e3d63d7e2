import {toMoney} from '@routebook/domain';
import {pickInteger} from './pickValue.js';

/** Each family is `[name, unit, price of the first variant, variants]`. */
const FAMILIES_BY_GROUP = {
  Drinks: [
    ['Juice 12 × 1 L', 'case', 21.6, ['Apple', 'Orange', 'Cranberry', 'Pear']],
    [
      'Water 24 × 500 ml',
      'case',
      9.8,
      ['Still', 'Sparkling', 'Lime', 'Mineral'],
    ],
    ['Soda 24 × 330 ml', 'case', 17.4, ['Ginger', 'Lemon', 'Cherry', 'Cream']],
    ['Iced Tea 12 × 500 ml', 'case', 14.9, ['Peach', 'Mint', 'Mango', 'Berry']],
  ],
  'Coffee and tea': [
    [
      'Coffee Beans 1 kg',
      'bag',
      18.5,
      ['Espresso', 'Colombian', 'Kenyan', 'Decaf'],
    ],
    [
      'Ground Coffee 250 g',
      'bag',
      5.4,
      ['Breakfast', 'Dark', 'Hazelnut', 'Mocha'],
    ],
    ['Tea 100 bags', 'box', 6.2, ['Earl Grey', 'Green', 'Chamomile', 'Assam']],
  ],
  Dairy: [
    ['Cheese', 'kg', 12.9, ['Cheddar', 'Gouda', 'Gruyère', 'Goat']],
    ['Milk 12 × 1 L', 'case', 14.4, ['Whole', 'Skim', 'Low-fat', 'Organic']],
    [
      'Yogurt 12 × 150 g',
      'tray',
      8.7,
      ['Greek', 'Vanilla', 'Strawberry', 'Honey'],
    ],
    ['Butter 250 g', 'pcs', 2.9, ['Salted', 'Unsalted', 'Garlic', 'Cultured']],
  ],
  Bakery: [
    ['Loaf 800 g', 'pcs', 3.1, ['Sourdough', 'Rye', 'Multigrain', 'Country']],
    [
      'Croissants, 24',
      'box',
      19.2,
      ['Butter', 'Almond', 'Chocolate', 'Apricot'],
    ],
    ['Bagels, 12', 'bag', 7.8, ['Plain', 'Sesame', 'Onion', 'Cinnamon']],
  ],
  Deli: [
    ['Ham', 'kg', 13.5, ['Smoked', 'Honey Roast', 'Peppered', 'Air-dried']],
    ['Salami', 'kg', 17.8, ['Milano', 'Fennel', 'Spicy', 'Truffle']],
    ['Olives', 'kg', 8.6, ['Green', 'Kalamata', 'Stuffed', 'Marinated']],
  ],
  Pantry: [
    ['Pasta 20 × 500 g', 'case', 22, ['Penne', 'Fusilli', 'Linguine', 'Orzo']],
    ['Rice 5 kg', 'bag', 11.3, ['Basmati', 'Jasmine', 'Arborio', 'Brown']],
    ['Oil 5 L', 'can', 24.5, ['Sunflower', 'Canola', 'Olive', 'Sesame']],
    ['Beans 12 × 400 g', 'case', 10.2, ['Black', 'Kidney', 'White', 'Baked']],
    [
      'Jam 6 × 340 g',
      'case',
      15.6,
      ['Raspberry', 'Apricot', 'Fig', 'Blueberry'],
    ],
    ['Flour 10 kg', 'bag', 9.4, ['Bread', 'Pastry', 'Spelt', 'Whole Wheat']],
  ],
  Snacks: [
    [
      'Chips 24 × 40 g',
      'box',
      13.2,
      ['Sea Salt', 'Paprika', 'Barbecue', 'Chili'],
    ],
    ['Chocolate 20 × 100 g', 'box', 28, ['Dark', 'Milk', 'White', 'Caramel']],
    ['Cookies 12 × 200 g', 'box', 18.9, ['Oat', 'Ginger', 'Lemon', 'Pecan']],
    ['Nuts', 'kg', 14.7, ['Mixed', 'Cashew', 'Pistachio', 'Macadamia']],
  ],
  Supplies: [
    ['Cups, 500', 'box', 31, ['Espresso', 'Latte', 'Smoothie', 'Soup']],
    ['Bags, 250', 'pack', 12.5, ['Paper', 'Bread', 'Sandwich', 'Carrier']],
    ['Cleaner 5 L', 'can', 10.9, ['Floor', 'Glass', 'Kitchen', 'Oven']],
  ],
};

const VARIANT_PRICE_STEP = 0.4;
const ZERO_STOCK_INTERVAL = 11;

/** An EAN-13 in the range that is reserved for use inside a company. */
function createBarcode(productNumber) {
  const digits = `2004710${String(productNumber).padStart(5, '0')}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

function listVariants() {
  return Object.entries(FAMILIES_BY_GROUP).flatMap(([group, families]) =>
    families.flatMap(([familyName, unit, price, variants]) =>
      variants.map((variant, index) => ({
        name: `${variant} ${familyName}`,
        unit,
        group,
        price: toMoney(price + index * VARIANT_PRICE_STEP),
      })),
    ),
  );
}

export const DEMO_PRODUCTS = listVariants().map((product, index) => {
  const productNumber = 101 + index;
  const isSoldOut = productNumber % ZERO_STOCK_INTERVAL === 0;
  return {
    ...product,
    externalId: `P${productNumber}`,
    sku: `${product.group.slice(0, 3).toUpperCase()}-${productNumber}`,
    balance: String(isSoldOut ? 0 : 6 + pickInteger(240, product.name)),
    barcode: createBarcode(productNumber),
    qtyDecimals: product.unit === 'kg' ? 3 : 0,
  };
});
