import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '../../../components';
import {SPACING, useIsNarrow} from '../../../constants';
import {formatDate} from '../../../utils';

function getDayPart(hour) {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** The date and `badge` share a line, which leaves the greeting the full width. */
export function GreetingHeader({now, userName, badge}) {
  const {t} = useTranslation();
  const greeting = t(`today.greetings.${getDayPart(now.getHours())}`);
  const isNarrow = useIsNarrow();
  const firstName = userName?.split(' ')[0];
  return (
    <View style={styles.header}>
      <View style={styles.topLine}>
        <ThemedText variant="caption" color="secondary">
          {formatDate(now, isNarrow ? 'day' : 'weekday')}
        </ThemedText>
        {badge}
      </View>
      <ThemedText role="heading" variant="title" numberOfLines={1}>
        {firstName ? `${greeting}, ${firstName}` : greeting}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 24,
  },
});
