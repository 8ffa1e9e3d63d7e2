import {getDisplayNumber} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {formatMoney, formatRelativeDay} from '../../utils';
import {ListRow} from '../ListRow/ListRow';
import {OrderStatusBadge} from '../OrderStatusBadge/OrderStatusBadge';

/** An order as a row of a RowGroup, where its client is already known. */
export function SalesOrderRow({order, currency, onPress}) {
  const {t} = useTranslation();
  const itemCount = t('orders.itemCount', {count: order.lines.length});
  return (
    <ListRow
      title={`${getDisplayNumber(order)} · ${formatMoney(order.total, currency)}`}
      subtitle={`${formatRelativeDay(order.date)} · ${itemCount}`}
      right={<OrderStatusBadge status={order.status} />}
      onPress={onPress}
    />
  );
}
