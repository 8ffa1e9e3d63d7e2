import {z} from 'zod';
import {MAX_TEXT_LENGTH} from '../limits.js';
import {requiredTextSchema} from './fields.js';

/** An HTTP(S) address without user name, query or fragment. */
const ENDPOINT_PATTERN = /^https?:\/\/[^\s/\\?#@]+(\/[^\s?#]*)?$/i;

const endpointSchema = requiredTextSchema
  .regex(ENDPOINT_PATTERN, 'invalid')
  .pipe(z.url('invalid'));

const loginCredentialsSchema = z.object({
  username: requiredTextSchema,
  password: z
    .string('required')
    .min(1, 'required')
    .max(MAX_TEXT_LENGTH, 'textTooLong'),
});

const apiKeyCredentialsSchema = z.object({
  apiKey: requiredTextSchema.regex(/^[ -~]*$/, 'invalid'),
});

function createConnectionSchema(connector, credentialsSchema) {
  return z.object({
    connector: z.literal(connector),
    endpoint: endpointSchema,
    credentials: credentialsSchema,
    isNewDatabase: z.boolean().nullish().transform(Boolean),
  });
}

/** The body of `PUT /company/accounting` and of its connection test. */
export const accountingConnectionSchema = z.discriminatedUnion('connector', [
  createConnectionSchema('http', loginCredentialsSchema),
  createConnectionSchema('tryton', loginCredentialsSchema),
  createConnectionSchema('dolibarr', apiKeyCredentialsSchema),
]);
