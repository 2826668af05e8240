import { WebSocket } from 'ws';

export const SERVER_URL = 'https://dom.example';

/** React Native's native HTTP and WebSocket, leading to the real server at `serverUrl` and nowhere else. */
export function createNetwork({ platform, serverUrl, state, emit, fail }) {
  const calls = new Map();
  const sockets = new Map();
  let lastId = 0;

  function localUrl(url) {
    const { protocol, host, pathname, search } = new URL(url);
    if (!['https:', 'wss:'].includes(protocol) || host !== new URL(SERVER_URL).host) {
      throw fail(new Error(`The app reached for ${url}`));
    }
    return serverUrl + pathname + search;
  }

  function bodyOf({ string, formData }, headers) {
    if (!formData) return string;
    headers.delete('content-type');
    const form = new FormData();
    for (const { fieldName, uri, name, type } of formData) {
      // Android reports either as a lost connection.
      if (!type || !state.files.has(uri)) throw fail(new Error(`${uri} can't be uploaded`));
      form.append(fieldName, new Blob([state.files.get(uri)], { type }), name);
    }
    return form;
  }

  async function send(id, { method, url, headers: pairs, data, responseType }) {
    const aborter = new AbortController();
    calls.set(id, aborter);
    try {
      if (!state.online) throw new Error('Unable to resolve host');
      const headers = new Headers(pairs);
      const body = bodyOf(data, headers);
      const response = await fetch(localUrl(url), { method, headers, body, signal: aborter.signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      const forms = {
        text: bytes.toString(),
        base64: bytes.toString('base64'),
        blob: { blobId: `${id}`, offset: 0, size: bytes.length },
      };
      if (response.status === 400 || response.status >= 500) fail(`${method} ${url} gave ${bytes}`);
      emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
      emit('didReceiveNetworkData', [id, forms[responseType]]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      if (!aborter.signal.aborted) emit('didCompleteNetworkResponse', [id, error.message, false]);
    } finally {
      calls.delete(id);
    }
  }

  const sendRequest = {
    android: (method, url, id, headers, data, responseType) =>
      send(id, { method, url, headers, data, responseType }),
    ios(request, report) {
      report(++lastId);
      send(lastId, request);
    },
  }[platform];

  function connect(url, _protocols, _options, id) {
    const failed = () => emit('websocketFailed', { id, message: 'Connection failed' });
    if (!state.online) return failed();
    const socket = new WebSocket(localUrl(url).replace(/^http/, 'ws'));
    sockets.set(id, socket);
    socket.onopen = () => emit('websocketOpen', { id, protocol: '' });
    socket.onmessage = ({ data }) => emit('websocketMessage', { id, type: 'text', data });
    socket.onclose = ({ code, reason }) => emit('websocketClosed', { id, code, reason });
    socket.onerror = failed;
  }

  return {
    modules: {
      Networking: { sendRequest, abortRequest: (id) => calls.get(id)?.abort() },
      WebSocketModule: {
        connect,
        send: (text, id) => sockets.get(id).send(text),
        close: (_code, _reason, id) => sockets.get(id)?.close(),
      },
    },
    isBusy: () => calls.size > 0,
    cut() {
      calls.forEach((call) => call.abort());
      sockets.forEach((socket) => socket.close());
    },
  };
}
