import axios from 'axios';
import { apiUrl } from '../config';
import { noteServerTime } from '../state/serverClock';
import { endSession, useSession } from '../state/session';
import { toast } from '../state/toasts';
import { toApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

export const bearer = (token) => `Bearer ${token}`;

const http = axios.create({
  baseURL: apiUrl,
  timeout: TIMEOUT_MS,
  // The session is no cookie, and looking for one blocks the browser on every call.
  withXSRFToken: false,
});

http.interceptors.request.use(
  (request) => {
    const { token } = useSession.getState();
    if (token) request.headers.Authorization = bearer(token);
    return request;
  },
  null,
  { synchronous: true },
);

// A late refusal of an older session must not end the current one.
function refusesCurrentSession({ response, config }) {
  const { token } = useSession.getState();
  return (
    response?.status === 401 && config.headers.Authorization === bearer(token)
  );
}

http.interceptors.response.use(
  (response) => {
    noteServerTime(response.headers['x-server-time']);
    return response.data;
  },
  async (failure) => {
    if (axios.isCancel(failure)) throw failure;
    if (refusesCurrentSession(failure)) {
      toast.info('Your session has ended. Please sign in again.');
      await endSession({ keepUnsent: true });
    }
    throw toApiError(failure);
  },
);

export const api = {
  get: (path, params, config) => http.get(path, { params, ...config }),
  post: (path, body, config) => http.post(path, body, config),
  put: (path, body) => http.put(path, body),
  patch: (path, body) => http.patch(path, body),
  delete: (path) => http.delete(path),
};
