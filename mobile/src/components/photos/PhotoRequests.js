import { lazy, Suspense, useEffect } from 'react';
import { usePhotoRequest } from '../../services/photos';

// Fetched behind the first screen, which should not wait for the camera's code.
const loadSheet = () => import('./PhotoSourceSheet');
const PhotoSourceSheet = lazy(async () => ({
  default: (await loadSheet()).PhotoSourceSheet,
}));

/** Answers `pickPhotos`. */
export function PhotoRequests() {
  const request = usePhotoRequest((state) => state.request);
  useEffect(() => {
    loadSheet();
  }, []);
  return <Suspense>{request && <PhotoSourceSheet {...request} />}</Suspense>;
}
