import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { QueryBoundary } from '../components/layout/QueryBoundary';
import { Screen } from '../components/layout/Screen';
import { SlidesUpContext } from '../components/layout/ScreenHeader';

// A query, so that a screen's code is retried and waits for the network like any data.
const codeOf = ({ name, load }) => ({
  queryKey: ['screen-code', name],
  queryFn: async () => (await load()).default,
  staleTime: 'static',
  networkMode: 'offlineFirst',
  retry: 1,
  meta: { persist: false },
});

export const preloadScreen = (route) =>
  queryClient.prefetchQuery(codeOf(route));

export function lazyScreen(route, { hasBack = false } = {}) {
  return function LazyScreen(props) {
    const code = useQuery(codeOf(route));
    const Loaded = code.data;
    return (
      <SlidesUpContext value={Boolean(route.modal)}>
        <CrashBoundary hasBack={hasBack}>
          {Loaded ? (
            <Loaded {...props} />
          ) : (
            <Screen header={hasBack}>
              <QueryBoundary query={code} skeleton={null} />
            </Screen>
          )}
        </CrashBoundary>
      </SlidesUpContext>
    );
  };
}
