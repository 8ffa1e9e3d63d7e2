import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {Chip} from '../Chip/Chip';

/** A single choice. It scrolls to the screen's edges, or wraps if `isWrapping`. */
export function ChipGroup({label, options, value, onChange, isWrapping}) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isWrapping ? styles.wrapping : styles.padded]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isWrapping ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  row: {flexDirection: 'row', columnGap: SPACING.sm},
  wrapping: {flexWrap: 'wrap'},
  padded: {paddingHorizontal: SPACING.lg},
});
