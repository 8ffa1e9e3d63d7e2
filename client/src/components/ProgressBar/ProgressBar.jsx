import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../constants';
import {ThemedText} from '../ThemedText/ThemedText';

/**
 * `percent` is 0 to 100, or null. With `valueText`, it and `label` show above
 * the bar. Use the tone 'onFill' inside a HeroCard.
 */
export function ProgressBar({
  percent,
  label,
  valueText,
  tone = 'primary',
  style,
}) {
  const {colors, tones} = useTheme();
  const isOnFill = tone === 'onFill';
  const textColor = isOnFill ? 'onFill' : 'secondary';
  const trackColor = isOnFill ? colors.onFillTrack : tones.secondary.tint;
  const clampedPercent = Math.min(100, Math.max(0, Number(percent)));

  return (
    <View style={[styles.container, style]}>
      {valueText ? (
        <View style={styles.labels}>
          <ThemedText variant="caption" color={textColor} style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText variant="captionStrong" color={textColor}>
            {valueText}
          </ThemedText>
        </View>
      ) : null}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(clampedPercent)}
        style={[styles.bar, {backgroundColor: trackColor}]}>
        <View
          style={[
            styles.bar,
            {width: `${clampedPercent}%`, backgroundColor: colors[tone]},
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  labels: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  label: {flex: 1},
  bar: {height: 6, borderRadius: RADIUS.round},
});
