import {useTranslation} from 'react-i18next';
import {useStores} from '../../../hooks/useStores';
import {formatAsOf} from '../../../utils';

/** "Stock as of 10:30", or null in free mode. Call it in an observer. */
export function useStockTimestamp() {
  const {t} = useTranslation();
  const {catalogRefreshedAt} = useStores().companyStore.company;
  return catalogRefreshedAt
    ? t('orderEntry.stockAsOf', {time: formatAsOf(catalogRefreshedAt)})
    : null;
}
