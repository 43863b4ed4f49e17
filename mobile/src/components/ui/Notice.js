import { View } from 'react-native';
import { makeStyles, useLargeText, useTheme } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  waiting: 'time',
  bad: 'alert-circle',
};

export function Notice({
  tone = 'info',
  title,
  icon,
  action,
  style,
  children,
}) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { text, wash } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash }, style]}
    >
      {!isLarge && (
        <Icon name={icon ?? TONE_ICONS[tone]} style={{ color: text }} />
      )}
      <Stack grow gap={1}>
        {Boolean(title) && (
          <Text variant="label" style={{ color: text }}>
            {title}
          </Text>
        )}
        {Boolean(children) && <Text style={styles.message}>{children}</Text>}
        {action && (
          <Button
            variant="secondary"
            compact
            style={styles.action}
            {...action}
          />
        )}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderRadius: radius.button,
  },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space(1),
    backgroundColor: colors.panel,
  },
}));
