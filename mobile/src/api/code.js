/** Code that is loaded on demand, as a query: it is retried and waits for the network like any data. */
export const codeQuery = ({ name, load }) => ({
  queryKey: ['screen-code', name],
  queryFn: async () => (await load()).default,
  staleTime: 'static',
  networkMode: 'offlineFirst',
  retry: 1,
  meta: { persist: false },
});
