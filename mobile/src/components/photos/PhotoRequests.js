import { usePhotoRequest } from '../../services/photos';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Answers `pickPhotos`. */
export function PhotoRequests() {
  const request = usePhotoRequest((state) => state.request);
  return request && <PhotoSourceSheet {...request} />;
}
