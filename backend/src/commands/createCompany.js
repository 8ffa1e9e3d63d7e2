import {
  currencySchema,
  emailSchema,
  requiredTextSchema,
} from '@routebook/domain';
import {z} from 'zod';
import {createCompany} from '../services/companyService.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

const optionSchema = z.object({
  name: requiredTextSchema,
  currency: currencySchema,
  'admin-name': requiredTextSchema,
  'admin-email': emailSchema,
});

runDatabaseCommand(optionSchema, async (context, options) => {
  const {company, user, invitationCode} = await createCompany(context, {
    name: options.name,
    currency: options.currency,
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  });
  console.log(`Created ${company.name}. Invitation code for ${user.email}:`);
  console.log(invitationCode);
});
