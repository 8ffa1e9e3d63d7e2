import {formatInvoiceNumber} from '@routebook/domain';
import {z} from 'zod';
import {finishRestore} from '../services/recovery/restoreService.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

runDatabaseCommand(z.object({}), async context => {
  const companies = await finishRestore(context);
  for (const {name, invoicePrefix, nextInvoiceNo} of companies) {
    const number = formatInvoiceNumber(invoicePrefix, nextInvoiceNo);
    console.log(`${name}: the next invoice is ${number}.`);
  }
  console.log('The database is ready. Start the server.');
});
