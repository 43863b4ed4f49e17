import { useQuery } from '@tanstack/react-query';
import { fetchDiscoveryAsync, Prompt, useAuthRequest } from 'expo-auth-session';
import { useState } from 'react';
import { signInWithGoogle } from '../api/auth';
import { googleFlow } from '../services/googleFlow';
import { newId } from '../utils/ids';

export function useGoogleSignIn(google) {
  const [nonce] = useState(newId);
  const discovery = useQuery({
    queryKey: ['discovery', google.issuer],
    queryFn: () => fetchDiscoveryAsync(google.issuer),
    staleTime: Infinity,
  });
  const [request, , prompt] = useAuthRequest(
    {
      ...googleFlow.request(google),
      scopes: ['openid', 'profile'],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce },
    },
    discovery.data ?? null,
  );

  async function signIn() {
    if (!request) {
      discovery.refetch();
      throw new Error('Google cannot be reached. Try again in a moment.');
    }
    const { type, params } = await prompt();
    if (type === 'error' && params.error !== 'access_denied')
      throw new Error('Google did not sign you in. Try again.');
    if (type !== 'success') return;
    const idToken = await googleFlow.idToken(params, request, discovery.data);
    await signInWithGoogle({ idToken, nonce });
  }

  return {
    signIn,
    isPreparing: !request && !discovery.isError && !discovery.isPaused,
  };
}
