import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../constants';
import {Icon} from '../Icon/Icon';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

export function LinkButton({
  label,
  icon,
  color = 'primary',
  isUnderlined = false,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, style]}
      {...pressableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <ThemedText
        variant="label"
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  label: {flexShrink: 1},
  underlined: {textDecorationLine: 'underline'},
});
