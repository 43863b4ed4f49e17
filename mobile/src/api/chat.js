import { useQuery } from '@tanstack/react-query';
import { Role } from '../generated/enums';
import { api } from './client';
import { usePagedQuery } from './paging';
import { queryClient } from './queryClient';

const listKey = ['conversations', 'list'];
const messagesKey = (conversationId) => ['messages', conversationId];

export function useConversations() {
  return usePagedQuery({ queryKey: listKey, path: '/conversations' });
}

/** With no signal, a conversation is still known from the saved list. */
function listed({ conversationId, storeId, orderId }) {
  return queryClient
    .getQueryData(listKey)
    ?.pages.flatMap((page) => page.results)
    .find(
      (conversation) =>
        conversation.id === conversationId ||
        (orderId && conversation.orderId === orderId) ||
        (conversation.storeId === storeId &&
          conversation.role === Role.CUSTOMER),
    );
}

/** `target` names the conversation, the store to write to, or an order. */
export function useConversation(target) {
  const { conversationId, storeId, orderId } = target;
  return useQuery({
    queryKey: ['conversations', 'one', conversationId ?? orderId ?? storeId],
    queryFn: () =>
      conversationId
        ? api.get(`/conversations/${conversationId}`)
        : api.post('/conversations', { storeId, orderId }),
    initialData: () => listed(target),
    initialDataUpdatedAt: 0,
  });
}

export function rememberConversation(conversation) {
  queryClient.setQueryData(
    ['conversations', 'one', conversation.id],
    conversation,
  );
}

/** Newest first. */
export function useMessages(conversationId) {
  return usePagedQuery({
    queryKey: messagesKey(conversationId),
    path: `/conversations/${conversationId}/messages`,
    params: { limit: 40 },
  });
}

/** Puts a message from the socket into its history. */
export async function storeMessage(message) {
  const queryKey = messagesKey(message.conversationId);
  queryClient.invalidateQueries({ queryKey: listKey });
  queryClient.setQueryData(queryKey, (history) => {
    const isKnown = history?.pages.some((page) =>
      page.results.some(({ id }) => id === message.id),
    );
    if (!history || isKnown) return undefined;
    const [newest, ...older] = history.pages;
    const results = [message, ...newest.results].sort((a, b) => b.seq - a.seq);
    return { ...history, pages: [{ ...newest, results }, ...older] };
  });
  // A load that is under way may have been answered before this message was sent.
  if (queryClient.isFetching({ queryKey }) > 0) {
    await queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.invalidateQueries({ queryKey });
  }
}

export async function markRead(conversationId, seq) {
  await api.post(`/conversations/${conversationId}/read`, { seq });
  queryClient.invalidateQueries({ queryKey: listKey });
}
