import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Avatar,
  EmptyListView,
  Icon,
  IconTile,
  ListRow,
  ScreenContainer,
  ScreenHeader,
  useDiscardGuard,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatDate} from '../../../utils';
import {ClientSearchList} from '../../main/Clients/ClientSearchList';

const MARK_SIZE = 28;

/** `stopNumber` is the position that a selected client will take, or null. */
function ClientChoice({client, isOnRoute, stopNumber, onPress}) {
  const {t} = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isOnRoute || stopNumber !== null}
      isDisabled={isOnRoute}
      left={<Avatar name={client.name} />}
      title={client.name}
      subtitle={isOnRoute ? t('routeBuilder.picker.onRoute') : client.address}
      right={
        stopNumber === null ? (
          <Icon
            name={isOnRoute ? 'check' : 'circle-outline'}
            size={MARK_SIZE}
            color="controlBorder"
          />
        ) : (
          <IconTile isRound isFilled size={MARK_SIZE} text={stopNumber} />
        )
      }
      onPress={onPress}
    />
  );
}

/** Adds clients, in the order of the taps, to the route of the parameters `{repId, date}`. */
export function RouteClientPickerScreen({navigation, route}) {
  const {t} = useTranslation();
  const {routeBuilderStore} = useStores();
  const routeKey = route.params;
  const [selectedIds, setSelectedIds] = useState([]);
  const allowLeaving = useDiscardGuard(selectedIds.length > 0);
  const {data: editedRoute} = useLiveQuery(
    useCallback(
      () => routeBuilderStore.getEditedRoute(routeKey),
      [routeBuilderStore, routeKey],
    ),
  );
  const stops = editedRoute?.stops ?? [];

  function toggleClient({id}) {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  async function addClients() {
    await routeBuilderStore.addStops(routeKey, selectedIds);
    allowLeaving();
    navigation.goBack();
  }

  function renderClient({item: client}) {
    const index = selectedIds.indexOf(client.id);
    return (
      <ClientChoice
        client={client}
        isOnRoute={stops.some(stop => stop.clientId === client.id)}
        stopNumber={index < 0 ? null : stops.length + index + 1}
        onPress={() => toggleClient(client)}
      />
    );
  }

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('routeBuilder.addClients')}
          subtitle={formatDate(routeKey.date, 'weekday')}
        />
      }
      footer={
        <ActionButton
          isDisabled={selectedIds.length === 0}
          label={
            selectedIds.length > 0
              ? t('routeBuilder.picker.add', {count: selectedIds.length})
              : t('routeBuilder.picker.hint')
          }
          onPress={addClients}
        />
      }>
      <ClientSearchList
        empty={
          <EmptyListView
            icon="storefront-outline"
            title={t('routeBuilder.picker.emptyTitle')}
            message={t('routeBuilder.picker.emptyMessage')}
          />
        }
        renderItem={renderClient}
      />
    </ScreenContainer>
  );
}
