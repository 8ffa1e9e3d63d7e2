import {useNavigation} from '@react-navigation/native';
import {countStops} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  ButtonRow,
  Card,
  EmptyListView,
  RowGroup,
  ScreenContainer,
  SectionHeader,
  StatTile,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSelectedDate} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {
  formatQuantity,
  formatRelativeDay,
  formatWholeMoney,
} from '../../../utils';
import {CalendarButton} from '../../main/Route/CalendarButton';
import {RouteWeek} from '../../main/Route/RouteWeek';
import {StopRow} from '../../main/Route/StopRow';
import {RefusedOrdersBanner} from '../../main/Today/OrderAlerts';
import {HistoryQueryView} from '../HistoryQueryView';
import {getLastSyncText} from '../lastSyncText';
import {MemberRow} from '../MemberRow';
import {SupervisorHeader} from '../SupervisorHeader';
import {Timeline} from './Timeline';

function DayActivity({repId, date, currency}) {
  const {t} = useTranslation();
  const {reportStore} = useStores();
  const query = useLiveQuery(
    useCallback(
      () => reportStore.getRepDay(repId, date),
      [date, repId, reportStore],
    ),
  );

  return (
    <HistoryQueryView query={query}>
      {({sales, stops, plannedStops, timeline}) => (
        <>
          <View style={styles.tiles}>
            <StatTile
              tone="primary"
              label={t('team.revenue')}
              value={formatWholeMoney(sales.sum, currency)}
              style={styles.wideTile}
            />
            <StatTile
              label={t('team.visits')}
              value={t('team.visitedOf', countStops(stops))}
              style={styles.tile}
            />
            <StatTile
              tone="success"
              label={t('common.tabs.salesOrders')}
              value={formatQuantity(sales.orderCount)}
              style={styles.tile}
            />
          </View>
          <SectionHeader title={formatRelativeDay(date)} />
          {timeline.length > 0 ? (
            <Timeline entries={timeline} currency={currency} />
          ) : (
            <Card>
              <EmptyListView
                isCompact
                icon="timeline-clock-outline"
                title={t('team.day.emptyTitle')}
                message={t('team.day.emptyMessage')}
              />
            </Card>
          )}
          {plannedStops.length > 0 && (
            <>
              <SectionHeader
                title={t('team.day.notVisited', {
                  stopCount: plannedStops.length,
                })}
              />
              <RowGroup>
                {plannedStops.map(stop => (
                  <StopRow key={stop.id} stop={stop} />
                ))}
              </RowGroup>
            </>
          )}
        </>
      )}
    </HistoryQueryView>
  );
}

function RepLinks({repId, date}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <ActionButton
        isCompact
        variant="tinted"
        icon="map-outline"
        label={t('route.title')}
        onPress={() =>
          navigation.popTo(SCREENS.supervisorTabs, {
            screen: SCREENS.routeBuilder,
            params: {repId, date},
          })
        }
      />
      <ActionButton
        isCompact
        variant="tinted"
        icon="file-document-outline"
        label={t('team.allOrders')}
        onPress={() => navigation.navigate(SCREENS.salesOrderList, {repId})}
      />
    </ButtonRow>
  );
}

export const RepDayScreen = observer(function RepDayScreen({route}) {
  const {t} = useTranslation();
  const {adminStore, companyStore} = useStores();
  const {repId} = route.params;
  const selection = useSelectedDate();
  const {date} = selection;
  const {data: user} = useLiveQuery(
    useCallback(() => adminStore.findUser(repId), [adminStore, repId]),
  );

  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={
        <SupervisorHeader
          title={t('team.day.title')}
          right={<CalendarButton {...selection} />}
        />
      }
      footer={<RepLinks repId={repId} date={date} />}>
      {user && (
        <>
          <Card>
            <MemberRow user={user} subtitle={getLastSyncText(user)} />
          </Card>
          <RefusedOrdersBanner count={user.refusedOrderCount} repId={repId} />
        </>
      )}
      <RouteWeek repId={repId} {...selection} />
      <DayActivity
        key={date}
        repId={repId}
        date={date}
        currency={companyStore.currency}
      />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING.sm},
  tile: {flexBasis: 0},
  wideTile: {flexBasis: 0, flexGrow: 1.6},
});
