import {RefreshControl} from 'react-native';
import {useTheme} from '../../constants';
import {useGuardedPress} from '../PressableScale/useGuardedPress';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const {handlePress, isPending} = useGuardedPress(async () => onRefresh());
  return onRefresh ? (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
