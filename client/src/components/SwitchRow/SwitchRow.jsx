import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../constants';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

const THUMB_TRAVEL = 18;
const THUMB_DURATION_MS = 150;

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isSwitchLeading = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: THUMB_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      pressedScale={1}
      onPress={() => onChange(!value)}
      style={[styles.row, isSwitchLeading && styles.leadingRow, style]}
      {...pressableProps}>
      <View style={styles.texts}>
        <ThemedText variant={isSwitchLeading ? 'body' : 'rowTitle'}>
          {label}
        </ThemedText>
        {description ? (
          <ThemedText variant="caption" color="secondary">
            {description}
          </ThemedText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
  },
  leadingRow: {flexDirection: 'row-reverse', paddingVertical: 0},
  texts: {flexGrow: 1, flexShrink: 1},
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onFill,
  },
}));
