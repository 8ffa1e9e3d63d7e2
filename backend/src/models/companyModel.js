export function findCompany(database, companyId) {
  return database('companies').where({id: companyId}).first();
}

export async function insertCompany(transaction, fields) {
  const [company] = await transaction('companies').insert(fields, '*');
  return company;
}

export async function updateCompany(transaction, companyId, changes) {
  const [company] = await transaction('companies')
    .where({id: companyId})
    .update(changes, '*');
  return company;
}

function selectCompaniesDueForRefresh(database) {
  return database('companies')
    .whereNotNull('accountingSettings')
    .whereRaw('("isRefreshRequested" OR "nextRefreshAt" <= now())');
}

export function findCompanyIdsDueForRefresh(database) {
  return selectCompaniesDueForRefresh(database).pluck('id');
}

/**
 * Returns the company if its refresh is due. It stays due until the refresh
 * ends, so the sweep repeats one that a crash interrupted.
 */
export async function beginRefresh(database, companyId) {
  const [company] = await selectCompaniesDueForRefresh(database)
    .where({id: companyId})
    .update({isRefreshRequested: false, nextRefreshAt: database.fn.now()}, '*');
  return company;
}
