import {
  canCancelOrder,
  canEditOrder,
  canShareInvoice,
  getDisplayNumber,
} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../../../components';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';

/**
 * Returns the actions that the order's status allows. The two most useful are
 * `footerActions`, the main one last; the others are `menuActions`.
 */
export function useDetailActions(details) {
  const {t} = useTranslation();
  const {companyStore, salesOrderStore} = useStores();
  const {editOrder, repeatOrder} = useOrderActions();
  const confirm = useConfirmation();
  if (!details) {
    return {footerActions: [], menuActions: []};
  }
  const {order, client} = details;

  async function cancelOrder() {
    const isConfirmed = await confirm({
      title: t('orders.detail.cancelTitle', {number: getDisplayNumber(order)}),
      message: t(
        order.status === 'accepted'
          ? 'orders.detail.cancelStockMessage'
          : 'orders.detail.cancelMessage',
      ),
      confirmLabel: t('orders.detail.cancel'),
      cancelLabel: t('orders.detail.keepOrder'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await salesOrderStore.cancelOrder(order.id);
    }
  }

  const isComplete = Boolean(client) && order.lines.length > 0;
  const mainActions = [
    isComplete &&
      !client.archived && {
        icon: 'repeat',
        label: t('orders.detail.repeat'),
        onPress: () => repeatOrder(order),
      },
    isComplete &&
      canShareInvoice(order) && {
        icon: 'share-variant',
        label: t('orders.detail.share'),
        onPress: () =>
          salesOrderStore.shareInvoice({
            order,
            client,
            company: companyStore.company,
          }),
      },
    canEditOrder(order) && {
      icon: 'pencil',
      label: t('orders.detail.edit'),
      onPress: () => editOrder(order),
    },
  ].filter(Boolean);
  const cancelAction = canCancelOrder(order, companyStore.mode) && {
    icon: 'cancel',
    label: t('orders.detail.cancel'),
    isDestructive: true,
    onPress: cancelOrder,
  };

  return {
    footerActions: mainActions.slice(-2),
    menuActions: [...mainActions.slice(0, -2), cancelAction].filter(Boolean),
  };
}
