import {createThemedStyles, RADIUS, SIZES} from '../../constants';
import {Icon} from '../Icon/Icon';
import {PressableScale} from '../PressableScale/PressableScale';

/** `variant` is 'plain', 'tinted', 'filled' or 'outlined'. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'filled' ? 'onFill' : 'primary',
  size = 24,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      pressedScale={0.9}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}>
      <Icon name={icon} size={size} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.control,
  },
  tinted: {minWidth: 48, minHeight: 48, backgroundColor: tones.primary.tint},
  filled: {minWidth: 48, minHeight: 48, backgroundColor: colors.primary},
  outlined: {borderWidth: 1, borderColor: colors.primary},
}));
