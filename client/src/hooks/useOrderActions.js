import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {SCREENS} from '../constants';
import {useStores} from './useStores';

/** The ways into the order screens, from any other screen. */
export function useOrderActions() {
  const navigation = useNavigation();
  const {salesOrderStore} = useStores();

  return useMemo(() => {
    async function editOrder(order) {
      await salesOrderStore.openEditor(order);
      navigation.navigate(SCREENS.salesOrderEdit);
    }

    async function repeatOrder(order) {
      await salesOrderStore.openRepeatEditor(order);
      navigation.navigate(SCREENS.salesOrderEdit);
    }

    /** Without `clientId`, asks for the client first. */
    function startOrder(clientId) {
      return clientId
        ? editOrder(salesOrderStore.createDraft(clientId))
        : navigation.navigate(SCREENS.clientPicker);
    }

    async function repeatLastOrder(clientId) {
      const order = await salesOrderStore.findLastPurchase(clientId);
      return order ? repeatOrder(order) : startOrder(clientId);
    }

    function openOrder({id}) {
      navigation.navigate(SCREENS.salesOrder, {orderId: id});
    }

    return {editOrder, openOrder, repeatLastOrder, repeatOrder, startOrder};
  }, [navigation, salesOrderStore]);
}
