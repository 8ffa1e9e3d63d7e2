import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EmptyListView,
  QueryView,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSelectedDate} from '../../../hooks/useNow';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatDate} from '../../../utils';
import {HistoryProgress} from '../Today/HistoryProgress';
import {CalendarButton} from './CalendarButton';
import {RouteProgress} from './RouteProgress';
import {RouteWeek} from './RouteWeek';
import {StopRow} from './StopRow';
import {TodayStopList} from './TodayStopList';

const NoRouteView = observer(function NoRouteView({isToday}) {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const {startOrder} = useOrderActions();
  if (!syncStore.isHistoryLoaded) {
    return <HistoryProgress />;
  }
  return (
    <EmptyListView
      icon="map-marker-path"
      title={t(isToday ? 'route.empty.today' : 'route.empty.otherDay')}
      message={t('route.empty.message')}
      action={{
        icon: 'plus',
        label: t('orders.newOrder'),
        onPress: () => startOrder(),
      }}
    />
  );
});

function DayRoute({repId, date, today}) {
  const {t} = useTranslation();
  const {routeStore} = useStores();
  const query = useLiveQuery(
    useCallback(
      () => routeStore.listStops(repId, date),
      [date, repId, routeStore],
    ),
  );
  return (
    <QueryView query={query} empty={<NoRouteView isToday={date === today} />}>
      {stops => (
        <>
          {date > today ? (
            <Banner
              icon="calendar-clock-outline"
              message={t('route.future', {count: stops.length})}
            />
          ) : (
            <RouteProgress stops={stops} />
          )}
          {date === today ? (
            <TodayStopList stops={stops} />
          ) : (
            <RowGroup>
              {stops.map(stop => (
                <StopRow key={stop.id} stop={stop} hasStatus />
              ))}
            </RowGroup>
          )}
        </>
      )}
    </QueryView>
  );
}

export const RouteScreen = observer(function RouteScreen() {
  const {t} = useTranslation();
  const {companyStore, syncStore} = useStores();
  const selection = useSelectedDate();
  const {date, today} = selection;
  const subtitleParts = [
    formatDate(date, 'weekday'),
    syncStore.isOffline && t('today.sync.offline'),
  ];

  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={
        <ScreenHeader
          title={t('route.title')}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          right={<CalendarButton {...selection} />}
        />
      }>
      <RouteWeek repId={companyStore.userId} {...selection} />
      <DayRoute
        key={date}
        repId={companyStore.userId}
        date={date}
        today={today}
      />
    </ScreenContainer>
  );
});
