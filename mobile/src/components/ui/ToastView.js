import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../state/toasts';
import { makeStyles, useTheme } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { DropIn } from './motion';
import { TONE_ICONS } from './Notice';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHORT_MS = 4_000;
const LONG_MS = 8_000;

export function ToastView() {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const current = useToast((state) => state.current);

  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(
      current.title ?? current.message,
    );
    const timer = setTimeout(
      hideToast,
      current.tone === 'bad' || current.onPress ? LONG_MS : SHORT_MS,
    );
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { tone, icon, title, message, action, onPress } = current;
  const hideThen = (next) => () => {
    hideToast();
    next?.();
  };

  return (
    <View style={[styles.layer, { top: insets.top + theme.space(2) }]}>
      <DropIn role="alert" style={styles.toast}>
        <Tappable
          label={[title, message].filter(Boolean).join('. ')}
          onPress={hideThen(onPress)}
          style={styles.content}
        >
          <Icon
            name={icon ?? TONE_ICONS[tone]}
            size={22}
            style={{ color: theme.tones[tone].text }}
          />
          <Stack grow gap={0}>
            {Boolean(title) && <Text variant="strong">{title}</Text>}
            <Text
              variant={title ? 'caption' : 'label'}
              color={title ? 'quiet' : 'text'}
              numberOfLines={title ? 2 : undefined}
            >
              {message}
            </Text>
          </Stack>
        </Tappable>
        {action && (
          <Button
            variant="quiet"
            compact
            label={action.label}
            onPress={hideThen(action.onPress)}
            style={styles.action}
          />
        )}
        {onPress && (
          <IconButton
            icon="close"
            label="Dismiss"
            color="quiet"
            onPress={hideToast}
            style={styles.action}
          />
        )}
      </DropIn>
    </View>
  );
}

const useStyles = makeStyles(
  ({ colors, columnWidth, dark, radius, shadow, space }) => ({
    layer: {
      position: 'absolute',
      left: space(3),
      right: space(3),
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      ...shadow,
      width: '100%',
      maxWidth: columnWidth - space(6),
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.panel,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: dark ? colors.wash : colors.panel,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(3),
      padding: space(4),
    },
    action: { marginRight: space(2) },
  }),
);
