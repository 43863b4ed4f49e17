import { useConversations } from '../../api/chat';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState, SkeletonList } from '../../components/ui';
import { Role } from '../../generated/enums';
import { openTab } from '../../navigation/navigationRef';
import { useRole } from '../../state/role';
import { ConversationCard } from './components/ConversationCard';

const WHEN_EMPTY = {
  [Role.CUSTOMER]: {
    message: 'Ask a provider anything before, during or after a rental.',
    action: { label: 'Search for gear', onPress: () => openTab('Home') },
  },
  [Role.PROVIDER]: {
    message: 'Questions from families about your gear arrive here.',
    action: { label: 'See my listings', onPress: () => openTab('Listings') },
  },
};

const renderConversation = ({ item }) => (
  <ConversationCard conversation={item} />
);

export default function ChatsScreen() {
  const role = useRole();
  return (
    <Screen large title="Chats" scroll={false} padded={false}>
      <PagedList
        query={useConversations()}
        renderItem={renderConversation}
        skeleton={<SkeletonList height={80} />}
        empty={
          <EmptyState
            illustration="talk"
            title="No chats yet"
            {...WHEN_EMPTY[role]}
          />
        }
      />
    </Screen>
  );
}
