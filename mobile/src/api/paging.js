import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './client';

const flatten = ({ pages }) => ({
  results: pages.flatMap((page) => page.results),
  firstPage: pages[0],
});

/** A cursor-paged list; `data` is `{results, firstPage}`. */
export function usePagedQuery({ path, params, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    ...options,
  });
}
