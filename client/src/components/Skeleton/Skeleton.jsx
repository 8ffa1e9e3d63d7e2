import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {RowGroup} from '../RowGroup/RowGroup';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the place of content that is loading. */
export function Skeleton({width, height = 12, radius = RADIUS.badge}) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, {width, height, borderRadius: radius}, pulseStyle]}
    />
  );
}

export function SkeletonList({rowCount = 6}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <RowGroup
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '55%' : '75%'} height={14} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={56} height={14} />
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  block: {backgroundColor: tones.secondary.tint},
  row: {flexDirection: 'row', paddingVertical: 14},
  lines: {flex: 1, gap: SPACING.sm},
}));
