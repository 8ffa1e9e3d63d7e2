import {Text} from 'react-native';
import {TYPOGRAPHY, useTheme} from '../../constants';

/** `variant` is a key of TYPOGRAPHY, and `color` of the theme's colors. */
export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
