import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {TYPOGRAPHY} from '../../constants';
import {ThemedText} from '../ThemedText/ThemedText';

/** The advance of a bold Inter digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

/** A figure on one line. It shrinks to its container instead of being cut. */
export function FittedText({variant = 'title', style, children, ...textProps}) {
  const [width, setWidth] = useState(Infinity);
  const {fontScale} = useWindowDimensions();
  const fontSize = Math.min(
    TYPOGRAPHY[variant].fontSize,
    width / (String(children).length * DIGIT_WIDTH_RATIO * fontScale),
  );
  return (
    <View
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <ThemedText
        variant={variant}
        numberOfLines={1}
        style={{fontSize}}
        {...textProps}>
        {children}
      </ThemedText>
    </View>
  );
}
