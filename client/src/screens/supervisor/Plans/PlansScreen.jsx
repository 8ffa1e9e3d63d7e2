import {addMonthsToKey, toMonthKey} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  PeriodStepper,
  ScreenContainer,
  showToast,
} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {formatDate} from '../../../utils';
import {HistoryQueryView} from '../HistoryQueryView';
import {NoRepsView} from '../NoRepsView';
import {SupervisorHeader} from '../SupervisorHeader';
import {MemberPlanCard} from './MemberPlanCard';
import {PlanSheet} from './PlanSheet';
import {TeamPlanCard} from './TeamPlanCard';

function TeamPlans({team, month, currency}) {
  const {t} = useTranslation();
  const {planStore} = useStores();
  const [editedMember, setEditedMember] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function editPlan(member) {
    setEditedMember(member);
    setIsSheetVisible(true);
  }

  async function copyLastMonth() {
    showToast(t('plans.copied', {count: await planStore.copyLastMonth(month)}));
  }

  return (
    <>
      <TeamPlanCard team={team} currency={currency} />
      {!team.hasPlans && (
        <Banner
          icon="flag-outline"
          title={t('plans.noPlansTitle')}
          message={t('plans.noPlansMessage')}
        />
      )}
      {team.copyablePlanCount > 0 && (
        <ActionButton
          variant="dashed"
          icon="content-copy"
          label={t('plans.copyLastMonth', {count: team.copyablePlanCount})}
          onPress={copyLastMonth}
        />
      )}
      {team.members.map(member => (
        <MemberPlanCard
          key={member.user.id}
          member={member}
          currency={currency}
          onPress={() => editPlan(member)}
        />
      ))}
      <PlanSheet
        member={editedMember}
        month={month}
        currency={currency}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function MonthPlans({month, today, currency}) {
  const {t} = useTranslation();
  const {planStore} = useStores();
  const query = useLiveQuery(
    useCallback(
      () => planStore.getTeamPlans(month, today),
      [month, planStore, today],
    ),
  );
  return (
    <HistoryQueryView query={query}>
      {team =>
        team.members.length > 0 ? (
          <TeamPlans team={team} month={month} currency={currency} />
        ) : (
          <NoRepsView icon="flag-outline" message={t('plans.emptyMessage')} />
        )
      }
    </HistoryQueryView>
  );
}

export const PlansScreen = observer(function PlansScreen() {
  const {t} = useTranslation();
  const {currency} = useStores().companyStore;
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? toMonthKey(today);

  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={<SupervisorHeader title={t('common.tabs.plans')} />}>
      <PeriodStepper
        title={formatDate(month, 'month')}
        previousLabel={t('common.dates.previousMonth')}
        nextLabel={t('common.dates.nextMonth')}
        onStep={step => setSelectedMonth(addMonthsToKey(month, step))}
      />
      <MonthPlans key={month} month={month} today={today} currency={currency} />
    </ScreenContainer>
  );
});
