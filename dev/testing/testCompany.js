import {createId} from '@routebook/domain';
import argon2 from 'argon2';
import {insertCompany} from '../../backend/src/models/companyModel.js';
import {openSession} from '../../backend/src/services/sessionService.js';
import {seedClients, seedProducts} from './testCatalog.js';
import {insertRows} from './testRows.js';
import {createApiClient} from './testServer.js';

export const TEST_PASSWORD = 'test-password';

let passwordHashPromise;

/** Returns the user's row with `password`, `token` and a signed-in `api`. */
export async function seedUser(server, companyId, fields) {
  passwordHashPromise ??= argon2.hash(TEST_PASSWORD);
  const [user] = await insertRows(server, companyId, 'users', [
    {
      email: `${createId()}@example.com`,
      passwordHash: await passwordHashPromise,
      ...fields,
    },
  ]);
  const token = await openSession(server.database, user.id);
  const api = createApiClient(server.url, token);
  return {...user, password: TEST_PASSWORD, token, api};
}

/** Creates a company with four signed-in users and no catalog. */
export async function seedCompany(server, fields = {}) {
  const company = await insertCompany(server.database, {
    name: 'Test Wholesale',
    currency: 'USD',
    ...fields,
  });
  const addUser = (name, role, isAdmin = false) =>
    seedUser(server, company.id, {name, role, isAdmin});
  return {
    ...company,
    admin: await addUser('Admin', 'supervisor', true),
    supervisor: await addUser('Supervisor', 'supervisor'),
    rep: await addUser('Rep', 'rep'),
    otherRep: await addUser('Other rep', 'rep'),
  };
}

/** Creates a company with its users, three products and three clients. */
export async function seedCompanyWithCatalog(server, fields) {
  const company = await seedCompany(server, fields);
  return {
    ...company,
    products: await seedProducts(server, company.id, [{}, {}, {}]),
    clients: await seedClients(server, company.id, [{}, {}, {}]),
  };
}
