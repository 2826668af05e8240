import assert from 'node:assert/strict';
import { assertAsDeclared } from './declared-answers.js';
import { openSocket } from './socket.js';

export function fileForm(bytes, name = 'file') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Calls the API as one person. `get`, `post` and the like give the answer's body and throw on a refusal. */
export function clientFor(url, token) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('application/json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (answersJson && response.status === 200) assertAsDeclared(method, new URL(path, url), answer);
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeeding = (method) => async (path, body) => {
    const answer = await request(method, path, body);
    if (answer.status !== 200)
      assert.fail(`${method} ${path} gave ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    token,
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    upload: (path, bytes, name) => succeeding('POST')(path, fileForm(bytes, name)),

    /** Asserts that the call is refused with `expected`, such as '409 slot_full', and gives the error. */
    async refused(expected, method, path, body) {
      const answer = await request(method, path, body);
      assert.equal(`${answer.status} ${answer.body.error?.code}`, expected, `${method} ${path}`);
      return answer.body.error;
    },

    /** Opens the socket and waits for `ready`. */
    async socket({ after } = {}) {
      const socket = await openSocket(url);
      socket.send({ type: 'hello', token, after });
      return Object.assign(socket, { ready: await socket.next('ready') });
    },
  };
}
