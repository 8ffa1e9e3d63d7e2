import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {PressableScale} from '../PressableScale/PressableScale';

/** With `onPress` the card is one button, and must contain no other. */
export function Card({isHighlighted = false, onPress, style, ...viewProps}) {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <PressableScale
      pressedScale={0.985}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: {borderWidth: 1, borderColor: colors.primary},
}));
