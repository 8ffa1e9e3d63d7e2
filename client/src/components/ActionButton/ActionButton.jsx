import {ActivityIndicator} from 'react-native';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useIsNarrow,
  useTheme,
} from '../../constants';
import {Icon} from '../Icon/Icon';
import {PressableScale} from '../PressableScale/PressableScale';
import {useGuardedPress} from '../PressableScale/useGuardedPress';
import {ThemedText} from '../ThemedText/ThemedText';

const CONTENT_COLORS = {
  primary: 'onFill',
  tinted: 'primary',
  neutral: 'text',
  danger: 'onFill',
  dangerTinted: 'error',
  dashed: 'primary',
};

/** Shows a spinner while `isBusy`, or while the promise of `onPress` is pending. */
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {handlePress, isPending} = useGuardedPress(onPress);
  const hasSpinner = isBusy || isPending;
  // In a narrow window the label needs the icon's room to stay on one line.
  const hasIcon = !useIsNarrow() && Boolean(icon);
  const color = CONTENT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={hasSpinner}
      onPress={() => {
        if (!isBusy) {
          handlePress();
        }
      }}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...pressableProps}>
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!hasSpinner && hasIcon && <Icon name={icon} size={20} color={color} />}
      <ThemedText
        variant={isCompact ? 'label' : 'section'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: {minHeight: SIZES.touchTarget},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  tinted: {backgroundColor: tones.primary.tint},
  neutral: {backgroundColor: tones.secondary.tint},
  danger: {backgroundColor: colors.error},
  dangerTinted: {backgroundColor: tones.error.tint},
  dashed: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary},
}));
