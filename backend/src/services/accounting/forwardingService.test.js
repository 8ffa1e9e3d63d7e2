import {createBreakpoint, waitUntil} from '../../../../dev/testing/index.js';
import {setUpConnectedCompany} from '../../../../dev/testing/serverFixture.js';
import {sweepCompanies} from '../../jobs/startJobs.js';
import {updateCompany} from '../../models/companyModel.js';

const {server, company, accounting} = setUpConnectedCompany({hangMs: 0});

function getMinutesUntil(instant) {
  return Math.round((instant - Date.now()) / 60000);
}

function waitForOutage(outageCount) {
  return waitUntil(() =>
    server.database('companies').where({id: company.id, outageCount}).first(),
  );
}

async function runPeriodicRefresh() {
  await updateCompany(server.database, company.id, {
    nextRefreshAt: new Date(0),
  });
  await sweepCompanies(server);
  await company.waitForRefresh();
}

describe('backoff', () => {
  test('a failing order waits 1, 5, then 15 minutes', async () => {
    accounting.configure({behavior: 'timeoutBeforeStoring'});
    const order = await company.sendOrder();
    const delays = [];

    for (const failureCount of [1, 2, 3, 4]) {
      const row = await company.waitForOrder(order, {failureCount});
      delays.push(getMinutesUntil(row.nextAttemptAt));
      await company.selectRows('orders').update({nextAttemptAt: new Date(0)});
      await sweepCompanies(server);
    }

    expect(delays).toEqual([1, 5, 15, 15]);
  });

  test('an outage makes the whole queue wait 1, 5, then 15 minutes', async () => {
    accounting.configure({interceptRequest: () => 503});
    await company.sendOrder();
    const delays = [];

    for (const outageCount of [1, 2, 3]) {
      delays.push(
        getMinutesUntil((await waitForOutage(outageCount)).outageRetryAt),
      );
      await updateCompany(server.database, company.id, {
        outageRetryAt: new Date(0),
      });
      await sweepCompanies(server);
    }

    expect(delays).toEqual([1, 5, 15]);
  });

  test('"Sync now" during a failing call is not lost', async () => {
    accounting.configure({behavior: 'timeoutBeforeStoring'});
    const breakpoint = createBreakpoint();
    accounting.configure({decideOrder: breakpoint.pause});
    const order = await company.sendOrder();
    await breakpoint.reached;
    accounting.configure({decideOrder: () => ({behavior: 'accept'})});

    await company.refresh();
    breakpoint.resume();

    await company.waitForOrder(order, {status: 'accepted'});
    expect(accounting.getDocuments()).toHaveLength(1);
  });
});

describe('an outage', () => {
  test('shows its cause to the admin and keeps orders queued', async () => {
    accounting.configure({
      credentials: {username: 'routebook', password: 'changed'},
    });

    await company.sendOrder();
    await waitForOutage(1);

    expect((await company.getRecord()).accounting).toMatchObject({
      status: 'invalidCredentials',
      lastError: 'Accounting answered with HTTP status 401',
      waitingOrderCount: 1,
    });
  });

  test('keeps the order of upload', async () => {
    accounting.configure({interceptRequest: () => 503});
    const orders = [];
    for (const outageCount of [1, 2, 3]) {
      orders.push(await company.sendOrder());
      await waitForOutage(outageCount);
    }

    accounting.configure({interceptRequest: null});
    await company.refresh();

    await company.waitForOrder(orders[2], {status: 'accepted'});
    expect(accounting.getDocuments().map(({id}) => id)).toEqual(
      orders.map(({id}) => id),
    );
  });

  test('ends when a periodic refresh succeeds', async () => {
    accounting.configure({interceptRequest: () => 503});
    const order = await company.sendOrder();
    await waitForOutage(1);

    accounting.configure({interceptRequest: null});
    await runPeriodicRefresh();

    await company.waitForOrder(order, {status: 'accepted'});
    expect((await company.getRecord()).accounting.status).toBe('connected');
  });
});

test('a failure is no longer shown once a refresh has linked its client', async () => {
  accounting.configure({
    decideClient: () => ({behavior: 'timeoutAfterStoring'}),
  });
  await company.saveClient();
  await waitUntil(
    async () => (await company.getCompanyRow()).forwardingFailure,
  );

  await runPeriodicRefresh();

  expect((await company.getRecord()).accounting.status).toBe('connected');
});
