import {z} from 'zod';
import {MAX_ORDER_LINE_COUNT, QUANTITY_SCALE} from '../limits.js';
import {
  createIntegerSchema,
  createListSchema,
  createQuantitySchema,
  dateSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  makeOptional,
  optionalTextSchema,
  priceSchema,
  quantitySchema,
} from './fields.js';

export const orderLineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: quantitySchema,
  price: priceSchema,
});

/** A typed quantity and price. `qtyDecimals` is the product's, and may be null. */
export function createLineInputSchema(qtyDecimals) {
  return z.object({
    qty: createQuantitySchema({scale: qtyDecimals ?? QUANTITY_SCALE}),
    price: priceSchema,
  });
}

/** What a user enters; a draft must pass this before Send. */
export const orderContentSchema = z.object({
  clientId: z.guid('clientRequired').toLowerCase(),
  deliveryDate: makeOptional(dateSchema),
  comment: optionalTextSchema,
  lines: createListSchema(orderLineSchema, MAX_ORDER_LINE_COUNT, 'tooManyLines')
    .refine(lines => lines.length > 0, 'linesRequired')
    .refine(hasUniqueValues('id'), 'duplicateEntry'),
});

/** The body of `POST /orders`. */
export const orderUploadSchema = orderContentSchema.extend({
  id: idSchema,
  version: createIntegerSchema(0),
  date: dateSchema,
  temporaryNumber: optionalTextSchema,
  createdAt: makeOptional(instantSchema),
});

/** The body of `POST /orders/:id/cancel`. */
export const orderCancelSchema = z.object({
  order: makeOptional(orderUploadSchema),
});
