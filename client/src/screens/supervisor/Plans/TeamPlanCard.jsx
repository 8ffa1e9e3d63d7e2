import {isPositive} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, PaceChart, StatusBadge, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatPercent, formatWholeMoney} from '../../../utils';

export function TeamPlanCard({team, currency}) {
  const {t} = useTranslation();
  const hasTarget = isPositive(team.targetSum);
  const title = t(team.hasPlans ? 'plans.salesAgainstPlan' : 'plans.teamSales');
  const sum = formatWholeMoney(team.sum, currency);
  const target =
    hasTarget &&
    t('today.ofTarget', {amount: formatWholeMoney(team.targetSum, currency)});

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <ThemedText variant="caption" color="secondary">
            {title}
          </ThemedText>
          <View style={styles.amounts}>
            <ThemedText variant="title">{sum}</ThemedText>
            <ThemedText variant="caption" color="secondary">
              {target}
            </ThemedText>
          </View>
        </View>
        {hasTarget && (
          <StatusBadge tone="primary" label={formatPercent(team.percent)} />
        )}
      </View>
      {(hasTarget || isPositive(team.sum)) && (
        <PaceChart
          series={team.series}
          hasTarget={hasTarget}
          label={[title, sum, target].filter(Boolean).join(' ')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
