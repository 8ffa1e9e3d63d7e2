import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../../constants';
import {Icon} from '../Icon/Icon';
import {ThemedText} from '../ThemedText/ThemedText';

/** A tinted square or circle with an `icon` or a short `text`. */
export function IconTile({
  icon,
  text,
  tone = 'primary',
  size = 44,
  isRound = false,
  isFilled = false,
  ...viewProps
}) {
  const {tones} = useTheme();
  const color = isFilled ? 'onFill' : tone;
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.round : size * 0.27,
    backgroundColor: isFilled ? tones[tone].color : tones[tone].tint,
  };
  return (
    <View style={[styles.tile, shape]} {...viewProps}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
      ) : (
        <ThemedText
          variant={size >= 60 ? 'title' : 'rowTitle'}
          color={color}
          allowFontScaling={false}>
          {text}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
