import {z} from 'zod';
import {MAX_ROUTE_STOP_COUNT} from '../limits.js';
import {
  createIntegerSchema,
  createListSchema,
  dateSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  moneySchema,
  monthSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './fields.js';

const stopSchema = z.object({id: idSchema, clientId: idSchema});

/** The body of `PUT /routes/:id`. */
export const routeSchema = z.object({
  repId: idSchema,
  date: dateSchema,
  stops: createListSchema(stopSchema, MAX_ROUTE_STOP_COUNT, 'tooManyStops')
    .refine(hasUniqueValues('id'), 'duplicateEntry')
    .refine(hasUniqueValues('clientId'), 'duplicateEntry'),
});

/** The body of `POST /checkins`. */
export const checkInSchema = z
  .object({
    stopId: idSchema,
    routeId: idSchema,
    clientId: idSchema,
    status: z.enum(['visited', 'skipped']),
    checkInAt: instantSchema,
    lat: makeOptional(latitudeSchema),
    lng: makeOptional(longitudeSchema),
    skipReason: optionalTextSchema,
  })
  .refine(({lat, lng}) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'invalidCoordinate',
  })
  .refine(({status, skipReason}) => status === 'visited' || skipReason, {
    path: ['skipReason'],
    error: 'required',
  });

/** The body of `PUT /plans/:id`. */
export const planSchema = z.object({
  repId: idSchema,
  month: monthSchema,
  targetSum: moneySchema,
  targetVisits: createIntegerSchema(0),
});

export const planTargetsSchema = planSchema.pick({
  targetSum: true,
  targetVisits: true,
});

export const skipSchema = z.object({skipReason: requiredTextSchema});
