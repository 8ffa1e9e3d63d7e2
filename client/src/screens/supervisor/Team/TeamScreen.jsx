import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  HeroCard,
  HeroRow,
  Icon,
  IconButton,
  PressableScale,
  ScreenContainer,
  SectionHeader,
  StatTile,
  ThemedText,
  WeekBars,
} from '../../../components';
import {SCREENS, SIZES} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatQuantity, formatWholeMoney} from '../../../utils';
import {SetupChecklist} from '../../admin/SetupChecklist/SetupChecklist';
import {DashboardSkeleton} from '../../main/Today/DashboardSkeleton';
import {NoticeBanners, RefusedOrdersBanner} from '../../main/Today/OrderAlerts';
import {HistoryQueryView} from '../HistoryQueryView';
import {NoRepsView} from '../NoRepsView';
import {SupervisorHeader} from '../SupervisorHeader';
import {MemberDayCard} from './MemberDayCard';

function SalesAreaButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableScale
      aria-label={t('team.salesArea.label')}
      onPress={() => navigation.replace(SCREENS.salesTabs)}
      style={styles.headerSide}>
      <Icon name="swap-horizontal" size={22} color="primary" />
      <ThemedText
        variant="captionStrong"
        color="primary"
        maxFontSizeMultiplier={1.2}>
        {t('team.salesArea.caption')}
      </ThemedText>
    </PressableScale>
  );
}

function TeamDay({date, team, currency}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SetupChecklist />
      <HeroRow
        hero={
          <HeroCard
            label={t('team.revenueToday')}
            value={formatWholeMoney(team.sum, currency)}>
            <WeekBars days={team.weekSales} currency={currency} />
          </HeroCard>
        }>
        <StatTile
          label={t('team.visits')}
          value={t('team.visitedOf', team)}
          onPress={() => navigation.navigate(SCREENS.live)}
        />
        <StatTile
          tone="success"
          label={t('common.tabs.salesOrders')}
          value={formatQuantity(team.orderCount)}
          onPress={() =>
            navigation.navigate(SCREENS.salesOrderList, {from: date})
          }
        />
      </HeroRow>
      <RefusedOrdersBanner count={team.refusedOrderCount} />
      <NoticeBanners />
      <SectionHeader
        title={t('team.members', {memberCount: team.members.length})}
        action={{
          label: t('team.allOrders'),
          onPress: () => navigation.navigate(SCREENS.salesOrderList),
        }}
      />
      {team.members.map(member => (
        <MemberDayCard
          key={member.user.id}
          member={member}
          currency={currency}
          onPress={() =>
            navigation.navigate(SCREENS.repDay, {repId: member.user.id})
          }
        />
      ))}
    </>
  );
}

export const TeamScreen = observer(function TeamScreen({navigation}) {
  const {t} = useTranslation();
  const {companyStore, reportStore} = useStores();
  const {currency, isAdmin} = companyStore;
  const today = useToday();
  const query = useLiveQuery(
    useCallback(() => reportStore.getTeamDay(today), [reportStore, today]),
  );

  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={
        <SupervisorHeader
          title={t('common.tabs.team')}
          left={<SalesAreaButton />}
          right={
            <View style={styles.headerSide}>
              {isAdmin && (
                <IconButton
                  icon="account-plus-outline"
                  label={t('team.invite')}
                  onPress={() => navigation.navigate(SCREENS.userInvite)}
                />
              )}
            </View>
          }
        />
      }>
      <HistoryQueryView query={query} skeleton={<DashboardSkeleton />}>
        {team =>
          team.members.length > 0 ? (
            <TeamDay date={today} team={team} currency={currency} />
          ) : (
            <NoRepsView
              icon="account-group-outline"
              message={t('team.emptyMessage')}
            />
          )
        }
      </HistoryQueryView>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  headerSide: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: SIZES.touchTarget,
  },
});
