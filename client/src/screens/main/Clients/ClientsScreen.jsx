import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ClientRow,
  EmptyListView,
  IconButton,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {useStores} from '../../../hooks/useStores';
import {ArchiveLink} from '../Archive/ArchiveLink';
import {ClientSearchList} from './ClientSearchList';

export const ClientsScreen = observer(function ClientsScreen({navigation}) {
  const {t} = useTranslation();
  const {companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const timestamp = useCatalogTimestamp('clients.list.asOf');

  const addClient = () => navigation.navigate(SCREENS.clientEdit);
  const importAction = {
    label: t('goods.list.import'),
    onPress: () => navigation.navigate(SCREENS.import, {entity: 'clients'}),
  };

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('common.tabs.clients')}
          subtitle={timestamp}
          left={isFreeMode && <ArchiveLink entity="clients" />}
          right={
            <IconButton
              icon="plus"
              label={t('clients.list.new')}
              onPress={addClient}
            />
          }
        />
      }>
      <ClientSearchList
        renderItem={({item}) => (
          <ClientRow
            client={item}
            currency={currency}
            onPress={() =>
              navigation.navigate(SCREENS.client, {clientId: item.id})
            }
          />
        )}
        empty={
          <EmptyListView
            icon="storefront-outline"
            title={t('clients.list.emptyTitle')}
            message={t('clients.list.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('clients.list.add'),
              onPress: addClient,
            }}
            secondaryAction={isFreeMode && importAction}
          />
        }
      />
    </ScreenContainer>
  );
});
