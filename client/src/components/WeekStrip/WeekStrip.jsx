import {addDaysToKey, DAYS_PER_WEEK, listWeekDates} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING, useTheme} from '../../constants';
import {formatDate, formatDateRange} from '../../utils';
import {PeriodStepper} from '../PeriodStepper/PeriodStepper';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

// At 320 dp a day is under 44 dp wide, so the gaps belong to its touch target.
const HIT_SLOP = {left: SPACING.xs, right: SPACING.xs};

/** The week of `value`. A dot marks each of `routeDates`, and an outline `today`. */
export function WeekStrip({value, today, routeDates = [], onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const dates = listWeekDates(value);

  function renderDay(date) {
    const isSelected = date === value;
    const hasRoute = routeDates.includes(date);
    const name = formatDate(date, 'weekday');
    const dotColor = isSelected ? colors.onFill : colors.primary;
    return (
      <PressableScale
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={hasRoute ? t('route.dayWithRoute', {day: name}) : name}
        hitSlop={HIT_SLOP}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}>
        <ThemedText
          variant="caption"
          color={isSelected ? 'onFill' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekdayShort')}
        </ThemedText>
        <ThemedText variant="section" color={isSelected ? 'onFill' : 'text'}>
          {formatDate(date, 'dayOfMonth')}
        </ThemedText>
        <View style={[styles.dot, hasRoute && {backgroundColor: dotColor}]} />
      </PressableScale>
    );
  }

  return (
    <View style={styles.container}>
      <PeriodStepper
        variant="label"
        title={formatDateRange({from: dates[0], to: dates[dates.length - 1]})}
        previousLabel={t('route.previousWeek')}
        nextLabel={t('route.nextWeek')}
        onStep={step => onChange(addDaysToKey(value, step * DAYS_PER_WEEK))}
      />
      <View
        role="radiogroup"
        aria-label={t('route.chooseDay')}
        style={styles.week}>
        {dates.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: SPACING.sm},
  week: {flexDirection: 'row', gap: SPACING.xs},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  today: {borderColor: colors.primary},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  dot: {width: 5, height: 5, marginTop: 2, borderRadius: RADIUS.round},
}));
