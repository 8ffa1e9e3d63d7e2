import {act, render, screen} from '@testing-library/react-native';
import {observer} from 'mobx-react-lite';
import {Text} from 'react-native';
import {openTestPhone} from '../../../../../dev/testing/testPhone';
import {StoresContext} from '../../../hooks/useStores';
import {useOrderEditor} from './useOrderEditor';

const OrderId = observer(function OrderId() {
  return <Text>{useOrderEditor().writer.order.id}</Text>;
});

let phone;

beforeAll(async () => {
  phone = await openTestPhone();
});
afterAll(() => phone.stop());

test('a mounted screen follows the editor that a late second tap opens', async () => {
  const {clientStore, database, salesOrderStore} = phone.stores;
  const clientId = await clientStore.saveClient({name: 'Corner Shop'});
  await salesOrderStore.openEditor(salesOrderStore.createDraft(clientId));
  render(
    <StoresContext value={phone.stores}>
      <OrderId />
    </StoresContext>,
  );

  const secondDraft = salesOrderStore.createDraft(clientId);
  await act(() => salesOrderStore.openEditor(secondDraft));
  await act(() => database.mutex.waitForUnlock());

  expect(screen.getByText(secondDraft.id)).toBeOnTheScreen();
});
