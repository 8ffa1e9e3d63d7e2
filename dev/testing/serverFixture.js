/* global afterAll, afterEach, beforeAll, beforeEach */
import {startConnectedCompany} from './connectedCompany.js';
import {seedCompanyWithCatalog} from './testCompany.js';
import {startTestServer} from './testServer.js';

function setUpServer(configOverrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(configOverrides));
  });
  afterAll(() => server.stop());
  return server;
}

/**
 * Registers Jest hooks that give a test file one server and each test its own
 * company. No jobs run, so an order stays as the API left it.
 * Returns `{server, company}`, two objects that the hooks fill.
 */
export function setUpServerFixture(configOverrides) {
  const server = setUpServer({areJobsEnabled: false, ...configOverrides});
  const company = {};
  beforeEach(async () => {
    Object.assign(company, await seedCompanyWithCatalog(server));
  });
  return {server, company};
}

/**
 * The same with jobs running, and each company connected to its own mock
 * accounting. Returns `{server, company, accounting}`.
 */
export function setUpConnectedCompany(mockOptions) {
  const server = setUpServer();
  const company = {};
  const accounting = {};
  beforeEach(async () => {
    const started = await startConnectedCompany(server, mockOptions);
    Object.assign(company, started.company);
    Object.assign(accounting, started.accounting);
  });
  afterEach(() => accounting.close());
  return {server, company, accounting};
}
