import {openSettings, signIn} from './support/accountSteps.js';
import {
  fillFields,
  getButton,
  getRow,
  getTab,
  openTab,
  pressButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {getCard, openSupervisorTab, seedSale} from './support/routeSteps.js';

function updateUser({admin}, user, changes) {
  return admin.api.patch(`/users/${user.id}`).send(changes).expect(200);
}

test('a reactivated rep signs in again', async ({company, openPhone}) => {
  await updateUser(company, company.rep, {active: false});
  const {page} = await openPhone({user: company.admin});
  await openSettings(page, 'Users');
  await pressButton(page, new RegExp(`^${company.rep.name} `));

  await pressButton(page, 'Reactivate');
  await expect(getButton(page, 'Deactivate')).toBeVisible();

  const repPhone = await openPhone();
  await signIn(repPhone.page, company.rep);
  await expect(getTab(repPhone.page, 'Home')).toBeVisible();
});

test('a supervisor who becomes a rep leaves the supervisor area and the team’s orders', async ({
  company,
  openPhone,
}) => {
  await seedSale(company, {total: '10'});
  const {page} = await openPhone({user: company.supervisor});
  await openSupervisorTab(page, 'Team');
  await getCard(page, 'memberCard', company.rep).click();
  await expect(getRow(page, '$10.00')).toBeVisible();

  await updateUser(company, company.supervisor, {role: 'rep'});

  await openTab(page, 'Orders');
  await expect(page.getByText('Take your first order')).toBeVisible();
});

test('a plan that was rejected after a role change is stored on a retry', async ({
  company,
  openPhone,
  server,
}) => {
  const {supervisor} = company;
  const phone = await openPhone({user: supervisor});
  const {page} = phone;
  await openSupervisorTab(page, 'Plans');
  await getCard(page, 'planCard', company.rep).click();
  await phone.setOnline(false);
  await fillFields(page, {'Sales target': '900', 'Visits target': '9'});
  await getButton(page, 'Save plan').click();
  await updateUser(company, supervisor, {role: 'rep'});
  await phone.setOnline(true);
  await expect(getTab(page, 'Home')).toBeVisible();
  await expect(getRow(page, 'The server rejected 1 change')).toBeVisible();
  await updateUser(company, supervisor, {role: 'supervisor'});
  await expect(getButton(page, /Supervisor area/)).toBeVisible();

  await pressButton(page, 'The server rejected 1 change');
  await pressButton(page, 'Try again');

  await expect
    .poll(() => server.database('plans').where({companyId: company.id}))
    .toMatchObject([{targetSum: '900.00', targetVisits: 9}]);
  await expect(page.getByText('No rejected changes')).toBeVisible();
});
