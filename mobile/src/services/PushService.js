import { Platform } from 'react-native';
import { savePushToken } from '../api/me';
import { socket } from '../api/socket';
import { isOpenChat, openLink } from '../navigation/navigationRef';
import { createAccountStore } from '../state/accountStore';
import { showToast } from '../state/toasts';
import { newId } from '../utils/ids';
import { haptics } from './haptics';

const device = createAccountStore('push', () => ({ token: null }));

/** Push without a vendor: the server keeps a token for this device and the socket brings the messages. */
export const PushService = {
  register() {
    const token = device.getState().token ?? newId();
    device.setState({ token });
    return savePushToken({ token, platform: Platform.OS });
  },

  onMessage: (listener) => socket.on('notification', listener),

  show({ title, body, link }) {
    if (link && isOpenChat(link)) return;
    haptics.tap();
    showToast({
      tone: 'info',
      icon: 'notifications',
      title,
      message: body,
      onPress: () => link && openLink(link),
    });
  },
};
