/** The bodies of `PUT /recovery/...`: a phone's copies of records that a restore lost. */
import {z} from 'zod';
import {MAX_ORDER_LINE_COUNT, MAX_ROUTE_STOP_COUNT} from '../limits.js';
import {clientSchema} from './clientSchemas.js';
import {
  createListSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  optionalTextSchema,
  textSchema,
} from './fields.js';
import {orderLineSchema, orderUploadSchema} from './orderSchemas.js';
import {planSchema, routeSchema} from './routeSchemas.js';

const revisionSchema = z.int().nonnegative();
const coordinateFields = {
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
};

export const clientCopySchema = clientSchema.extend({
  ...coordinateFields,
  externalId: optionalTextSchema,
  revision: revisionSchema,
});

export const planCopySchema = planSchema.extend({revision: revisionSchema});

const stopCopySchema = z.object({
  ...coordinateFields,
  id: idSchema,
  clientId: idSchema,
  status: z.enum(['planned', 'visited', 'skipped']),
  checkInAt: makeOptional(instantSchema),
  skipReason: optionalTextSchema,
});

export const routeCopySchema = routeSchema.extend({
  // A stored route also holds the finished stops that a later save left out.
  stops: createListSchema(
    stopCopySchema,
    2 * MAX_ROUTE_STOP_COUNT,
    'tooManyStops',
  ).refine(hasUniqueValues('clientId'), 'duplicateEntry'),
  revision: revisionSchema,
});

const lineCopySchema = orderLineSchema.extend({
  name: textSchema,
  sku: textSchema,
  unit: textSchema,
});

export const orderCopySchema = orderUploadSchema.extend({
  repId: idSchema,
  number: optionalTextSchema,
  status: z.enum(['queued', 'sent', 'accepted', 'error', 'cancelled']),
  errorText: optionalTextSchema,
  cancelRequested: z.boolean(),
  /** The caller sent this queued order, so would know of its cancellation. */
  isSentByCaller: z.boolean(),
  lines: createListSchema(
    lineCopySchema,
    MAX_ORDER_LINE_COUNT,
    'tooManyLines',
  ).refine(lines => lines.length > 0, 'linesRequired'),
});
