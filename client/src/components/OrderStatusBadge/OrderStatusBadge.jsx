import {useTranslation} from 'react-i18next';
import {StatusBadge} from '../StatusBadge/StatusBadge';

const STATUS_APPEARANCES = {
  draft: {tone: 'secondary', icon: 'pencil-outline'},
  queued: {tone: 'warning', icon: 'clock-outline'},
  sent: {tone: 'primary', icon: 'send-outline'},
  accepted: {tone: 'success', icon: 'check'},
  error: {tone: 'error', icon: 'alert-circle-outline'},
  cancelled: {tone: 'secondary', icon: 'cancel'},
};

export function OrderStatusBadge({status, style}) {
  const {t} = useTranslation();
  return (
    <StatusBadge
      label={t(`orders.statuses.${status}`)}
      style={style}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
