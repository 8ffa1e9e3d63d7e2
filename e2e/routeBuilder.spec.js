import {addDaysToKey, getTodayKey} from '@routebook/domain';
import {
  getButton,
  getVisibleById,
  getVisibleText,
  openTab,
  pressSheetButton,
} from './support/controls.js';
import {expect, test} from './support/fixtures.js';
import {
  checkIn,
  getCard,
  getRouteStops,
  openRoute,
  openSupervisorTab,
  ROUTE_CLIENT_NAMES,
  seedRoute,
  toRowPatterns,
} from './support/routeSteps.js';

const [DELI, PANTRY, KIOSK] = ROUTE_CLIENT_NAMES;
const DRAG_STEP_COUNT = 20;

async function selectRep(page, rep) {
  await getButton(page, /^Route of/).click();
  await page.getByRole('dialog').getByText(rep.name, {exact: true}).click();
  await expect(getButton(page, `Route of ${rep.name}`)).toBeVisible();
}

async function openBuilder(openPhone, company) {
  const phone = await openPhone({user: company.supervisor});
  await openSupervisorTab(phone.page, 'Routes');
  await selectRep(phone.page, company.rep);
  return phone;
}

async function addClients(page, names) {
  await getButton(page, 'Add clients').click();
  for (const name of names) {
    await page.getByRole('checkbox', {name}).click();
  }
  await getButton(page, /^Add \d client/).click();
}

/**
 * react-native-sortables ignores touches until it positions its items, 100 ms
 * after their first layout. No finger is that fast, but a test is.
 */
function waitUntilSortable(handles) {
  const getItemPosition = ([firstHandle, secondHandle]) => {
    let item = firstHandle;
    while (!item.parentElement.contains(secondHandle)) {
      item = item.parentElement;
    }
    return getComputedStyle(item).position;
  };
  return expect
    .poll(() => handles.evaluateAll(getItemPosition))
    .toBe('absolute');
}

