import { ErrorState, OfflineState, SkeletonList } from '../ui';

/** Shows a query's data, saved or fresh, and otherwise why there is none. */
export function QueryBoundary({
  query,
  skeleton = <SkeletonList />,
  children,
}) {
  // What the server has withdrawn must not live on in the cache.
  const isWithdrawn =
    query.error?.status === 404 || query.error?.status === 403;
  if (query.data !== undefined && !isWithdrawn) return children(query.data);
  if (query.isPaused) return <OfflineState />;
  if (query.isError)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
