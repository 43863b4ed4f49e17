import { View } from 'react-native';
import { styleOnce, useTheme } from '../../theme';

export function Stack({
  gap = 3,
  row,
  wrap,
  align,
  justify,
  grow,
  style,
  ...props
}) {
  const theme = useTheme();
  const key = ['stack', gap, row, wrap, align, justify, grow].join();
  const layout = styleOnce(key, () => ({
    gap: theme.space(gap),
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    ...(grow && { flex: 1 }),
  }));
  return <View style={[layout, style]} {...props} />;
}
