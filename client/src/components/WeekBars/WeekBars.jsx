import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, SPACING} from '../../constants';
import {formatDate, formatWholeMoney} from '../../utils';
import {ThemedText} from '../ThemedText/ThemedText';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 38;

/** Inside a HeroCard: a bar for each of `days` (`{date, sum}`), the last one solid. */
export function WeekBars({days, currency}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const highestSum = Math.max(1, ...days.map(day => Number(day.sum)));
  const description = days
    .map(
      ({date, sum}) =>
        `${formatDate(date, 'weekdayName')} ${formatWholeMoney(sum, currency)}`,
    )
    .join(', ');

  function getHeight(sum) {
    return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * sum) / highestSum);
  }

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={description} style={styles.bars}>
        {days.map(({date, sum}, index) => (
          <View
            key={date}
            style={[
              styles.bar,
              index === days.length - 1 && styles.lastBar,
              {height: getHeight(Number(sum))},
            ]}
          />
        ))}
      </View>
      <ThemedText variant="caption" color="onFill">
        {t('today.lastWeek')}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chart: {gap: SPACING.xs},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    height: MAX_BAR_HEIGHT,
  },
  bar: {flex: 1, borderRadius: 5, backgroundColor: colors.onFillTrack},
  lastBar: {backgroundColor: colors.onFill},
}));
