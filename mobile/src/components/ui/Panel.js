import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from './Button';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

function divided(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Panel({
  title,
  flush,
  onPress,
  label,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Box = onPress ? Tappable : View;
  return (
    <Box
      style={[styles.panel, !flush && styles.padded, style]}
      {...(onPress && { onPress, label })}
      {...props}
    >
      {title && (
        <Text variant="header" style={flush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {flush ? divided(children) : children}
    </Box>
  );
}

export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <Stack style={styles.section}>
      <Stack row justify="space-between">
        <Text variant="section" style={styles.sectionTitle}>
          {title}
        </Text>
        {action && <Button variant="quiet" compact {...action} />}
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  divider: { height: 1, backgroundColor: colors.outline },
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  padded: { padding: space(4), gap: space(3) },
  flushTitle: { padding: space(4), paddingBottom: space(1) },
  section: { marginTop: space(2) },
  sectionTitle: { flexShrink: 1 },
}));
