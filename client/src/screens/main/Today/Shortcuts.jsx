import {StyleSheet} from 'react-native';
import {Card, IconTile, PressableScale, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';

/** `shortcuts` are `{label, icon, tone, onPress}`. */
export function Shortcuts({shortcuts}) {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({label, icon, tone, onPress}) => (
        <PressableScale
          key={label}
          aria-label={label}
          onPress={onPress}
          style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} />
          <ThemedText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={1.2}>
            {label}
          </ThemedText>
        </PressableScale>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.xs},
  shortcut: {flex: 1, alignItems: 'center', gap: 6},
});
