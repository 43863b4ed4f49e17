import { Pressable } from 'react-native';

const pressedLook = { opacity: 0.65 };

export function Tappable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedLook]}
      {...props}
    />
  );
}
