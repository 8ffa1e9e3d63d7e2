import {test as baseTest, expect} from '@playwright/test';
import {startMockAccounting} from '../../dev/mockAccounting/startMockAccounting.js';
import {startPreview} from '../../dev/preview/server/startPreview.js';
import {
  connectAccounting,
  readCatalog,
  seedCompany,
  seedOrders,
  seedPlans,
  seedRoutes,
  startTestServer,
} from '../../dev/testing/index.js';
import {Phone} from './Phone.js';
import {TEST_CATALOG} from './testCatalog.js';

export {expect};

async function providePreview(apiUrl, provide) {
  const preview = await startPreview({
    apiUrl,
    buildDirectory: process.env.PREVIEW_BUILD_DIRECTORY,
  });
  await provide(preview);
  await preview.close();
}

async function providePhoneOpener({browser, preview, defaults}, provide) {
  const phones = [];
  await provide(async options => {
    const phone = await Phone.open(browser, preview.url, {
      ...defaults,
      ...options,
    });
    phones.push(phone);
    return phone;
  });
  await Promise.all(phones.map(phone => phone.page.context().close()));
  expect(phones.flatMap(phone => phone.errors)).toEqual([]);
}

function bindSeeders(server, company) {
  return {
    seedOrders: orders => seedOrders(server, company.id, orders),
    seedPlans: plans => seedPlans(server, company.id, plans),
    seedRoutes: routes =>
      seedRoutes(
        server,
        company.id,
        routes.map(route => ({createdBy: company.admin, ...route})),
      ),
  };
}

export const test = baseTest.extend({
  /** The real server on a throwaway database, shared by a worker's tests. */
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  preview: [
    ({server}, provide) => providePreview(server.url, provide),
    {scope: 'worker'},
  ],

  /** `openPhone({user, ...options})`; see Phone.open. Each call is another phone. */
  openPhone: ({browser, preview}, provide) =>
    providePhoneOpener({browser, preview}, provide),

  /** Like openPhone, for a build without a server address and with no server. */
  openStandalonePhone: ({browser}, provide) =>
    providePreview(undefined, preview =>
      providePhoneOpener(
        {browser, preview, defaults: {config: {defaultServerUrl: null}}},
        provide,
      ),
    ),

  /**
   * `addAccounting(company, {catalog, isConnected, ...settings})` starts a mock
   * accounting and returns the company with it, its catalog and its seeders.
   */
  addAccounting: async ({server}, provide) => {
    const accountings = [];
    await provide(async (company, {isConnected = true, ...settings} = {}) => {
      const accounting = await startMockAccounting({
        catalog: TEST_CATALOG,
        ...settings,
      });
      accountings.push(accounting);
      if (isConnected) {
        await connectAccounting(server, company.admin, accounting);
      }
      return {
        ...company,
        ...(await readCatalog(server, company.id)),
        ...bindSeeders(server, company),
        accounting,
      };
    });
    await Promise.all(accountings.map(accounting => accounting.close()));
  },

  /** `createCompany({fields, ...options of addAccounting})`. */
  createCompany: ({server, addAccounting}, provide) =>
    provide(async ({fields, ...options} = {}) =>
      addAccounting(await seedCompany(server, fields), options),
    ),

  /** A fresh company with TEST_CATALOG: `admin`, `supervisor`, `rep`, `otherRep`. */
  company: async ({createCompany}, provide) => provide(await createCompany()),
});
