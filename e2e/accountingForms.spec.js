import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {openSettings} from './support/accountSteps.js';
import {fillFields, pressButton} from './support/controls.js';
import {test as baseTest, expect} from './support/fixtures.js';

const test = baseTest.extend({
  /** An accounting system that records each request and refuses its credentials. */
  // eslint-disable-next-line no-empty-pattern
  system: async ({}, provide) => {
    const requests = [];
    const httpServer = createServer(async (request, response) => {
      const {url, headers} = request;
      requests.push({url, headers, body: await text(request)});
      response.writeHead(401, {connection: 'close'}).end();
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${httpServer.address().port}`;
    await provide({url, requests});
    httpServer.close();
  },

  /** The admin's empty connection form. */
  page: async ({createCompany, openPhone}, provide) => {
    const company = await createCompany({isConnected: false});
    const {page} = await openPhone({user: company.admin});
    await openSettings(page, /^Accounting/);
    await pressButton(page, 'Connect accounting');
    await provide(page);
  },
});

async function testConnection(page, systemName, values) {
  await page.getByRole('radio', {name: systemName}).click();
  await fillFields(page, values);
  await pressButton(page, 'Test');
  await expect(page.getByText('refused these credentials')).toBeVisible();
}

test('the Tryton form signs in to the named database', async ({
  page,
  system,
}) => {
  await testConnection(page, 'Tryton', {
    Address: `${system.url}/sales`,
    'User name': 'routebook',
    Password: 'secret',
  });

  const [{url, body}] = system.requests;
  expect(url).toBe('/sales/');
  expect(JSON.parse(body).params).toEqual(['routebook', {password: 'secret'}]);
});

test('the Dolibarr form calls the REST API with the key', async ({
  page,
  system,
}) => {
  await testConnection(page, 'Dolibarr', {
    Address: system.url,
    'API key': 'secret',
  });

  expect(system.requests[0]).toMatchObject({
    url: expect.stringMatching(/^\/api\/index\.php\//),
    headers: {dolapikey: 'secret'},
  });
});
