import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      {illustration ? (
        <Illustration name={illustration} style={styles.illustration} />
      ) : (
        <View style={styles.circle}>
          <Icon name={icon} size={44} color="accent" />
        </View>
      )}
      <Text variant="section" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="quiet" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const isGone = error?.status === 404 || error?.status === 403;
  return (
    <EmptyState
      icon={isGone ? 'search-outline' : 'alert-circle-outline'}
      title={isGone ? 'This is not available' : 'That did not load'}
      message={error?.message}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

export function OfflineState() {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not saved on this device"
      message="This will load as soon as you are back online."
    />
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    paddingVertical: space(10),
    paddingHorizontal: space(3),
  },
  illustration: { marginBottom: space(3) },
  circle: {
    width: 100,
    height: 100,
    borderRadius: 50,
    marginBottom: space(3),
    backgroundColor: colors.wash,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 300 },
  action: { minWidth: 168, maxWidth: '100%', marginTop: space(4) },
}));
