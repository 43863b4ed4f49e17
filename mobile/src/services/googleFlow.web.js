import { ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { absoluteUrl } from '../config';

// In the sign-in popup, this hands the answer to the window that opened it.
maybeCompleteAuthSession();

/** Google exchanges a web client's code only with its secret, so the browser asks for the ID token itself. */
export const googleFlow = {
  request: (google) => ({
    clientId: google.webClientId,
    redirectUri: absoluteUrl('/app/'),
    responseType: ResponseType.IdToken,
    usePKCE: false,
  }),

  idToken: async (params) => params.id_token,
};
