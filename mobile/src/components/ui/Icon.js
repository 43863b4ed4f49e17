import Ionicons from '@expo/vector-icons/Ionicons';
import { Path, Svg } from './svg';
import { useTheme } from '../../theme';
import { categories } from '../../utils/labels';
import { gearGlyphs } from './gearGlyphs';

export function Icon({ name, size = 20, color = 'text', style }) {
  const tint = useTheme().colors[color];
  if (!gearGlyphs[name]) {
    return (
      <Ionicons
        aria-hidden
        name={name}
        size={size}
        color={tint}
        style={[{ lineHeight: size }, style]}
      />
    );
  }
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={style}
    >
      <Path
        d={gearGlyphs[name]}
        fill="none"
        stroke={tint}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function CategoryIcon({ category, ...props }) {
  return <Icon name={categories[category].icon} {...props} />;
}
