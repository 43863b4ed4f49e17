import { uploadPhoto } from '../api/media';
import { socket } from '../api/socket';
import { heldUri } from '../services/heldPhotos';
import { newId } from '../utils/ids';
import { createAccountStore } from './accountStore';

/** Messages that the server has not acknowledged, oldest first, and half-written ones. */
export const useChatQueue = createAccountStore('chat-queue', () => ({
  messages: [],
  drafts: {},
}));

const queued = () => useChatQueue.getState().messages;

function change(clientId, changes) {
  useChatQueue.setState({
    messages: queued().map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  });
}

export function saveDraft(conversationId, text) {
  const { [conversationId]: _, ...others } = useChatQueue.getState().drafts;
  useChatQueue.setState({
    drafts: text ? { ...others, [conversationId]: text } : others,
  });
}

/** `content` is `{text}`, or `{photo}` from `pickPhotos`. */
export function queueMessage(conversationId, content) {
  useChatQueue.setState({
    messages: [...queued(), { conversationId, clientId: newId(), ...content }],
  });
}

export function dropMessage(clientId) {
  useChatQueue.setState({
    messages: queued().filter((message) => message.clientId !== clientId),
  });
}

/** Its photo goes up again, as the server removes uploads that stay unused for long. */
export const retryMessage = (clientId) =>
  change(clientId, { refusal: null, photoUrl: undefined });

/** Only a fault of the message itself stops it; anything else is tried again. */
export function noteFailure(clientId, { status, detail }) {
  const isFinal = status >= 400 && status < 500 && ![401, 429].includes(status);
  if (isFinal) change(clientId, { refusal: detail });
}

/** One message is out at a time, which keeps them in order. */
export const nextMessage = ({ messages }) =>
  messages.find((message) => !message.refusal);

const uploading = new Set();

/** Safe to repeat: the server drops a `clientId` that it has seen. */
export async function transmit({
  conversationId,
  clientId,
  text,
  photo,
  photoUrl,
}) {
  if (!photo || photoUrl) {
    socket.send('message', { conversationId, clientId, text, photoUrl });
    return;
  }
  if (uploading.has(clientId)) return;
  uploading.add(clientId);
  try {
    change(clientId, {
      photoUrl: await uploadPhoto(heldUri(photo), { isPrivate: true }),
    });
  } catch (error) {
    noteFailure(clientId, { status: error.status, detail: error.message });
  } finally {
    uploading.delete(clientId);
  }
}
