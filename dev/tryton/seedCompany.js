import {encodeDate} from '../../backend/src/accounting/tryton/trytonValues.js';
import {connectAdmin} from './trytonAdmin.js';

async function createCompany(admin) {
  const currency = await admin.create('currency.currency', {
    name: 'US Dollar',
    code: 'USD',
    symbol: '$',
  });
  const party = await admin.create('party.party', {name: 'Test Wholesale'});
  const company = await admin.create('company.company', {party, currency});
  const userId = await admin.findId('res.user', 'login', 'admin');
  await admin.call('model.res.user.write', [userId], {
    companies: [['add', [company]]],
    company,
  });
}

async function createFiscalYear(admin, year) {
  async function createSequence(model, typeName) {
    return admin.create(model, {
      name: `${typeName} ${year}`,
      sequence_type: await admin.findId('ir.sequence.type', 'name', typeName),
    });
  }

  const invoiceSequence = await createSequence('ir.sequence.strict', 'Invoice');
  const dates = {
    start_date: encodeDate(`${year}-01-01`),
    end_date: encodeDate(`${year}-12-31`),
  };
  const invoiceSequences = {
    out_invoice_sequence: invoiceSequence,
    in_invoice_sequence: invoiceSequence,
    out_credit_note_sequence: invoiceSequence,
    in_credit_note_sequence: invoiceSequence,
  };
  const fiscalyear = await admin.create('account.fiscalyear', {
    name: String(year),
    ...dates,
    post_move_sequence: await createSequence('ir.sequence', 'Account Move'),
    invoice_sequences: [['create', [invoiceSequences]]],
  });
  await admin.create('account.period', {
    name: String(year),
    fiscalyear,
    ...dates,
  });
}

async function createChart(admin) {
  const {company} = admin.context;
  const [template] = await admin.search(
    'ir.model.data',
    [['fs_id', '=', 'account_template_root_en']],
    ['db_id'],
  );
  const [sessionId] = await admin.call('wizard.account.create_chart.create');
  const executeStep = (data, step) =>
    admin.call('wizard.account.create_chart.execute', sessionId, data, step);
  const {view} = await executeStep(
    {account: {company, account_template: template.db_id}},
    'create_account',
  );
  const {account_receivable, account_payable} = view.defaults;
  await executeStep(
    {properties: {company, account_receivable, account_payable}},
    'create_properties',
  );
}

/** Creates a company that can post invoices; returns its administrator's client. */
export async function seedCompany(endpoint) {
  await createCompany(await connectAdmin(endpoint));
  // A new connection reads the company into its context.
  const admin = await connectAdmin(endpoint);
  await createFiscalYear(admin, new Date().getFullYear());
  await createChart(admin);
  return admin;
}
