import {isOwnedByAccounting, isPositive} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Avatar, Banner, FigureCard, ProfileHeader} from '../../../components';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {useStores} from '../../../hooks/useStores';
import {formatMoney} from '../../../utils';
import {ArchivedBanner} from '../Archive/ArchivedBanner';

export const ClientSummary = observer(function ClientSummary({client, onEdit}) {
  const {t} = useTranslation();
  const {clientStore, companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const sourceText = useCatalogTimestamp('goods.fromAccounting');
  const {id, name, taxId, debt, overdueDebt, syncState} = client;
  const restore = () => clientStore.setClientArchived(id, false);

  return (
    <>
      <ProfileHeader
        picture={<Avatar name={name} size={64} />}
        title={name}
        caption={taxId && t('clients.client.taxId', {taxId})}
      />
      {client.archived && (
        <ArchivedBanner onRestore={isFreeMode ? restore : undefined} />
      )}
      {syncState === 'pending' && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('clients.syncState.pending')}
          message={t('clients.client.pendingMessage')}
        />
      )}
      {syncState === 'error' && (
        <Banner
          tone="error"
          title={t('clients.client.refusedTitle')}
          message={client.errorText}
          action={{label: t('clients.client.correct'), onPress: onEdit}}
        />
      )}
      {(isFreeMode || isOwnedByAccounting(client)) && (
        <FigureCard
          figures={[
            {
              label: t('clients.fields.debt'),
              value: formatMoney(debt, currency),
            },
            {
              label: t('clients.fields.overdueDebt'),
              value: formatMoney(overdueDebt, currency),
              color: isPositive(overdueDebt) ? 'error' : 'text',
            },
          ]}
          sourceText={sourceText}
        />
      )}
    </>
  );
});
