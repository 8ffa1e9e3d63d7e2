import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../constants';
import {MISSING_VALUE} from '../../utils';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * Shows `children` in place of `value`, and a dash when both are absent.
 * `isMultiline` puts a paragraph under the label.
 */
export function KeyValueRow({
  label,
  value,
  valueColor,
  isMultiline = false,
  children,
}) {
  if (isMultiline && value) {
    return (
      <View style={styles.paragraph}>
        <ThemedText color="secondary">{label}</ThemedText>
        <ThemedText selectable>{value}</ThemedText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <ThemedText color="secondary" style={styles.label}>
        {label}
      </ThemedText>
      {children ?? (
        <ThemedText
          variant="label"
          color={valueColor}
          align="right"
          style={styles.value}>
          {value ?? MISSING_VALUE}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
  },
  paragraph: {gap: 2, paddingVertical: SPACING.md},
  label: {maxWidth: '60%'},
  value: {flex: 1},
});
