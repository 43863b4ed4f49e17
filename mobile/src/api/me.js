import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { meKey, queryClient } from './queryClient';
import { useWrite } from './writes';

export { meKey };

export function useMe() {
  return useQuery({
    queryKey: meKey,
    queryFn: () => api.get('/me'),
    staleTime: 60_000,
  });
}

export function useUpdateMe() {
  return useWrite({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: (me) => queryClient.setQueryData(meKey, me),
    invalidates: [['community']],
  });
}

export function useCommunity() {
  return useQuery({
    queryKey: ['community'],
    queryFn: () => api.get('/me/community'),
  });
}

export const savePushToken = (registration) =>
  api.put('/me/push-token', registration);
