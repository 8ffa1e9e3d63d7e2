import {z} from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './fields.js';

/** The body of `PUT /clients/:id`. */
export const clientSchema = z.object({
  name: requiredTextSchema,
  taxId: optionalTextSchema,
  address: optionalTextSchema.transform(address => address ?? ''),
  phone: optionalTextSchema,
  note: optionalTextSchema,
});

/** The body of `PUT /clients/:id/location`. */
export const clientLocationSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
