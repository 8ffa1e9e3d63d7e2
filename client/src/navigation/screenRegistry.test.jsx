/**
 * The end-to-end tests run on react-native-web. These render every screen with
 * React Native's own components and the libraries' code for phones.
 */
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createDemoStore} from '../../../dev/mockBackend/createDemoStore';
import {openTestPhone} from '../../../dev/testing/testPhone';
import {ConfirmationProvider} from '../components';
import {SCREENS} from '../constants';
import {SessionContext, StoresContext} from '../hooks/useStores';
import {SalesTabs, SupervisorTabs} from './AreaTabs';
import {SALES_TABS, STACK_SCREENS, SUPERVISOR_TABS} from './screenRegistry';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

const SERVER_URL = 'https://orders.example.com';
const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: {layout: {x: 0, y: 0, width: 320, height: 640}},
};
const Stack = createNativeStackNavigator();

let phone;
let parameters;

/** Signs the demo company's admin in; every sync returns the whole company. */
async function openDemoPhone(store) {
  const [user] = store.list('users');
  const page = {
    cursor: 'end',
    hasMore: false,
    pendingTables: [],
    company: store.company,
    user,
    ...Object.fromEntries(
      Object.keys(store.tables).map(name => [name, store.list(name)]),
    ),
  };
  const demoPhone = await openTestPhone({
    serverUrl: SERVER_URL,
    isServerReachable: false,
  });
  demoPhone.interceptRequest = async ({url}) => ({
    status: 200,
    data: JSON.parse(
      JSON.stringify(url === '/sync' ? page : {token: 'token', user}),
    ),
  });
  await demoPhone.signIn(user);
  await demoPhone.session.syncEngine.stop();
  return demoPhone;
}

beforeAll(async () => {
  const store = createDemoStore();
  phone = await openDemoPhone(store);
  const [order] = await phone.listOrders({status: 'accepted'});
  const {id: orderId, clientId, repId, date, lines} = order;
  parameters = {
    orderId,
    clientId,
    repId,
    date,
    userId: repId,
    productId: lines[0].productId,
    entity: 'products',
  };
  await phone.stores.salesOrderStore.openRepeatEditor(order);
});
afterAll(() => phone.stop());

/** A result can mount a component with another query, so this waits in rounds. */
async function waitForQueries() {
  const {mutex} = phone.stores.database;
  do {
    await act(() => mutex.waitForUnlock());
  } while (mutex.isLocked());
}

function findHostElements(predicate) {
  return screen.root.findAll(
    element => typeof element.type === 'string' && predicate(element),
  );
}

/** React Native refuses these, and a browser shows them. */
function listTextsOutsideText() {
  return findHostElements(
    ({type}) => type !== 'Text' && !type.startsWith('RNSVG'),
  ).flatMap(({children}) =>
    children.filter(child => typeof child === 'string'),
  );
}

async function renderScreen(component, initialParams) {
  render(
    <GestureHandlerRootView>
      <SessionContext value={phone.sessionStore}>
        <StoresContext value={phone.stores}>
          <ConfirmationProvider>
            <ThemedNavigationContainer>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen
                  name="Tested"
                  component={component}
                  initialParams={initialParams}
                />
              </Stack.Navigator>
            </ThemedNavigationContainer>
          </ConfirmationProvider>
        </StoresContext>
      </SessionContext>
    </GestureHandlerRootView>,
  );
  await waitForQueries();
  // A chart is drawn once its width is known.
  for (const view of findHostElements(({props}) => props.onLayout)) {
    await act(async () => fireEvent(view, 'layout', LAYOUT_EVENT));
  }
}

function expectLoadedScreen() {
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByLabelText(/^Loading/)).toBeNull();
  expect(screen.queryByText('Try again')).toBeNull();
  expect(listTextsOutsideText()).toEqual([]);
}

test.each(STACK_SCREENS)('the screen $name renders', async ({component}) => {
  await renderScreen(component, parameters);

  expectLoadedScreen();
});

test.each([
  ...SALES_TABS.map(({name}) => ({name, Tabs: SalesTabs})),
  ...SUPERVISOR_TABS.filter(({name}) => name !== SCREENS.settings).map(
    ({name}) => ({name, Tabs: SupervisorTabs}),
  ),
])('the tab $name renders', async ({name, Tabs}) => {
  await renderScreen(Tabs, {screen: name});

  expectLoadedScreen();
});
