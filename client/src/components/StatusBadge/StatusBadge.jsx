import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../constants';
import {Icon} from '../Icon/Icon';
import {ThemedText} from '../ThemedText/ThemedText';

export function StatusBadge({label, icon, tone = 'secondary', style}) {
  const {tones} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].tint}, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <ThemedText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: {flexShrink: 1},
});
