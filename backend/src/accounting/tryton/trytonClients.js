import Big from 'big.js';
import {validate as isUuid} from 'uuid';
import {formatDebts, joinAddress, sumByKey} from '../catalogReading.js';

const PARTY_FIELDS = [
  'code',
  'name',
  'phone',
  'mobile',
  'receivable',
  'receivable_today',
  'tax_identifier.code',
  'identifiers.type',
  'identifiers.code',
  'addresses.delivery',
  'addresses.street',
  'addresses.postal_code',
  'addresses.city',
];

async function fetchAmountsDueToday(api) {
  const {company} = await api.getContext();
  const lines = await api.listAll(
    'account.move.line',
    [
      ['account.company', '=', company],
      ['account.type.receivable', '=', true],
      ['reconciliation', '=', null],
      ['maturity_date', '=', await api.read('ir.date.today')],
    ],
    ['party', 'debit'],
  );
  return sumByKey(lines.map(line => [line.party, line.debit.decimal]));
}

function mapParty(row, amountDueToday) {
  const addresses = row['addresses.'];
  const address = addresses.find(({delivery}) => delivery) ?? addresses[0];
  const taxIdentifier =
    row['tax_identifier.'] ?? row['identifiers.'].find(({type}) => !type);
  return {
    externalId: String(row.id),
    clientId: isUuid(row.code) ? row.code : null,
    name: row.name,
    taxId: taxIdentifier?.code ?? null,
    address: joinAddress([
      address?.street,
      address?.postal_code,
      address?.city,
    ]),
    phone: row.phone || row.mobile || null,
    // `receivable_today` is net of partial payments, but includes today's dues.
    ...formatDebts(
      Big(row.receivable.decimal),
      Big(row.receivable_today.decimal).minus(amountDueToday),
    ),
  };
}

/** Tryton has no customer flag: any party but a company or employee can buy. */
export async function* listClients(api) {
  const getAmountDueToday = await fetchAmountsDueToday(api);
  const ownRecords = [
    ...(await api.search('company.company', [], ['party'])),
    ...(await api.search('company.employee', [], ['party'])),
  ];
  const domain = [['id', 'not in', ownRecords.map(({party}) => party)]];
  for await (const rows of api.listPages('party.party', domain, PARTY_FIELDS)) {
    yield rows.map(row => mapParty(row, getAmountDueToday(row.id)));
  }
}

/** A party's `code` is unique, so our id there rules out a second record. */
export function createClientStore(api) {
  return {
    async findExternalId(clientId) {
      const domain = [
        ['code', '=', clientId],
        ['active', 'in', [true, false]],
      ];
      const [party] = await api.search('party.party', domain, ['id']);
      return party ? String(party.id) : null;
    },

    async create({id, name, taxId, address, phone}) {
      const party = {
        code: id,
        name,
        addresses: [['create', [{street: address}]]],
        identifiers: [['create', taxId ? [{code: taxId}] : []]],
        contact_mechanisms: [
          ['create', phone ? [{type: 'phone', value: phone}] : []],
        ],
      };
      const [partyId] = await api.write('party.party.create', [[party]]);
      return String(partyId);
    },
  };
}
