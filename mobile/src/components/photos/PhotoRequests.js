import { lazy, Suspense } from 'react';
import { usePhotoRequest } from '../../services/photos';

// Fetched behind the first screen, which should not wait for the camera's code.
const loading = import('./PhotoSourceSheet');
const PhotoSourceSheet = lazy(async () => ({
  default: (await loading).PhotoSourceSheet,
}));

/** Answers `pickPhotos`. */
export function PhotoRequests() {
  const request = usePhotoRequest((state) => state.request);
  return <Suspense>{request && <PhotoSourceSheet {...request} />}</Suspense>;
}
