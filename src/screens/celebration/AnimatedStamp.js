import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import StoreStamp from '../../components/StoreStamp';
import { layout } from '../../styles/layout';

const START_DELAY_MS = 150;
const SPRING_CONFIG = { mass: 1, damping: 18, stiffness: 240 };

/** Reanimated skips the animation when the phone reduces motion. */
export default function AnimatedStamp(stampProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withSpring(1, SPRING_CONFIG)));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [1.8, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-24, 0])}deg` },
    ],
  }));

  return (
    <Animated.View style={[layout.centered, animatedStyle]}>
      <StoreStamp {...stampProps} />
    </Animated.View>
  );
}
