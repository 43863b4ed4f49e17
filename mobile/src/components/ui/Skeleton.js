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

export function SkeletonList({ count = 4, height = 96, style }) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
