import {validate as isUuid} from 'uuid';
import {formatDebts, joinAddress, sumByKey} from '../catalogReading.js';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const INVOICE_PAGE_SIZE = 100;

/** Open customers (1), prospects (2) and those that are both (3). */
export const CLIENT_FILTERS = ['(t.client:in:1,2,3)', '(t.status:=:1)'];
const CLIENT_FIELDS = [
  'ref_ext',
  'name',
  'tva_intra',
  'idprof1',
  'address',
  'zip',
  'town',
  'phone',
];

/** The due date is sent as the start of that day in Dolibarr's time zone. */
function isOverdue({date_lim_reglement: dueTime}) {
  return (
    Boolean(dueTime) && dueTime * 1000 + MILLISECONDS_PER_DAY <= Date.now()
  );
}

function sumByClient(invoices) {
  return sumByKey(
    invoices.map(invoice => [String(invoice.socid), invoice.remaintopay]),
  );
}

export async function* listClients(api) {
  const invoices = await api.listAll('/invoices', {
    status: 'unpaid',
    fields: ['socid', 'remaintopay', 'date_lim_reglement'],
    limit: INVOICE_PAGE_SIZE,
  });
  const getDebt = sumByClient(invoices);
  const getOverdueDebt = sumByClient(invoices.filter(isOverdue));
  const seenClientIds = new Set();

  /** A create request that runs after its retry leaves a later, unused copy. */
  function isOriginal({ref_ext: reference}) {
    const isCopy = isUuid(reference) && seenClientIds.has(reference);
    seenClientIds.add(reference);
    return !isCopy;
  }

  const options = {filters: CLIENT_FILTERS, fields: CLIENT_FIELDS};
  for await (const rows of api.listPages('/thirdparties', options)) {
    yield rows.filter(isOriginal).map(row => ({
      externalId: row.id,
      clientId: isUuid(row.ref_ext) ? row.ref_ext : null,
      name: row.name,
      taxId: row.tva_intra || row.idprof1 || null,
      address: joinAddress([row.address, row.zip, row.town]),
      phone: row.phone || null,
      ...formatDebts(getDebt(row.id), getOverdueDebt(row.id)),
    }));
  }
}

export function createClientStore(api) {
  return {
    async findExternalId(clientId) {
      const [thirdParty] = await api.search('/thirdparties', {
        filters: [`(t.ref_ext:=:'${clientId}')`],
        fields: [],
      });
      return thirdParty?.id ?? null;
    },

    create({id, name, taxId, address, phone}) {
      return api.create('/thirdparties', {
        ref_ext: id,
        name,
        client: 1,
        // Asks Dolibarr for the next customer code.
        code_client: '-1',
        tva_intra: taxId ?? '',
        address: address ?? '',
        phone: phone ?? '',
      });
    },
  };
}
