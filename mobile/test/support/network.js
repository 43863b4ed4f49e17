// Takes the place of the phone's HTTP stack, under React Native's own XMLHttpRequest.
import { EventEmitter } from 'node:events';
import { File } from 'expo-file-system';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

const events = new EventEmitter().setMaxListeners(0);
const emit = (event, ...values) => events.emit(event, values);

let lastId = 0;
let faults = [];

/** Both take a pattern for `METHOD /path?query`. */
export const network = {
  /** These requests never reach the server. */
  block: (pattern) => faults.push({ pattern, blocks: true }),
  /** The next such request reaches the server, and its answer never comes back. */
  loseAnswer(pattern) {
    const fault = { pattern, happened: false };
    faults.push(fault);
    return fault;
  },
  mend() {
    faults = [];
  },
};

function bodyOf(data) {
  const { string, formData } = convertRequestBody(data) ?? {};
  if (!formData) return string;
  const form = new outside.FormData();
  for (const { fieldName, uri, name, type } of formData) {
    const bytes = new File(uri).bytesSync();
    form.append(fieldName, new outside.Blob([bytes], { type }), name);
  }
  return form;
}

async function exchange(id, method, url, headers, data) {
  const line = `${method} ${url.replace(/^\w+:\/\/[^/]+/, '')}`;
  const fault = faults.find(
    ({ pattern, happened }) => !happened && pattern.test(line),
  );
  if (fault?.blocks || !globalThis.market) throw new Error('No connection');
  const body = bodyOf(data);
  const response = await outside.fetch(url, { method, headers, body });
  const text = await response.text();
  if (fault) {
    fault.happened = true;
    throw new Error('The connection was lost');
  }
  const answerHeaders = Object.fromEntries(response.headers);
  emit('didReceiveNetworkResponse', id, response.status, answerHeaders, url);
  emit('didReceiveNetworkData', id, text);
}

export const nativeNetworking = {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest(method, _name, url, headers, data, _type, _parts, _ms, began) {
    const id = ++lastId;
    began(id);
    exchange(id, method, url, headers, data).then(
      () => emit('didCompleteNetworkResponse', id, '', false),
      (error) => emit('didCompleteNetworkResponse', id, error.message, false),
    );
  },
  abortRequest() {},
};
