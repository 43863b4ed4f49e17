import { keepPreviousData, useQuery } from '@tanstack/react-query';

let worker = null;

function askWorker(box) {
  worker ??= new Worker(new URL('./outlines.worker', window.location.href));
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(box, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => {
      worker = null;
      reject(new Error('The map’s outlines did not load.'));
    };
  });
}

/** The land in Leaflet bounds, as `{box, outlines}`. The map is usable before it arrives. */
export function useOutlines(bounds) {
  const box = {
    south: bounds.getSouth(),
    north: bounds.getNorth(),
    west: bounds.getWest(),
    east: bounds.getEast(),
  };
  return useQuery({
    queryKey: ['outlines', box],
    queryFn: async () => ({ box, outlines: await askWorker(box) }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  }).data;
}
