import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';
import { connect } from 'node:net';

const describe = (request) => `${request.method} ${request.url}`;

function headOf(request) {
  const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${describe(request)} HTTP/1.1\r\n${headers.join('')}\r\n`;
}

/** A proxy between one page and the server. Playwright's own offline mode leaves open sockets alive. */
export async function startNetwork(serverPort) {
  const target = { host: '127.0.0.1', port: serverPort };
  const connections = new Set();
  const answersToLose = new Set();
  const requests = [];
  let impostor = null;
  let isCut = false;
  let isSocketMuted = false;

  function forward(request, response) {
    requests.push(describe(request));
    if (impostor?.pattern.test(describe(request))) {
      return response.writeHead(200, { 'content-type': impostor.type }).end(impostor.body);
    }
    const { method, url: path, headers } = request;
    const upstream = httpRequest({ ...target, method, path, headers, agent: false }, (answer) => {
      const loss = [...answersToLose].find(({ pattern }) => pattern.test(describe(request)));
      if (!loss) {
        answer.on('error', () => response.destroy());
        return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      }
      answersToLose.delete(loss);
      answer.resume();
      // Chromium quietly repeats a request whose connection dies before the first byte.
      request.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 100\r\n\r\n{', loss.resolve);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  }

  function tunnel(request, socket) {
    const upstream = connect(target);
    upstream.write(headOf(request));
    socket.pipe(upstream);
    upstream.on('data', (chunk) => isSocketMuted || socket.write(chunk));
    upstream.on('error', () => socket.destroy()).on('close', () => socket.end());
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
  }

  const proxy = createServer(forward).on('upgrade', tunnel);
  proxy.on('connection', (socket) => {
    if (isCut) return socket.destroy();
    connections.add(socket.on('close', () => connections.delete(socket)));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of connections) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    cut,
    restore() {
      impostor = null;
      isCut = false;
      isSocketMuted = false;
    },
    /** The next request like `POST /meters/…` that matches is carried out, but its answer never arrives. */
    loseAnswer: (pattern) => new Promise((resolve) => answersToLose.add({ pattern, resolve })),
    /** Until `restore()`, matching requests get 200 with this `{ type, body }` and never reach the server. */
    answerInstead(pattern, answer) {
      impostor = { pattern, ...answer };
    },
    /** The page's frames still reach the server, but none comes back. */
    muteSocket() {
      isSocketMuted = true;
    },
    close() {
      cut();
      proxy.close();
    },
  };
}
