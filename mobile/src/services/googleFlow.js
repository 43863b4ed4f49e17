import { exchangeCodeAsync, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Phones get a code, bound to this app by PKCE, and exchange it for the ID token. */
export const googleFlow = {
  request(google) {
    const { ios, android } = Constants.expoConfig;
    const [clientId, appId] = Platform.select({
      ios: [google.iosClientId, ios.bundleIdentifier],
      android: [google.androidClientId, android.package],
    });
    return {
      clientId,
      redirectUri: `${appId}:/oauthredirect`,
      responseType: ResponseType.Code,
      usePKCE: true,
    };
  },

  async idToken(params, { clientId, redirectUri, codeVerifier }, discovery) {
    const exchange = {
      clientId,
      redirectUri,
      code: params.code,
      extraParams: { code_verifier: codeVerifier },
    };
    return (await exchangeCodeAsync(exchange, discovery)).idToken;
  },
};
