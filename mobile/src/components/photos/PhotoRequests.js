import { lazy, Suspense } from 'react';
import { usePhotoRequest } from '../../services/photos';

// Fetched behind the first screen, which should not wait for the camera's code.
export const loadPhotoSheet = () => import('./PhotoSourceSheet');
const PhotoSourceSheet = lazy(async () => ({
  default: (await loadPhotoSheet()).PhotoSourceSheet,
}));

/** Answers `pickPhotos`. */
export function PhotoRequests() {
  const request = usePhotoRequest((state) => state.request);
  return <Suspense>{request && <PhotoSourceSheet {...request} />}</Suspense>;
}
