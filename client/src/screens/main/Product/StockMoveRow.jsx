import {isPositive} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {formatDateTime, formatQuantity} from '../../../utils';

const MOVE_ICONS = {
  receipt: {icon: 'tray-arrow-down', tone: 'success'},
  writeoff: {icon: 'trash-can-outline', tone: 'error'},
  count: {icon: 'counter', tone: 'warning'},
  order: {icon: 'file-document-outline', tone: 'accent'},
  cancellation: {icon: 'undo-variant', tone: 'secondary'},
};

export function StockMoveRow({move, onPress}) {
  const {t} = useTranslation();
  const isIncrease = isPositive(move.qty);
  const kind =
    move.reason === 'order' && isIncrease ? 'cancellation' : move.reason;
  return (
    <ListRow
      {...MOVE_ICONS[kind]}
      title={t(`goods.moves.${kind}`, {number: move.orderNumber})}
      subtitle={formatDateTime(move.createdAt)}
      value={`${isIncrease ? '+' : ''}${formatQuantity(move.qty)}`}
      onPress={onPress}
    />
  );
}
