import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, scaleText, styleOnce, useTheme } from '../../theme';

/** As on phones, type that is already big grows less, so that its words still fit a line. */
const HEADING_SCALES = { title: 1.4, detail: 1.4, section: 1.6, header: 1.7 };

/** `plain` is for large type that is no heading, such as a price. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  plain,
  maxFontSizeMultiplier = HEADING_SCALES[variant] ?? MAX_TEXT_SCALE,
  style,
  ...props
}) {
  const { type, colors } = useTheme();
  const look = styleOnce(`text ${variant} ${colors[color]} ${align}`, () => ({
    ...type[variant],
    color: colors[color],
    textAlign: align,
  }));
  return (
    <NativeText
      role={variant in HEADING_SCALES && !plain ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaleText([look, style], maxFontSizeMultiplier)}
      {...props}
    />
  );
}
