import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {Card} from '../Card/Card';
import {FittedText} from '../FittedText/FittedText';
import {Icon} from '../Icon/Icon';
import {ThemedText} from '../ThemedText/ThemedText';

/** A screen's main figure. Its children use the color 'onFill'. */
export function HeroCard({icon, label, value, style, children, ...cardProps}) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View style={styles.figure}>
        <View style={styles.labelRow}>
          {icon && <Icon name={icon} size={16} color="onFill" />}
          <ThemedText variant="label" color="onFill" style={styles.label}>
            {label}
          </ThemedText>
        </View>
        <FittedText variant="display" color="onFill">
          {value}
        </FittedText>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: 14,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
  figure: {gap: 2},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
}));
