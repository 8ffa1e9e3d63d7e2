import {View} from 'react-native';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../constants';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText
                variant="label"
                color={isSelected ? 'text' : 'secondary'}
                align="center">
                {option.label}
              </ThemedText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones, shadows}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: tones.secondary.tint,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  selected: {backgroundColor: colors.raisedSurface, boxShadow: shadows.card},
}));
