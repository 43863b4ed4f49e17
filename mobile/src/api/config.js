import { useQuery } from '@tanstack/react-query';
import { ServerMode } from '../generated/enums';
import { api } from './client';

export function useServerConfig() {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.get('/config'),
    staleTime: 60_000,
  });
}

export const useIsSandbox = () =>
  useServerConfig().data?.mode === ServerMode.SANDBOX;
