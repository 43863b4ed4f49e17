import { useConversations } from '../../api/chat';
import { ChatSync } from '../../services/ChatSync';

const useUnreadCount = () => useConversations().data?.firstPage.unreadCount;

export const screens = [
  {
    name: 'Conversation',
    path: 'chat',
    load: () => import('../../screens/ConversationScreen'),
  },
  {
    name: 'RateOrder',
    path: 'orders/:orderId/rate',
    modal: true,
    load: () => import('../../screens/RateOrderScreen'),
  },
];

export const tabs = [
  {
    name: 'Chats',
    path: 'chats',
    label: 'Chats',
    icon: 'chatbubbles',
    load: () => import('../../screens/ChatsScreen'),
    useBadge: useUnreadCount,
  },
];

export const background = [ChatSync];
