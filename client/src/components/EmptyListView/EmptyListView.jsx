import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../constants';
import {ActionButton} from '../ActionButton/ActionButton';
import {IconTile} from '../IconTile/IconTile';
import {LinkButton} from '../LinkButton/LinkButton';
import {ThemedText} from '../ThemedText/ThemedText';

const HALO_ALPHA_HEX = '66';
/** In a shorter window the halo would push the action out of view. */
const HALO_MIN_WINDOW_HEIGHT = 700;

/**
 * Fills the free space with a prompt. `action` and `secondaryAction` are button
 * props: `{label, icon, onPress}`. `isCompact` fits a section of a screen.
 */
export function EmptyListView({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}) {
  const {tones} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const hasHalo = !isCompact && height / fontScale >= HALO_MIN_WINDOW_HEIGHT;
  const tileSize = hasHalo ? 92 : 64;
  const haloColor = tones[tone].tint + HALO_ALPHA_HEX;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={hasHalo && [styles.halo, {backgroundColor: haloColor}]}>
        <IconTile
          icon={icon}
          tone={tone}
          size={isCompact ? 52 : tileSize}
          isRound
        />
      </View>
      <ThemedText
        role="heading"
        variant={isCompact ? 'section' : 'title'}
        align="center">
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="secondary" align="center" style={styles.message}>
          {message}
        </ThemedText>
      ) : null}
      {children}
      {action && (
        <ActionButton isCompact={isCompact} style={styles.action} {...action} />
      )}
      {secondaryAction && <LinkButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  compactContainer: {flexGrow: 0, paddingVertical: SPACING.md},
  halo: {marginBottom: SPACING.sm, padding: 22, borderRadius: RADIUS.round},
  message: {maxWidth: 320},
  action: {width: '100%', maxWidth: 260, marginTop: SPACING.md},
});
