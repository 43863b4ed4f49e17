import { Input } from '../../../components/form';
import { IconButton, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { holdPhoto } from '../../../services/heldPhotos';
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

  async function sendPhoto() {
    const [photo] = await pickPhotos({ max: 1 });
    if (photo) queueMessage(conversationId, { photo: await holdPhoto(photo) });
  }

  return (
    <>
      {excess > 0 && (
        <Text variant="caption" color="bad" role="alert">
          A message can have {Limits.messageLength} characters. This one has{' '}
          {excess} too many.
        </Text>
      )}
      <Stack row gap={2}>
        <IconButton
          icon="camera-outline"
          label="Send a photo"
          onPress={sendPhoto}
        />
        <Input
          label="Message"
          placeholder="Write a message"
          value={draft}
          invalid={excess > 0}
          onChangeText={(value) => saveDraft(conversationId, value)}
          onSubmitEditing={sendText}
          enterKeyHint="send"
          submitBehavior="submit"
          blurOnSubmit={false}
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
