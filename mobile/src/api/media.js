import { api } from './client';
import { filePart } from './filePart';

// A photo on a weak mobile connection needs longer than an ordinary call.
const UPLOAD_TIMEOUT_MS = 60_000;

export async function uploadPhoto(uri, { isPrivate = false, onProgress } = {}) {
  const form = new FormData();
  form.append('file', await filePart(uri));
  const { url } = await api.post('/media', form, {
    params: isPrivate ? { visibility: 'private' } : undefined,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return url;
}
