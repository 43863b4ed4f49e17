import { useQuery } from '@tanstack/react-query';
import { codeQuery } from '../api/code';
import { queryClient } from '../api/queryClient';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { QueryBoundary } from '../components/layout/QueryBoundary';
import { Screen } from '../components/layout/Screen';
import { SlidesUpContext } from '../components/layout/ScreenHeader';

export const preloadScreen = (route) =>
  queryClient.prefetchQuery(codeQuery(route));

export function lazyScreen(route, { hasBack = false } = {}) {
  return function LazyScreen(props) {
    const code = useQuery(codeQuery(route));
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
