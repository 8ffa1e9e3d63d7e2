/** The forms that only free mode has. */
import {z} from 'zod';
import {companySchema} from './accountSchemas.js';
import {clientSchema} from './clientSchemas.js';
import {
  balanceSchema,
  createQuantitySchema,
  makeOptional,
  moneySchema,
  optionalTextSchema,
  priceSchema,
  quantitySchema,
  requiredTextSchema,
  signedMoneySchema,
  textSchema,
} from './fields.js';

/** A null `balance` leaves the stock as it is. */
export const productSchema = z.object({
  name: requiredTextSchema,
  sku: optionalTextSchema,
  unit: requiredTextSchema,
  price: priceSchema,
  group: optionalTextSchema,
  barcode: optionalTextSchema,
  balance: makeOptional(balanceSchema),
});

/** `qty` is the amount received or written off, or the balance counted. */
export const stockAdjustmentSchema = z.discriminatedUnion('reason', [
  z.object({reason: z.enum(['receipt', 'writeoff']), qty: quantitySchema}),
  z.object({
    reason: z.literal('count'),
    qty: createQuantitySchema({sign: 'nonNegative'}),
  }),
]);

const toZeroIfNull = money => money ?? '0.00';

export const traderClientSchema = clientSchema.extend({
  debt: makeOptional(signedMoneySchema).transform(toZeroIfNull),
  overdueDebt: makeOptional(moneySchema).transform(toZeroIfNull),
});

/** A trader can set the currency or the numbering without naming a company. */
export const traderCompanySchema = companySchema.extend({name: textSchema});
