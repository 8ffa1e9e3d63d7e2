import {isOwnedByAccounting, isPositive} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Banner, FigureCard, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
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
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <ThemedText
          role="heading"
          variant="title"
          align="center"
          style={styles.name}>
          {name}
        </ThemedText>
        {taxId ? (
          <ThemedText variant="caption" color="secondary" align="center">
            {t('clients.client.taxId', {taxId})}
          </ThemedText>
        ) : null}
      </View>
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

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  name: {marginTop: SPACING.sm},
});
