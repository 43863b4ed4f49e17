import { View } from 'react-native';
import { Button, PhotoStrip, Stack, Text } from '../../../components/ui';
import { heldUri } from '../../../services/heldPhotos';
import { dropMessage, retryMessage } from '../../../state/chatQueue';
import { formatInstant } from '../../../utils/instants';
import { useStyles } from '../ConversationScreen.styles';

const PHOTO_SIZE = 200;

function Status({ message: { clientId, createdAt, refusal } }) {
  if (!refusal) {
    return (
      <Text variant="caption" color={createdAt ? 'quiet' : 'waiting'}>
        {createdAt ? formatInstant(createdAt) : 'Pending'}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" color="bad" align="right">
        Not sent. {refusal}
      </Text>
      <Stack row gap={1}>
        <Button
          compact
          variant="quiet"
          label="Remove"
          onPress={() => dropMessage(clientId)}
        />
        <Button
          compact
          variant="secondary"
          label="Try again"
          onPress={() => retryMessage(clientId)}
        />
      </Stack>
    </>
  );
}

/** A stored message, or a queued one, which has no time yet. */
export function Message({ message, isOwn, isContinued }) {
  const styles = useStyles();
  const photo = message.photo ? heldUri(message.photo) : message.photoUrl;
  return (
    <View
      style={[
        styles.message,
        isOwn && styles.ownMessage,
        isContinued && styles.continued,
      ]}
    >
      {Boolean(photo) && (
        <PhotoStrip urls={[photo]} isPrivate size={PHOTO_SIZE} />
      )}
      {Boolean(message.text) && (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text selectable color={isOwn ? 'onFill' : 'text'}>
            {message.text}
          </Text>
        </View>
      )}
      {!isContinued && <Status message={message} />}
    </View>
  );
}
