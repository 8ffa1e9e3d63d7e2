import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  HeroRow,
  ListRow,
  QueryView,
  RowGroup,
  StatTile,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatQuantity, formatWholeMoney} from '../../../utils';
import {SetupChecklist} from '../../admin/SetupChecklist/SetupChecklist';
import {DashboardSkeleton} from './DashboardSkeleton';
import {HistoryProgress} from './HistoryProgress';
import {DraftsBanner, NoticeBanners, RefusedOrdersBanner} from './OrderAlerts';
import {PlanHero} from './PlanHero';
import {Shortcuts} from './Shortcuts';
import {TodayRoute} from './TodayRoute';

const SHORTCUTS = [
  {
    labelKey: 'route.title',
    icon: 'map-marker-path',
    tone: 'primary',
    screen: SCREENS.route,
  },
  {
    labelKey: 'common.tabs.clients',
    icon: 'storefront',
    tone: 'success',
    screen: SCREENS.clients,
  },
  {
    labelKey: 'common.tabs.goods',
    icon: 'archive',
    tone: 'warning',
    screen: SCREENS.goods,
  },
  {
    labelKey: 'common.tabs.salesOrders',
    icon: 'file-document',
    tone: 'accent',
    screen: SCREENS.salesOrders,
  },
];

const RepFigures = observer(function RepFigures({date, home}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currency, userId} = useStores().companyStore;
  const openOrders = filter =>
    navigation.navigate(SCREENS.salesOrderList, filter);
  return (
    <HeroRow hero={<PlanHero date={date} home={home} currency={currency} />}>
      <StatTile
        label={t('common.dates.today')}
        value={formatWholeMoney(home.todaySum, currency)}
        onPress={() => openOrders({repId: userId, from: date})}
      />
      <StatTile
        label={t('today.unsent.label')}
        value={formatQuantity(home.unsentOrderCount)}
        tone={home.unsentOrderCount > 0 ? 'warning' : 'success'}
        onPress={() => openOrders({repId: userId, status: 'queued'})}
      />
    </HeroRow>
  );
});

export const RepHome = observer(function RepHome({date}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {companyStore, reportStore, syncStore} = useStores();
  const {isHistoryLoaded} = syncStore;
  const {isSupervisor, userId} = companyStore;
  const query = useLiveQuery(
    useCallback(() => reportStore.getRepHome(date), [date, reportStore]),
  );
  const shortcuts = SHORTCUTS.map(({labelKey, screen, ...appearance}) => ({
    ...appearance,
    label: t(labelKey),
    onPress: () => navigation.navigate(screen),
  }));

  return (
    <>
      <SetupChecklist />
      {isSupervisor && (
        <RowGroup>
          <ListRow
            icon="account-group"
            title={t('today.supervisorArea.title')}
            subtitle={t('today.supervisorArea.subtitle')}
            onPress={() => navigation.replace(SCREENS.supervisorTabs)}
          />
        </RowGroup>
      )}
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {home => (
          <>
            <RefusedOrdersBanner
              count={home.refusedOrderCount}
              repId={userId}
            />
            <NoticeBanners />
            <DraftsBanner count={home.draftCount} />
            {isHistoryLoaded ? (
              <RepFigures date={date} home={home} />
            ) : (
              <HistoryProgress />
            )}
            {home.unsentOrderCount > 0 && (
              <Banner
                tone="warning"
                icon="cloud-upload-outline"
                message={t('today.unsent.message', {
                  count: home.unsentOrderCount,
                })}
              />
            )}
            <Shortcuts shortcuts={shortcuts} />
            {(isHistoryLoaded || home.stops.length > 0) && (
              <TodayRoute stops={home.stops} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
});
