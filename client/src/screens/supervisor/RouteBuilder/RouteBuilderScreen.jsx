import {observer} from 'mobx-react-lite';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnimatedRef} from 'react-native-reanimated';
import {QueryView, ScreenContainer} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {CalendarButton} from '../../main/Route/CalendarButton';
import {RouteWeek} from '../../main/Route/RouteWeek';
import {HistoryQueryView} from '../HistoryQueryView';
import {NoRepsView} from '../NoRepsView';
import {SupervisorHeader} from '../SupervisorHeader';
import {RepSelector} from './RepSelector';
import {PastRoute, RouteEditor} from './RouteEditor';
import {RouteMenu} from './RouteMenu';
import {OtherDraftsBanner, SaveBar} from './UnsavedChanges';

/** The query of the route. Until it answers for `routeKey`, it is loading. */
function useEditedRoute(routeKey) {
  const {routeBuilderStore} = useStores();
  const query = useLiveQuery(
    useCallback(
      async () => ({
        routeKey,
        ...(await routeBuilderStore.getEditedRoute(routeKey)),
      }),
      [routeBuilderStore, routeKey],
    ),
  );
  const loadedKey = query.data?.routeKey;
  const isCurrent =
    loadedKey?.repId === routeKey.repId && loadedKey.date === routeKey.date;
  return isCurrent ? query : {...query, data: undefined, isLoading: true};
}

const RouteBuilder = observer(function RouteBuilder({
  users,
  parameters,
  onSelect,
}) {
  const {t} = useTranslation();
  const {syncStore} = useStores();
  const scrollRef = useAnimatedRef();
  const today = useToday();
  const selectedUser =
    users.find(user => user.id === parameters?.repId) ?? users[0];
  const repId = selectedUser.id;
  const date = parameters?.date ?? today;
  const routeKey = useMemo(() => ({repId, date}), [date, repId]);
  const query = useEditedRoute(routeKey);
  const route = syncStore.isHistoryLoaded ? query.data : undefined;
  const isEditable = route && (date >= today || route.hasChanges);
  const selection = {
    date,
    today,
    selectDate: selectedDate =>
      onSelect({date: selectedDate === today ? undefined : selectedDate}),
  };

  return (
    <ScreenContainer
      scrollRef={scrollRef}
      onRefresh={useSyncRefresh()}
      header={
        <SupervisorHeader
          title={t('routeBuilder.title')}
          left={<CalendarButton {...selection} />}
          right={
            isEditable && (
              <RouteMenu
                routeKey={routeKey}
                stops={route.stops}
                users={users}
              />
            )
          }
        />
      }
      footer={route?.hasChanges && <SaveBar routeKey={routeKey} />}>
      <RepSelector
        users={users}
        selectedUser={selectedUser}
        onSelect={id => onSelect({repId: id})}
      />
      <RouteWeek repId={repId} {...selection} />
      <HistoryQueryView query={query}>
        {({stops, canCopyLastWeek, otherDrafts}) => (
          <>
            <OtherDraftsBanner
              drafts={otherDrafts}
              users={users}
              onOpen={onSelect}
            />
            {isEditable ? (
              <RouteEditor
                routeKey={routeKey}
                stops={stops}
                canCopyLastWeek={canCopyLastWeek}
                scrollRef={scrollRef}
              />
            ) : (
              <PastRoute stops={stops} />
            )}
          </>
        )}
      </HistoryQueryView>
    </ScreenContainer>
  );
});

/** The selection is in the parameters `{repId, date}`, so other screens can set it. */
export function RouteBuilderScreen({navigation, route}) {
  const {t} = useTranslation();
  const {routeBuilderStore} = useStores();
  const usersQuery = useLiveQuery(
    useCallback(() => routeBuilderStore.listRouteOwners(), [routeBuilderStore]),
  );
  const refresh = useSyncRefresh();

  if (usersQuery.data?.some(user => user.role === 'rep')) {
    return (
      <RouteBuilder
        users={usersQuery.data}
        parameters={route.params}
        onSelect={selection => navigation.setParams(selection)}
      />
    );
  }
  return (
    <ScreenContainer
      onRefresh={refresh}
      header={<SupervisorHeader title={t('routeBuilder.title')} />}>
      <QueryView query={usersQuery}>
        {() => (
          <NoRepsView
            icon="map-outline"
            message={t('routeBuilder.noRepsMessage')}
          />
        )}
      </QueryView>
    </ScreenContainer>
  );
}
