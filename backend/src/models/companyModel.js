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

export async function countWaitingOrders(database, companyId) {
  const {count} = await database('orders')
    .where({companyId})
    .whereIn('status', ['queued', 'sent'])
    .count()
    .first();
  return count;
}
