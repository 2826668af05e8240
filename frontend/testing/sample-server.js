import { fork } from 'node:child_process';
import { once } from 'node:events';
import { stringify } from 'node:querystring';
import { server } from './server';

/** Starts the real server on a sample building. Gives its `manager` and `residents`, each able to `call` it. */
export async function startSampleServer() {
  const child = fork(require.resolve('../../scripts/checks/sample-server.js'), { execArgv: [] });
  const ended = once(child, 'exit');
  const [tokens] = await Promise.race([once(child, 'message'), ended]);
  if (!tokens?.manager) throw new Error('The sample server did not start');

  const calls = [];
  child.on('message', ({ id, status, data }) => calls[id].settle(status, data));

  const personWith = (token) => ({
    call(method, path, body) {
      const call = {};
      call.answer = new Promise((resolve, reject) => {
        call.settle = (status, data) => (status === 200 ? resolve(data) : reject({ status, ...data.error }));
      });
      child.send({ id: calls.push(call) - 1, token, method, path, body });
      return call.answer;
    },
  });

  return {
    manager: personWith(tokens.manager),
    residents: tokens.residents.map(personWith),
    /** Waits for the calls made so far, and gives their number. */
    answered: async () => (await Promise.allSettled(calls.map(({ answer }) => answer))).length,
    stop() {
      child.disconnect();
      return ended;
    },
  };
}

/** Makes the stand-in server pass each call, sign-in and events aside, to the real one as that person. */
export function answerAs(person) {
  server.otherRoutes = (route, { params, body }) => {
    const [method, path] = route.split(' ');
    const query = stringify(JSON.parse(JSON.stringify(params ?? {})));
    return person.call(method, query ? `${path}?${query}` : path, body ?? undefined);
  };
}
