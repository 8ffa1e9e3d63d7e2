import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';

/** Without `repId`, the banner opens the refused orders of the whole team. */
export function RefusedOrdersBanner({count, repId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return count > 0 ? (
    <Banner
      tone="error"
      title={t('today.refused.title', {count})}
      message={t('today.refused.message')}
      onPress={() =>
        navigation.navigate(SCREENS.salesOrderList, {status: 'error', repId})
      }
    />
  ) : null;
}

export function DraftsBanner({count}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return count > 0 ? (
    <Banner
      icon="pencil-outline"
      title={t('today.drafts', {count})}
      onPress={() =>
        navigation.navigate(SCREENS.salesOrderList, {status: 'draft'})
      }
    />
  ) : null;
}

/** Each notice opens its order, where the user dismisses it. */
export function NoticeBanners() {
  const {t} = useTranslation();
  const {salesOrderStore, syncStore} = useStores();
  const {data: notices = []} = useLiveQuery(
    useCallback(() => syncStore.listNotices(), [syncStore]),
  );
  const {openOrder} = useOrderActions();

  // A colleague's order leaves the phone when a supervisor becomes a rep.
  async function openNotice(notice) {
    if (await salesOrderStore.findOrderDetails(notice.id)) {
      openOrder(notice);
      return;
    }
    await syncStore.dismissNotice(notice.id);
    if (notice.draftId) {
      openOrder({id: notice.draftId});
    }
  }

  return notices.map(notice => (
    <Banner
      key={notice.id}
      tone="warning"
      title={notice.orderNumber}
      message={t(`orders.notices.${notice.type}`)}
      onPress={() => openNotice(notice)}
    />
  ));
}
