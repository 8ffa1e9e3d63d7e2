import {
  getButton,
  getRow,
  getVisibleText,
  openTab,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  cancelOpenOrder,
  getOrderStatus,
  openOrder,
} from './support/orderSteps.js';
import {seedSale} from './support/routeSteps.js';

const LOST_EDIT_NOTICE = 'Your changes were kept as a new draft';
const LATE_CANCEL_NOTICE = 'It was too late to cancel';

/** The same refused order, open on the phones of its rep and of a supervisor. */
let repPhone;
let supervisorPhone;

async function resendWithMore({page}, addedQty) {
  await getButton(page, 'Edit order').click();
  await getButton(page, 'More Apple Juice').click({clickCount: addedQty});
  await getButton(page, 'Send').click();
}

/** `offlinePhone` acts first, but the other phone's resend reaches the server first. */
async function createConflict(offlinePhone, onlinePhone, actOffline) {
  await offlinePhone.setOnline(false);
  await actOffline(offlinePhone);
  await getButton(offlinePhone.page, 'Back').click();
  await resendWithMore(onlinePhone, 1);
  await expect(getOrderStatus(onlinePhone.page)).toContainText('Accepted');
  await offlinePhone.setOnline(true);
}

const correctOrder = phone => resendWithMore(phone, 2);

test.beforeEach(async ({company, openPhone}) => {
  await seedSale(company, {total: '10', status: 'error', errorText: 'On hold'});
  repPhone = await openPhone({user: company.rep});
  supervisorPhone = await openPhone({user: company.supervisor});
  await openOrder(repPhone.page, 'Harbour Deli');
  await openOrder(supervisorPhone.page, 'Harbour Deli');
});

test('Home leads from a correction that came second to its draft', async () => {
  const {page} = repPhone;
  await createConflict(repPhone, supervisorPhone, correctOrder);

  await openTab(page, 'Home');
  await getRow(page, LOST_EDIT_NOTICE).click();
  await getButton(page, 'Open the draft').click();

  await expect(getOrderStatus(page)).toContainText('Draft');
  await expect(page.getByText('3 pcs × $10.00')).toBeVisible();
});

test('Home reports a late cancellation until it is acknowledged', async () => {
  const {page} = repPhone;
  await createConflict(repPhone, supervisorPhone, () => cancelOpenOrder(page));

  await openTab(page, 'Home');
  await getRow(page, LATE_CANCEL_NOTICE).click();
  await expect(getOrderStatus(page)).toContainText('Accepted');
  await getButton(page, 'Got it').click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, LATE_CANCEL_NOTICE)).toBeHidden();
});

test('Team tells a supervisor that their correction came second', async () => {
  const {page} = supervisorPhone;
  await createConflict(supervisorPhone, repPhone, correctOrder);

  await openTab(page, 'Home');
  await getButton(page, /Supervisor area/).click();

  await expect(page.getByRole('heading', {name: 'Team'})).toBeVisible();
  await expect(getRow(page, LOST_EDIT_NOTICE)).toBeVisible();
});

test('a notice whose order has left the phone opens its draft', async ({
  company,
}) => {
  const {page} = supervisorPhone;
  await createConflict(supervisorPhone, repPhone, correctOrder);
  await expect(getRow(page, /Harbour Deli.*Accepted/)).toBeVisible();
  await company.admin.api
    .patch(`/users/${company.supervisor.id}`)
    .send({role: 'rep'});

  await getRow(page, LOST_EDIT_NOTICE).click();

  await expect(getOrderStatus(page)).toContainText('Draft');
});
