import { StyleSheet, View } from 'react-native';

// CSS animations keep the animation and gesture libraries out of the web's first script.
const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { to: { opacity: 0.45 } },
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  dropIn: {
    animationKeyframes: { from: { transform: 'translateY(-24px)' } },
    animationDuration: '160ms',
  },
  slideUp: {
    animationKeyframes: { from: { transform: 'translateY(48px)' } },
    animationDuration: '160ms',
  },
});

export function Pulse({ style }) {
  return <View style={[style, styles.pulse]} />;
}

export function DropIn({ style, ...props }) {
  return <View style={[style, styles.dropIn]} {...props} />;
}

export function GestureRoot({ children }) {
  return children;
}

export function SlideUp({ handle, style, children }) {
  return (
    <View style={[style, styles.slideUp]}>
      {handle}
      {children}
    </View>
  );
}
