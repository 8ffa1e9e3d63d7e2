import {useTranslation} from 'react-i18next';
import {formatAsOf} from '../utils';
import {useStores} from './useStores';

/**
 * Translates `textKey` with the `time` at which accounting was read, and says
 * so if the phone is offline. Returns null in free mode and before any read.
 */
export function useCatalogTimestamp(textKey) {
  const {t} = useTranslation();
  const {companyStore, syncStore} = useStores();
  const {catalogRefreshedAt} = companyStore.company;
  const parts = [
    syncStore?.isOffline && t('goods.offline'),
    catalogRefreshedAt && t(textKey, {time: formatAsOf(catalogRefreshedAt)}),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}
