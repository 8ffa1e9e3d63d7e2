/* global afterAll, beforeAll, beforeEach */
import {seedCompanyWithCatalog} from './testCompany.js';
import {startTestServer} from './testServer.js';

/**
 * Registers Jest hooks that give a test file one server and each test its own
 * company. No jobs run, so an order stays as the API left it.
 * Returns `{server, company}`, two objects that the hooks fill.
 */
export function setUpServerFixture(configOverrides) {
  const server = {};
  const company = {};
  beforeAll(async () => {
    const config = {areJobsEnabled: false, ...configOverrides};
    Object.assign(server, await startTestServer(config));
  });
  beforeEach(async () => {
    Object.assign(company, await seedCompanyWithCatalog(server));
  });
  afterAll(() => server.stop());
  return {server, company};
}
