import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Stack, Text } from '../ui';

/** Each entry is `{label, swatch}` with the swatch's style, or `{label, struck: true}`. */
export function Legend({ entries, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.legend, style]}>
      {entries.map(({ label, swatch, struck }) => (
        <Stack key={label} row gap={1.5}>
          {struck ? (
            <Text
              aria-hidden
              variant="caption"
              color="bad"
              style={styles.struck}
            >
              12
            </Text>
          ) : (
            <View style={[styles.swatch, swatch]} />
          )}
          <Text variant="caption" color="quiet">
            {label}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space(1),
    columnGap: space(4),
  },
  swatch: { width: 18, height: 12, borderRadius: 6 },
  struck: { textDecorationLine: 'line-through' },
}));
