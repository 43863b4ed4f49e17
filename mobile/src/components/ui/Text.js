import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme';

const HEADINGS = ['title', 'detail', 'section', 'header'];

/** `plain` is for large type that is no heading, such as a price. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  plain,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <NativeText
      role={HEADINGS.includes(variant) && !plain ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        theme.type[variant],
        { color: theme.colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
