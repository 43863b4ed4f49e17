import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Badge, Panel, Stack, Text } from '../../../components/ui';
import { useNow } from '../../../state/serverClock';
import { useUserId } from '../../../state/session';
import { useLargeText } from '../../../theme';
import { timeAgo } from '../../../utils/instants';

function previewOf(message, userId) {
  if (!message) return 'No messages';
  return `${message.senderId === userId ? 'You: ' : ''}${message.text ?? 'Photo'}`;
}

export function ConversationCard({ conversation }) {
  const { id, title, photoUrl, lastMessage, lastMessageAt, unreadCount } =
    conversation;
  const navigation = useNavigation();
  const preview = previewOf(lastMessage, useUserId());
  const when = timeAgo(lastMessageAt, useNow());
  const isLarge = useLargeText();
  const unread = unreadCount > 0 && `${unreadCount} unread`;

  return (
    <Panel
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: id })
      }
    >
      <Stack row>
        {!isLarge && <Avatar url={photoUrl} name={title} size={48} />}
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text color={unread ? 'text' : 'quiet'} numberOfLines={1}>
            {preview}
          </Text>
        </Stack>
        <Stack gap={1} align="flex-end">
          <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
            {when}
          </Text>
          {unread && (
            <View role="img" aria-label={unread}>
              <Badge count={unreadCount} />
            </View>
          )}
        </Stack>
      </Stack>
    </Panel>
  );
}
