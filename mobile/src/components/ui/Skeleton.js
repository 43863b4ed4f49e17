import { useTheme } from '../../theme';
import { Pulse } from './motion';
import { Stack } from './Stack';

export function Skeleton({ height = 16, width = '100%', radius, style }) {
  const theme = useTheme();
  const borderRadius = radius ?? Math.min(theme.radius.panel, height / 2);
  return (
    <Pulse
      style={[
        { height, width, borderRadius, backgroundColor: theme.colors.outline },
        style,
      ]}
    />
  );
}

/** `padded` is for a screen that leaves the gutter to its content. */
export function SkeletonList({ count = 4, height = 96, padded, style }) {
  const { gutter, space } = useTheme();
  const padding = { paddingHorizontal: gutter, paddingTop: space(2) };
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[padded && padding, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
