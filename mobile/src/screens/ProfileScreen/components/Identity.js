import { Avatar, Stack, Text } from '../../../components/ui';
import { formatMonth } from '../../../utils/instants';
import { useStyles } from '../ProfileScreen.styles';

export function Identity({ me }) {
  const styles = useStyles();
  return (
    <Stack gap={0.5} align="center">
      <Avatar url={me.photoUrl} name={me.displayName} size={110} />
      <Text variant="section" align="center" style={styles.name}>
        {me.displayName}
      </Text>
      <Text variant="caption" color="quiet" align="center">
        {me.city} · Member since {formatMonth(me.createdAt)}
      </Text>
    </Stack>
  );
}
