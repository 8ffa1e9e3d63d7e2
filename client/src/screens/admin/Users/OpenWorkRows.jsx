import {useTranslation} from 'react-i18next';
import {KeyValueRow, RowGroup} from '../../../components';
import {formatDateTime, formatQuantity} from '../../../utils';

/** What an admin should know before deactivating `user`. */
export function OpenWorkRows({user}) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <KeyValueRow
        label={t('admin.user.lastSync')}
        value={
          user.lastSyncAt ? formatDateTime(user.lastSyncAt) : t('admin.never')
        }
      />
      <KeyValueRow
        label={t('admin.user.refusedOrders')}
        value={formatQuantity(user.refusedOrderCount)}
        valueColor={user.refusedOrderCount > 0 ? 'error' : 'text'}
      />
      <KeyValueRow
        label={t('admin.user.futureRoutes')}
        value={formatQuantity(user.futureRouteCount)}
      />
    </RowGroup>
  );
}
