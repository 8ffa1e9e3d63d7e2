import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../../constants';

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 22, color = 'secondary', style}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
