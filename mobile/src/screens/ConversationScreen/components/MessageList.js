import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { FlatList, View } from 'react-native';
import { markRead, useMessages } from '../../../api/chat';
import { QueryBoundary } from '../../../components/layout';
import { Button, EmptyState, SkeletonList } from '../../../components/ui';
import { useChatQueue } from '../../../state/chatQueue';
import { useOnline } from '../../../state/network';
import { useUserId } from '../../../state/session';
import { useStyles } from '../ConversationScreen.styles';
import { Message } from './Message';

const keyOf = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const RUN_MS = 5 * 60_000;

/** Messages sent in one breath share the time under the last of them. */
const continues = (next, message) =>
  Boolean(next?.createdAt) &&
  next.senderId === message.senderId &&
  new Date(next.createdAt) - new Date(message.createdAt) < RUN_MS;

function useMarkRead(conversationId, newestSeq) {
  const isSeen = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    // If this fails the messages stay unread, and the next visit marks them.
    if (isSeen && online && newestSeq)
      markRead(conversationId, newestSeq).catch(() => {});
  }, [conversationId, newestSeq, isSeen, online]);
}

export function MessageList({ conversationId }) {
  const styles = useStyles();
  const userId = useUserId();
  const history = useMessages(conversationId);
  const stored = history.data?.results ?? [];
  useMarkRead(conversationId, stored[0]?.seq);

  const storedKeys = new Set(stored.map(keyOf));
  const unsent = useChatQueue(({ messages }) => messages)
    .filter((message) => message.conversationId === conversationId)
    .map((message) => ({ ...message, senderId: userId }))
    .filter((message) => !storedKeys.has(keyOf(message)));
  const messages = [...unsent.reverse(), ...stored];

  if (messages.length === 0) {
    return (
      <View style={styles.fill}>
        <QueryBoundary
          query={history}
          skeleton={<SkeletonList padded height={56} />}
        >
          {() => (
            <EmptyState
              illustration="talk"
              title="Say hello"
              message="Ask about the gear, or agree on a time and place."
            />
          )}
        </QueryBoundary>
      </View>
    );
  }
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Message
          message={item}
          isOwn={item.senderId === userId}
          isContinued={continues(messages[index - 1], item)}
        />
      )}
      ListFooterComponent={
        history.hasNextPage && (
          <Button
            variant="quiet"
            label="Earlier messages"
            needsNetwork
            onPress={() => history.fetchNextPage({ throwOnError: true })}
          />
        )
      }
      keyboardShouldPersistTaps="handled"
      aria-label="Messages"
      tabIndex={0}
      contentContainerStyle={styles.messages}
    />
  );
}
