import { View } from 'react-native';
import { useTheme } from '../../theme';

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
  const layout = {
    gap: theme.space(gap),
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
