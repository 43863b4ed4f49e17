import { useEffect } from 'react';
import { rememberConversation, useConversation } from '../../api/chat';
import { BottomBar, QueryBoundary, Screen } from '../../components/layout';
import { IconButton, Notice, SkeletonList } from '../../components/ui';
import { Role } from '../../generated/enums';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { OrderBanner } from './components/OrderBanner';

export default function ConversationScreen({
  route: { params = {} },
  navigation,
}) {
  const query = useConversation(params);
  const conversation = query.data;

  // Once the route has its id, its messages raise no banner and its link is lasting.
  useEffect(() => {
    if (!conversation || params.conversationId || query.isFetching) return;
    rememberConversation(conversation);
    navigation.setParams({ conversationId: conversation.id });
  }, [conversation, params.conversationId, query.isFetching, navigation]);

  const toStore = conversation?.role === Role.CUSTOMER &&
    !conversation.closed && (
      <IconButton
        icon="storefront-outline"
        label="Open the store"
        onPress={() =>
          navigation.navigate('Store', { storeId: conversation.storeId })
        }
      />
    );

  return (
    <Screen
      title={conversation?.title ?? 'Chat'}
      actions={toStore}
      scroll={false}
      padded={false}
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList padded height={56} />}
      >
        {({ id, orderId, closed }) => (
          <>
            {Boolean(orderId) && <OrderBanner orderId={orderId} />}
            <MessageList conversationId={id} />
            <BottomBar>
              {closed ? (
                <Notice tone="neutral">
                  The other side has deleted their account.
                </Notice>
              ) : (
                <Composer conversationId={id} />
              )}
            </BottomBar>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
