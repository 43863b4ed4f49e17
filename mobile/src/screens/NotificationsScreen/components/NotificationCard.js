import { View } from 'react-native';
import { Icon, Panel, Stack, Text } from '../../../components/ui';
import { LinkType } from '../../../generated/enums';
import { openLink } from '../../../navigation/navigationRef';
import { timeAgo } from '../../../utils/instants';
import { useStyles } from '../NotificationsScreen.styles';

const ICONS = {
  [LinkType.ORDER]: 'receipt-outline',
  [LinkType.CONVERSATION]: 'chatbubble-outline',
  [LinkType.TRIAL]: 'git-compare-outline',
};

export function NotificationCard({
  notification: { title, body, link, readAt, createdAt },
  now,
}) {
  const styles = useStyles();
  const when = timeAgo(createdAt, now);
  const isNew = !readAt;
  return (
    <Panel
      onPress={link && (() => openLink(link))}
      label={`${isNew ? 'New: ' : ''}${title}. ${body} ${when}`}
      style={isNew && styles.unread}
    >
      <Stack row align="flex-start">
        <View style={[styles.icon, isNew && styles.unreadIcon]}>
          <Icon
            name={ICONS[link?.type] ?? 'notifications-outline'}
            color={isNew ? 'onFill' : 'accent'}
          />
        </View>
        <Stack grow gap={0.5}>
          <Text variant="strong">{title}</Text>
          <Text color="quiet">{body}</Text>
          <Text variant="caption" color={isNew ? 'accent' : 'quiet'}>
            {when}
          </Text>
        </Stack>
      </Stack>
    </Panel>
  );
}
