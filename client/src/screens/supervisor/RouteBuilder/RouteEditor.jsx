import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  EmptyListView,
  RowGroup,
  SectionHeader,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {RouteProgress} from '../../main/Route/RouteProgress';
import {StopRow} from '../../main/Route/StopRow';
import {SortableStops} from './SortableStops';

export function PastRoute({stops}) {
  const {t} = useTranslation();
  if (stops.length === 0) {
    return (
      <EmptyListView
        icon="map-marker-path"
        tone="secondary"
        title={t('route.empty.otherDay')}
        message={t('routeBuilder.pastDay')}
      />
    );
  }
  return (
    <>
      <RouteProgress stops={stops} />
      <RowGroup>
        {stops.map(stop => (
          <StopRow key={stop.clientId} stop={stop} hasStatus />
        ))}
      </RowGroup>
    </>
  );
}

export function RouteEditor({routeKey, stops, canCopyLastWeek, scrollRef}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {routeBuilderStore} = useStores();
  const addAction = {
    icon: 'plus-circle',
    label: t('routeBuilder.addClients'),
    onPress: () => navigation.navigate(SCREENS.routeClientPicker, routeKey),
  };
  const copyAction = canCopyLastWeek && {
    label: t('routeBuilder.copyLastWeek'),
    onPress: () => routeBuilderStore.copyLastWeek(routeKey),
  };

  if (stops.length === 0) {
    return (
      <Card>
        <EmptyListView
          isCompact
          icon="map-marker-path"
          title={t('routeBuilder.emptyTitle')}
          message={t('routeBuilder.emptyMessage')}
          action={addAction}
          secondaryAction={copyAction}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('routeBuilder.stops', {stopCount: stops.length})}
        action={copyAction}
      />
      <SortableStops routeKey={routeKey} stops={stops} scrollRef={scrollRef} />
      <ActionButton variant="dashed" {...addAction} />
    </>
  );
}
