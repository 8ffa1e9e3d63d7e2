import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {getRefusalText} from './refusalText';

export function RefusalBanner({order}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="error"
      title={t(
        order.errorCode
          ? 'orders.progress.refusedByServer'
          : 'orders.progress.refusedByAccounting',
      )}
      message={getRefusalText(order)}
    />
  );
}
