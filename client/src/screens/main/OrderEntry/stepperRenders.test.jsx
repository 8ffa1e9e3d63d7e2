import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {spy} from 'mobx';
import {openTestPhone} from '../../../../../dev/testing/testPhone';
import {SessionContext, StoresContext} from '../../../hooks/useStores';
import {ProductPickerScreen} from '../ProductPicker/ProductPickerScreen';
import {SalesOrderEditScreen} from '../SalesOrderEdit/SalesOrderEditScreen';

const LINE_COUNT = 200;
const Stack = createNativeStackNavigator();

let phone;
let editor;

beforeAll(async () => {
  phone = await openTestPhone();
  const {catalogStore, clientStore, salesOrderStore} = phone.stores;
  await clientStore.saveClient({name: 'Corner Shop'});
  for (let index = 0; index < LINE_COUNT; index += 1) {
    const name = `Product ${String(index).padStart(3, '0')}`;
    await catalogStore.saveProduct({
      name,
      unit: 'kg',
      price: '2',
      balance: '50',
    });
  }
  const lines = (await phone.listProducts()).map(product => ({product}));
  editor = await salesOrderStore.openEditor(await phone.saveDraft({lines}));
});
afterAll(() => phone.stop());

function waitForDatabase() {
  return act(async () => {
    await editor.writer.mutex.waitForUnlock();
    await phone.stores.database.mutex.waitForUnlock();
  });
}

/** Returns the names of the observers that render during `press` and its autosave. */
async function recordRenders(press) {
  const names = [];
  const stopSpying = spy(({type, name}) => {
    if (type === 'reaction' && name.startsWith('observer')) {
      names.push(name.replace('observer', ''));
    }
  });
  press();
  await waitForDatabase();
  stopSpying();
  return names.sort();
}

test.each([
  ['Order edit', SalesOrderEditScreen, ['EditableLineRow', 'OrderTotal']],
  ['the picker', ProductPickerScreen, ['PickerRow', 'RunningTotal']],
])(
  'in %s, a stepper tap in a 200-line order renders only its row and the total',
  async (_, component, expectedNames) => {
    render(
      <SessionContext value={phone.sessionStore}>
        <StoresContext value={phone.stores}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Tested" component={component} />
            </Stack.Navigator>
          </NavigationContainer>
        </StoresContext>
      </SessionContext>,
    );
    await screen.findByLabelText('More Product 002', {}, {timeout: 30000});
    await waitForDatabase();

    const names = await recordRenders(() =>
      fireEvent.press(screen.getByLabelText('More Product 001')),
    );

    expect(names).toEqual(expectedNames);
  },
);
