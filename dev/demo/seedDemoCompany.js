import {insertCompany} from '../../backend/src/models/companyModel.js';
import {
  updateSyncedRow,
  withCompanyLock,
} from '../../backend/src/models/revisionModel.js';
import {
  readCatalog,
  seedOrders,
  seedPlans,
  seedRoutes,
  seedUser,
} from '../testing/index.js';
import {buildDemoActivity, listOrders} from './demoActivity.js';
import {getClientDetails} from './demoClients.js';

/** Creates the company and users of `profile`. Returns `{...company, admin, reps}`. */
export function seedDemoTeam(server, profile) {
  return server.database.transaction(async database => {
    const company = await insertCompany(database, profile.company);
    const users = [];
    for (const fields of profile.users) {
      users.push(await seedUser({...server, database}, company.id, fields));
    }
    const [admin, ...reps] = users;
    return {...company, admin, reps};
  });
}

async function addClientDetails(transaction, clients) {
  for (const [index, client] of clients.entries()) {
    if (client.lat === null) {
      const details = getClientDetails(client, index);
      await updateSyncedRow(transaction, 'clients', client, details);
    }
  }
}

/** A day is left alone once someone has edited its route or worked on it. */
function isDayWritable(day, storedRoute) {
  if (!storedRoute) {
    return true;
  }
  const listClientIds = stops =>
    stops.map(stop => stop.clientId ?? stop.client.id).join();
  return (
    day.orders.length > 0 &&
    storedRoute.stops.every(stop => stop.status === 'planned') &&
    listClientIds(storedRoute.stops) === listClientIds(day.stops)
  );
}

/**
 * Adds the orders, routes and plans around `now` that the company lacks, so a
 * later call brings it up to date. The demo catalog must be loaded already.
 */
export function seedDemoActivity(
  server,
  {id: companyId, admin, reps},
  now = new Date(),
) {
  return withCompanyLock(server.database, companyId, async database => {
    const context = {database};
    await addClientDetails(
      database,
      (await readCatalog(context, companyId)).clients,
    );
    const catalog = await readCatalog(context, companyId);
    const {days, plans} = buildDemoActivity({...catalog, reps, now});

    const storedRoutes = await database('routes').where({companyId});
    const newDays = days.filter(day =>
      isDayWritable(
        day,
        storedRoutes.find(
          ({repId, date}) => repId === day.rep.id && date === day.date,
        ),
      ),
    );
    await seedRoutes(
      context,
      companyId,
      newDays.map(day => ({...day, createdBy: admin})),
    );
    await seedOrders(context, companyId, listOrders(newDays));

    const storedPlans = await database('plans').where({companyId});
    const newPlans = plans.filter(
      plan =>
        !storedPlans.some(
          ({repId, month}) => repId === plan.rep.id && month === plan.month,
        ),
    );
    await seedPlans(context, companyId, newPlans);

    for (const rep of reps.filter(({lastSyncAt}) => lastSyncAt === null)) {
      await updateSyncedRow(database, 'users', rep, {lastSyncAt: now});
    }
  });
}
