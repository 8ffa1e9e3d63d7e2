import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {startMockAccounting} from '../dev/mockAccounting/startMockAccounting.js';
import {
  activateOnNewPhone,
  fillConnection,
  shareInvitationCode,
} from './support/accountSteps.js';
import {fillFields, pressButton} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {getOrderStatus, sendOrder} from './support/orderSteps.js';
import {TEST_CATALOG} from './support/testCatalog.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const COMPANY_OPTIONS = [
  '--name=Acme Foods',
  '--currency=USD',
  '--admin-name=Ann Lee',
  '--admin-email=ann@acme.example',
];

let accounting;

test.beforeEach(async () => {
  accounting = await startMockAccounting({catalog: TEST_CATALOG});
});
test.afterEach(() => accounting.close());

/** Returns the admin's invitation code, which the command prints last. */
async function runCreateCommand(server) {
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', 'company:create', '--', ...COMPANY_OPTIONS],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, DATABASE_URL: server.config.databaseUrl},
    },
  );
  return stdout.trim().split('\n').at(-1);
}

test('a company made by company:create reaches its first accepted order through the app alone', async ({
  openPhone,
  server,
}) => {
  test.slow();
  const adminPhone = await activateOnNewPhone(
    openPhone,
    await runCreateCommand(server),
  );
  const {page} = adminPhone;

  await pressButton(page, /Connect accounting/);
  await fillConnection(page, accounting.connection);
  await pressButton(page, 'Save');
  await pressButton(page, /Invite a representative/);
  await fillFields(page, {Name: 'Noor Haddad', 'E-mail': 'noor@acme.example'});
  await pressButton(page, 'Create code');
  const repPhone = await activateOnNewPhone(
    openPhone,
    await shareInvitationCode(adminPhone),
  );
  await sendOrder(repPhone.page);

  await expect(getOrderStatus(repPhone.page)).toContainText('Accepted');
  expect(accounting.getDocuments()).toHaveLength(1);
});
