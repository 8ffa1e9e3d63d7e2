import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../constants';
import {Icon} from '../Icon/Icon';
import {TONE_ICONS} from '../Icon/toneIcons';
import {LinkButton} from '../LinkButton/LinkButton';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

/** Takes either `onPress` for the whole banner or an `action`: `{label, onPress}`. */
export function Banner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onPress,
  style,
}) {
  const {tones} = useTheme();
  const Container = onPress ? PressableScale : View;
  const containerProps = onPress
    ? {onPress, pressedScale: 0.985}
    : {role: tone === 'error' ? 'alert' : undefined};
  return (
    <Container
      style={[styles.banner, {backgroundColor: tones[tone].tint}, style]}
      {...containerProps}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <ThemedText variant="label" color={tone}>
            {title}
          </ThemedText>
        ) : null}
        {message ? <ThemedText color={tone}>{message}</ThemedText> : null}
        {action && (
          <LinkButton
            isUnderlined
            color={tone}
            style={styles.link}
            {...action}
          />
        )}
      </View>
      {onPress && (
        <Icon name="chevron-right" color={tone} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1},
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -10,
  },
  chevron: {alignSelf: 'center'},
});
