import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useDevice } from '../../providers/environment';

const AnimatedRipple = Animated.createAnimatedComponent(TouchableRipple);
const PRESSED_SCALE = 0.97;
const SPRING = { duration: 200, dampingRatio: 0.7 };

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paper's ripple with a spring and a haptic tap. Both are off when the system requests reduced motion. */
export function Touchable({ onPress, role = 'button', style, children, ...props }: TouchableProps) {
  const { haptics } = useDevice();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number) {
    if (!isMotionReduced) scale.set(withSpring(targetScale, SPRING));
  }

  function handlePress() {
    if (!isMotionReduced) haptics.playTap();
    onPress();
  }

  return (
    <AnimatedRipple
      {...props}
      borderless
      role={role}
      onPress={handlePress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
    >
      <>{children}</>
    </AnimatedRipple>
  );
}
