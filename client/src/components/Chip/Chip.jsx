import {View} from 'react-native';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../constants';
import {Icon} from '../Icon/Icon';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

export function Chip({label, icon, isSelected = false, ...pressableProps}) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <PressableScale style={styles.target} {...pressableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <ThemedText variant="label" color={color} numberOfLines={1}>
          {label}
        </ThemedText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {justifyContent: 'center', minHeight: SIZES.touchTarget},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 260,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
