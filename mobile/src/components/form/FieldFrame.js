import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon, Stack, Text } from '../ui';

export function FieldFrame({
  label,
  aside,
  hint,
  error,
  anchorRef,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View ref={anchorRef} collapsable={false} style={[styles.frame, style]}>
      {Boolean(label) && (
        <Stack row>
          <Text variant="label" style={styles.fill}>
            {label}
          </Text>
          {Boolean(aside) && (
            <Text variant="caption" color="quiet">
              {aside}
            </Text>
          )}
        </Stack>
      )}
      {children}
      {Boolean(error) && (
        <Stack row gap={1.5} align="flex-start" role="alert">
          <Icon name="alert-circle" size={16} color="bad" />
          <Text variant="caption" color="bad" style={styles.fill}>
            {error}
          </Text>
        </Stack>
      )}
      {Boolean(hint && !error) && (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { gap: space(2) },
  fill: { flex: 1 },
}));
