import { create } from 'zustand';

export const usePhotoRequest = create(() => ({ request: null }));

/** Offers the camera and the library. Resolves to held JPEGs (see `heldUri`), or to none if dismissed. */
export function pickPhotos({ max = 1 } = {}) {
  usePhotoRequest.getState().request?.answer([]);
  return new Promise((resolve) => {
    function answer(photos) {
      usePhotoRequest.setState({ request: null });
      resolve(photos);
    }
    usePhotoRequest.setState({ request: { max, answer } });
  });
}
