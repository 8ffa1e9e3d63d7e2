import {addDaysToKey, getTodayKey, toDateKey} from '@routebook/domain';
import {addMonths, parseISO} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {createThemedStyles, RADIUS, SIZES, useTheme} from '../../constants';
import {formatDate} from '../../utils';
import {IconButton} from '../IconButton/IconButton';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

const MONDAY_INDEX = 1;
const WEEK_FROM_MONDAY = Array.from({length: 7}, (_, index) =>
  addDaysToKey('2024-01-01', index),
);

function DayCell({dateKey, from, to, isDisabled, onPress}) {
  const styles = useStyles();
  const isEndpoint = dateKey === from || dateKey === to;
  const isInRange = Boolean(from && to) && dateKey > from && dateKey < to;
  const isToday = dateKey === getTodayKey();
  const restingColor = isToday ? 'primary' : 'text';
  return (
    <PressableScale
      aria-label={formatDate(dateKey, 'full')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isInRange && styles.dayInRange,
        isEndpoint && styles.endpoint,
      ]}>
      <ThemedText
        variant={isEndpoint || isToday ? 'label' : 'body'}
        color={isEndpoint ? 'onFill' : restingColor}>
        {formatDate(dateKey, 'dayOfMonth')}
      </ThemedText>
    </PressableScale>
  );
}

function MonthHeader({dateKey, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const shiftMonth = monthCount =>
    onChange(toDateKey(addMonths(parseISO(dateKey), monthCount)));
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.dates.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <ThemedText variant="section" align="center" style={styles.cell}>
          {formatDate(dateKey, 'month')}
        </ThemedText>
        <IconButton
          icon="chevron-right"
          label={t('common.dates.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEK_FROM_MONDAY.map(weekday => (
          <ThemedText
            key={weekday}
            variant="caption"
            color="secondary"
            align="center"
            style={styles.cell}>
            {formatDate(weekday, 'weekdayShort')}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const renderNothing = () => null;

/** Highlights the days `from` to `to`. All dates are YYYY-MM-DD. */
export function MonthCalendar({from, to, minDate, onDayPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [visibleDate, setVisibleDate] = useState(from ?? getTodayKey());

  const renderDay = ({date: {dateString}}) => (
    <DayCell
      dateKey={dateString}
      from={from}
      to={to}
      isDisabled={dateString < minDate}
      onPress={() => onDayPress(dateString)}
    />
  );

  return (
    <View style={styles.container}>
      <MonthHeader dateKey={visibleDate} onChange={setVisibleDate} />
      <Calendar
        // The library reads `current` and `theme` only when it mounts.
        key={`${visibleDate} ${colors.surface}`}
        current={visibleDate}
        theme={{calendarBackground: colors.surface, weekVerticalMargin: 1}}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={renderNothing}
        dayComponent={renderDay}
        style={styles.calendar}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  container: {marginHorizontal: -10},
  // Six weeks high, so that the sheet keeps its height from month to month.
  calendar: {
    minHeight: 6 * (SIZES.touchTarget + 2),
    paddingLeft: 0,
    paddingRight: 0,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.card,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  dayInRange: {backgroundColor: tones.primary.tint},
  endpoint: {backgroundColor: colors.primary},
}));