async function dragStop(page, fromIndex, toIndex) {
  const handles = getVisibleById(page, 'dragHandle');
  await waitUntilSortable(handles);
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  // The lifted card is scaled up.
  await expect
    .poll(async () => (await handles.nth(fromIndex).boundingBox()).width)
    .toBeGreaterThan(target.width);
  await page.mouse.move(target.x + target.width / 2, target.y, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
}

async function runStopAction(page, name, actionName) {
  await getRouteStops(page).filter({hasText: name}).click();
  await pressSheetButton(page, actionName);
}

function expectStops(page, names) {
  return expect(getRouteStops(page)).toHaveText(toRowPatterns(names));
}

function expectServerStops(
  {server, company},
  names,
  {rep = company.rep, date = getTodayKey()} = {},
) {
  const getName = stop =>
    company.clients.find(client => client.id === stop.clientId).name;
  return expect
    .poll(async () => {
      const route = await server
        .database('routes')
        .where({repId: rep.id, date})
        .first();
      return route?.stops.map(getName);
    })
    .toEqual(names);
}

test('acceptance 9: a route of 3 clients reaches the rep in the dragged order', async ({
  company,
  openPhone,
}) => {
  const repPhone = await openPhone({user: company.rep});
  await openRoute(repPhone.page);
  await expect(getVisibleText(repPhone.page, 'No route today')).toBeVisible();
  const {page} = await openBuilder(openPhone, company);

  await addClients(page, [DELI, PANTRY, KIOSK]);
  await expectStops(page, [DELI, PANTRY, KIOSK]);
  await dragStop(page, 2, 0);
  await expectStops(page, [KIOSK, DELI, PANTRY]);
  await getButton(page, 'Save route').click();

  await expectStops(repPhone.page, [KIOSK, DELI, PANTRY]);
});

test('copies last week’s route', async ({company, openPhone, server}) => {
  await seedRoute(company, {date: addDaysToKey(getTodayKey(), -7)});
  const {page} = await openBuilder(openPhone, company);

  await getButton(page, 'Copy last week').click();
  await getButton(page, 'Save route').click();

  await expectServerStops({server, company}, [DELI, PANTRY, KIOSK]);
});

test.describe('with a saved route', () => {
  let phone;
  let page;

  test.beforeEach(async ({company, openPhone}) => {
    await seedRoute(company);
    phone = await openBuilder(openPhone, company);
    page = phone.page;
  });

  test('moves stops without a drag', async () => {
    await runStopAction(page, DELI, 'Move down');
    await expectStops(page, [PANTRY, DELI, KIOSK]);

    await runStopAction(page, KIOSK, 'Move up');
    await expectStops(page, [PANTRY, KIOSK, DELI]);
  });

  test('a removal saved offline is uploaded when the phone is online', async ({
    company,
    server,
  }) => {
    await phone.setOnline(false);
    await runStopAction(page, PANTRY, 'Remove from route');
    await getButton(page, 'Save route').click();
    await expect(getButton(page, 'Save route')).toBeHidden();

    await phone.setOnline(true);

    await expectServerStops({server, company}, [DELI, KIOSK]);
  });

  test('an edit and the rep’s offline check-in are both kept', async ({
    company,
    openPhone,
  }) => {
    const repPhone = await openPhone({
      user: company.rep,
      locationPermission: 'granted',
    });
    await expectStops(repPhone.page, [DELI, PANTRY, KIOSK]);
    await repPhone.setOnline(false);
    await checkIn(repPhone.page);
    await runStopAction(page, DELI, 'Remove from route');
    await addClients(page, ['Café Linden']);
    await getButton(page, 'Save route').click();
    await expect(getButton(page, 'Save route')).toBeHidden();

    await repPhone.setOnline(true);

    await expect(getRouteStops(page)).toHaveCount(4);
    await expect(getRouteStops(page).filter({hasText: DELI})).toContainText(
      'Visited',
    );
  });

  test('repeats the route weekly', async ({company, server}) => {
    await getButton(page, 'More actions').click();
    await getButton(page, /Repeat weekly/).click();
    await page.getByRole('radio', {name: '2', exact: true}).click();
    await getButton(page, 'Repeat for 2 weeks').click();

    await expectServerStops({server, company}, [DELI, PANTRY, KIOSK], {
      date: addDaysToKey(getTodayKey(), 14),
    });
  });

  test('moves the unvisited stops to another rep', async ({
    company,
    server,
  }) => {
    await getButton(page, 'More actions').click();
    await getButton(page, /Move unvisited stops/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: company.otherRep.name})
      .click();
    await pressSheetButton(page, 'Move stops');

    await expectServerStops({server, company}, [DELI, PANTRY, KIOSK], {
      rep: company.otherRep,
    });
    await expectServerStops({server, company}, []);
  });

  test('an unsaved edit persists across a restart and is announced on other routes', async ({
    company,
  }) => {
    await runStopAction(page, PANTRY, 'Remove from route');
    await expectStops(page, [DELI, KIOSK]);

    await phone.restart();
    await openSupervisorTab(page, 'Routes');
    await selectRep(page, company.otherRep);
    await getButton(page, /1 route has unsaved changes/).click();

    await expectStops(page, [DELI, KIOSK]);
  });

  test('discarding asks first and restores the saved route', async () => {
    await runStopAction(page, PANTRY, 'Remove from route');

    await getButton(page, 'Discard').click();
    await pressSheetButton(page, 'Discard');

    await expectStops(page, [DELI, PANTRY, KIOSK]);
  });

  test('opens from a rep’s day on that rep', async ({company}) => {
    await openTab(page, 'Team');
    await getCard(page, 'memberCard', company.otherRep).click();

    await getButton(page, 'Route').click();

    await expect(
      getButton(page, `Route of ${company.otherRep.name}`),
    ).toBeVisible();
  });
});
