import {useNavigation} from '@react-navigation/native';
import {countStops, isPlannedStop} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Card,
  EmptyListView,
  RowGroup,
  SectionHeader,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {CurrentStopCard} from '../Route/CurrentStopCard';
import {StopRow} from '../Route/StopRow';
import {useCurrentStop} from '../Route/useCurrentStop';

function RoutePrompt(promptProps) {
  const {t} = useTranslation();
  const {startOrder} = useOrderActions();
  return (
    <Card>
      <EmptyListView
        isCompact
        action={{
          icon: 'plus',
          label: t('orders.newOrder'),
          onPress: () => startOrder(),
        }}
        {...promptProps}
      />
    </Card>
  );
}

/** The stop to act on, and those that remain. */
export const TodayRoute = observer(function TodayRoute({stops}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startOrder} = useOrderActions();
  const {currentStop, leaveAction} = useCurrentStop(stops);
  const counts = countStops(stops);
  const laterStops = stops.filter(
    stop => isPlannedStop(stop) && stop !== currentStop,
  );

  if (stops.length === 0) {
    return (
      <RoutePrompt
        icon="map-marker-path"
        title={t('route.empty.today')}
        message={t('route.empty.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('today.route', counts)}
        action={{
          label: t('common.actions.seeAll'),
          onPress: () => navigation.navigate(SCREENS.route),
        }}
      />
      {currentStop ? (
        <CurrentStopCard
          stop={currentStop}
          secondaryAction={
            leaveAction ?? {
              variant: 'tinted',
              label: t('orders.newOrder'),
              onPress: () => startOrder(currentStop.clientId),
            }
          }
        />
      ) : (
        <RoutePrompt
          icon="flag-checkered"
          tone="success"
          title={t('today.routeDone')}
          message={t('route.results', counts)}
        />
      )}
      {laterStops.length > 0 && (
        <RowGroup>
          {laterStops.map(stop => (
            <StopRow key={stop.id} stop={stop} />
          ))}
        </RowGroup>
      )}
    </>
  );
});
