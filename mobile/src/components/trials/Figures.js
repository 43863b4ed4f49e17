import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '../ui';

/** Up to three figures in a row. False entries are left out. */
export function Figures({ figures }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.filter(Boolean).map(({ label, value, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
          <Text variant="strong" color={color} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space(2),
    padding: space(3),
    borderRadius: radius.button,
    backgroundColor: colors.wash,
  },
  figure: { flexGrow: 1, justifyContent: 'space-between' },
  value: { fontVariant: ['tabular-nums'] },
}));
