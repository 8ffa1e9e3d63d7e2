import {View} from 'react-native';
import {createThemedStyles} from '../../constants';
import {Icon} from '../Icon/Icon';

export function AppLogo() {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Icon name="map-marker-path" size={48} color="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  logo: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: 24,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
}));
