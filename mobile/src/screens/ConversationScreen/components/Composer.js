import { Input } from '../../../components/form';
import { IconButton, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { pickPhotos } from '../../../services/photos';
import {
  queueMessage,
  saveDraft,
  useChatQueue,
} from '../../../state/chatQueue';
import { useStyles } from '../ConversationScreen.styles';

export function Composer({ conversationId }) {
  const styles = useStyles();
  const draft = useChatQueue(({ drafts }) => drafts[conversationId] ?? '');
  const text = draft.trim();
  const excess = [...text].length - Limits.messageLength;

  function sendText() {
    if (!text || excess > 0) return;
    queueMessage(conversationId, { text });
    saveDraft(conversationId, '');
  }

  // Only a browser reports Shift, so on phones the return key starts a new line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    sendText();
  }

  async function sendPhoto() {
    const [photo] = await pickPhotos({ max: 1 });
    if (photo) queueMessage(conversationId, { photo });
  }

  return (
    <>
      {excess > 0 && (
        <Text variant="caption" color="bad" role="alert">
          A message can have {Limits.messageLength} characters. This one has{' '}
          {excess} too many.
        </Text>
      )}
      <Stack row gap={2} align="flex-end">
        <IconButton
          icon="camera-outline"
          label="Send a photo"
          onPress={sendPhoto}
        />
        <Input
          label="Message"
          placeholder="Message"
          value={draft}
          invalid={excess > 0}
          onChangeText={(value) => saveDraft(conversationId, value)}
          onKeyPress={sendOnEnter}
          multiline
          compact
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          disabled={!text}
          onPress={sendText}
        />
      </Stack>
    </>
  );
}
