import { useState } from 'react';
import { deleteAccount, signOut } from '../../../api/auth';
import { confirm, Notice, Panel, Row, toast } from '../../../components/ui';
import { useBusyPress } from '../../../hooks/useBusyPress';
import { openTab } from '../../../navigation/navigationRef';
import { useChatQueue } from '../../../state/chatQueue';
import { useJournalQueue } from '../../../state/journalQueue';
import { useOnline } from '../../../state/network';
import { plural } from '../../../utils/text';
import { AboutSheet } from './AboutSheet';

const CONFLICT = 409;

function describeUnsent() {
  const { messages } = useChatQueue.getState();
  const { entries } = useJournalQueue.getState();
  return [
    messages.length > 0 && plural(messages.length, 'message'),
    entries.length > 0 &&
      plural(entries.length, 'journal entry', 'journal entries'),
  ]
    .filter(Boolean)
    .join(' and ');
}

async function askToSignOut() {
  const unsent = describeUnsent();
  const agreed = await confirm({
    title: 'Sign out?',
    message: unsent
      ? `Not sent yet: ${unsent}. Signing out deletes what is unsent, and your drafts. Stay signed in until you are online to keep them.`
      : 'Drafts on this device will be removed. Your orders and chats stay in your account.',
    danger: Boolean(unsent),
    confirmLabel: 'Sign out',
  });
  if (agreed) await signOut();
}

export function AccountPanel() {
  const online = useOnline();
  const [isAboutOpen, setAboutOpen] = useState(false);
  const [refusal, setRefusal] = useState(null);

  const [askToDelete, isDeleting] = useBusyPress(async () => {
    setRefusal(null);
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Your profile, store, listings, photos and trial journals are removed for good. Your reviews stay, without your name.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (!agreed) return;
    try {
      await deleteAccount();
      toast.success('Your account has been deleted.');
    } catch (error) {
      if (error.status !== CONFLICT) throw error;
      setRefusal(error.message);
    }
  });

  return (
    <>
      {refusal && (
        <Notice
          tone="bad"
          title="Your account cannot be deleted yet"
          action={{ label: 'See orders', onPress: () => openTab('Orders') }}
        >
          {refusal}
        </Notice>
      )}
      <Panel flush>
        <Row
          icon="information-circle-outline"
          title="About and credits"
          onPress={() => setAboutOpen(true)}
        />
        <Row icon="log-out-outline" title="Sign out" onPress={askToSignOut} />
        <Row
          danger
          icon="trash-outline"
          title="Delete account"
          disabled={!online || isDeleting}
          onPress={askToDelete}
        />
      </Panel>
      <AboutSheet visible={isAboutOpen} onClose={() => setAboutOpen(false)} />
    </>
  );
}
