import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useGuardedPress} from './useGuardedPress';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = {stiffness: 700, damping: 40, mass: 1};
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

/** The base of every control: spring feedback and a double-tap guard. */
export function PressableScale({
  onPress,
  pressedScale = 0.97,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}) {
  const {handlePress} = useGuardedPress(onPress);
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled
      ? DISABLED_OPACITY
      : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{scale: 1 - pressProgress.get() * (1 - pressedScale)}],
  }));

  return (
    <SpringPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
