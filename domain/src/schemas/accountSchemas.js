import {z} from 'zod';
import {MAX_INVOICE_PREFIX_LENGTH, MAX_PASSWORD_LENGTH} from '../limits.js';
import {
  createIntegerSchema,
  currencySchema,
  emailSchema,
  newPasswordSchema,
  requiredTextSchema,
  textSchema,
} from './fields.js';

const currentPasswordSchema = z
  .string('required')
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

const roleSchema = z.enum(['rep', 'supervisor']);

/** Every field is optional. Null changes nothing, unless the field takes null. */
function createChangeSchema(shape) {
  const fields = Object.entries(shape).map(([name, schema]) => [
    name,
    schema.safeParse(null).success ? schema.optional() : schema.nullish(),
  ]);
  return z
    .object(Object.fromEntries(fields))
    .transform(changes =>
      Object.fromEntries(
        Object.entries(changes).filter(([, value]) => value !== null),
      ),
    );
}

/** The body of `POST /auth/login`. */
export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

/** The body of `POST /auth/activate`. */
export const activationSchema = z.object({
  invitationCode: requiredTextSchema,
  password: newPasswordSchema,
});

/** The body of `PUT /auth/password`. */
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

/** The body of `POST /users`. */
export const newUserSchema = z.object({
  name: requiredTextSchema,
  email: emailSchema,
  role: roleSchema,
  isAdmin: z.boolean().nullish().transform(Boolean),
});

/** The body of `PATCH /users/:id`. */
export const userChangeSchema = createChangeSchema({
  name: requiredTextSchema,
  role: roleSchema,
  isAdmin: z.boolean(),
  active: z.boolean(),
});

const clearableTextSchema = textSchema.nullable().transform(text => text ?? '');

/** Company details and invoice numbering, in both modes. */
export const companySchema = z.object({
  name: requiredTextSchema,
  taxId: clearableTextSchema,
  invoiceDetails: clearableTextSchema,
  invoicePrefix: textSchema.max(MAX_INVOICE_PREFIX_LENGTH, 'prefixTooLong'),
  nextInvoiceNo: createIntegerSchema(1),
  currency: currencySchema,
});

/** The body of `PATCH /company`. */
export const companyChangeSchema = createChangeSchema(companySchema.shape);
