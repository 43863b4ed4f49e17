import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, scaleText, useTheme } from '../../theme';

const HEADINGS = ['title', 'detail', 'section', 'header'];

/** `plain` is for large type that is no heading, such as a price. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  plain,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <NativeText
      role={HEADINGS.includes(variant) && !plain ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaleText(
        [
          theme.type[variant],
          { color: theme.colors[color], textAlign: align },
          style,
        ],
        maxFontSizeMultiplier,
      )}
      {...props}
    />
  );
}
