import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, ProgressBar, StatusBadge, ThemedText} from '../../../components';
import {SPACING, useIsNarrow} from '../../../constants';
import {formatPercent, formatWholeMoney} from '../../../utils';
import {MemberRow} from '../MemberRow';

const PACE_TONES = {
  reached: 'success',
  ahead: 'success',
  onPace: 'primary',
  behind: 'warning',
  missed: 'error',
};

export function MemberPlanCard({member, currency, onPress}) {
  const {t} = useTranslation();
  const {user, pace, sumPercent, visitPercent} = member;
  const isNarrow = useIsNarrow();
  const barStyle = !isNarrow && styles.bar;
  const sum = formatWholeMoney(member.sum, currency);

  if (!member.hasPlan) {
    return (
      <Card testID="planCard" onPress={onPress}>
        <MemberRow
          user={user}
          subtitle={t('plans.withoutPlan', {sum})}
          right={
            <ThemedText variant="label" color="primary">
              {t('plans.setPlan')}
            </ThemedText>
          }
        />
      </Card>
    );
  }
  return (
    <Card testID="planCard" onPress={onPress}>
      <MemberRow
        user={user}
        subtitle={`${sum} ${t('today.ofTarget', {amount: formatWholeMoney(member.targetSum, currency)})}`}
        right={
          pace && (
            <StatusBadge
              tone={PACE_TONES[pace]}
              label={t(`plans.paces.${pace}`)}
            />
          )
        }
      />
      <View style={isNarrow ? styles.stackedBars : styles.bars}>
        <ProgressBar
          label={t('plans.sales')}
          valueText={formatPercent(sumPercent)}
          percent={sumPercent}
          style={barStyle}
        />
        <ProgressBar
          tone="accent"
          label={t('plans.visits', member)}
          valueText={formatPercent(visitPercent)}
          percent={visitPercent}
          style={barStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md},
  stackedBars: {gap: SPACING.sm},
  bar: {flex: 1},
});
