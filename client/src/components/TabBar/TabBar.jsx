import {Platform, View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../constants';
import {Icon} from '../Icon/Icon';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A bottom-tabs `tabBar`. It reads the options `title`, `icon` and `activeIcon`. */
export function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {title, icon, activeIcon} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <PressableScale
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            pressedScale={0.92}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? activeIcon : icon} color={color} />
            </View>
            <ThemedText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}>
              {title}
            </ThemedText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: tones.primary.tint},
  label: {fontSize: 11, letterSpacing: -0.2},
}));
