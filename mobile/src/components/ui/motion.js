import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  FadeInUp,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const DISMISS_DISTANCE = 90;
const fill = { flex: 1 };

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Pulse({ style }) {
  return <Animated.View style={[style, pulse]} />;
}

export function DropIn(props) {
  return <Animated.View entering={FadeInUp.duration(200)} {...props} />;
}

/** A modal is its own window on Android, so it needs its own gesture root. */
export function GestureRoot({ children }) {
  return (
    <GestureHandlerRootView style={fill}>{children}</GestureHandlerRootView>
  );
}

/** Slides up from the bottom edge; pulling `handle` down dismisses it. */
export function SlideUp({ handle, onDismiss, style, children }) {
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() }],
  }));
  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      pulled.set(withSpring(0));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });

  return (
    <Animated.View entering={SlideInDown.duration(240)} style={[style, follow]}>
      <GestureDetector gesture={pull}>{handle}</GestureDetector>
      {children}
    </Animated.View>
  );
}
