import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { createServer } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { LIMITS } from '@ras/rules/limits';
import sharp from 'sharp';
import WebSocket from 'ws';
import { readConfig } from '../backend/platform/config.js';
import { digest } from '../backend/platform/secrets.js';
import { startBuilding } from '../backend/testing/building.js';
import { fileForm } from '../backend/testing/client.js';
import { scratchFolder } from '../backend/testing/data.js';
import { findOnPath } from '../scripts/setup/programs.js';

const shipped = (name) => readFile(path.join(import.meta.dirname, name), 'utf8');
const settings = parseEnv(await shipped('ras.env'));
const nginx = findOnPath('nginx');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the shipped file with only its ports and certificate changed. */
async function startNginx(t, serverUrl) {
  const folder = await scratchFolder(t);
  const [plainPort, port] = [await freePort(), await freePort()];
  const certificate =
    '-x509 -newkey rsa:2048 -nodes -subj /CN=dom.example -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req ${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  });
  const site = (await shipped('nginx.conf'))
    .replace('127.0.0.1:3000', new URL(serverUrl).host)
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/letsencrypt/live/dom.example', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  const main = `daemon off; master_process off; pid nginx.pid; error_log stderr notice; events {}`;
  await writeFile(path.join(folder, 'nginx.conf'), `${main} http { ${scratch.join(' ')}\n${site} }`);

  const child = spawn(nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  t.after(() => child.kill());
  await new Promise((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text) => (log += text).includes('getrlimit') && resolve());
    child.on('close', () => reject(new Error(log)));
  });
  return { plainPort, port, ca: await readFile(path.join(folder, 'fullchain.pem')) };
}

test('the service unit and its settings file agree', async () => {
  const unit = await shipped('ras.service');
  assert.equal(readConfig(settings).dataDir, `/var/lib/${/^StateDirectory=(.*)$/m.exec(unit)[1]}`);
  assert.match(await shipped('nginx.conf'), new RegExp(`server 127.0.0.1:${readConfig(settings).port};`));
});

test('behind the nginx recipe', { skip: !nginx && 'nginx is not installed' }, async (t) => {
  const building = await startBuilding(t, { env: { RAS_TRUST_PROXY: settings.RAS_TRUST_PROXY } });
  const { token } = await building.addResident();
  const { plainPort, port, ca } = await startNginx(t, building.url);

  async function call(route, { body, headers, localAddress } = {}) {
    const encoded = new Response(body);
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const outgoing = request(`https://127.0.0.1:${port}${route}`, {
      method: body ? 'POST' : 'GET',
      headers: { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${token}`, ...headers },
      agent: false,
      ca,
      localAddress,
    });
    const [answer] = await once(outgoing.end(bytes), 'response');
    // A refusal may close the connection while the rest of the upload is on its way.
    outgoing.on('error', () => {});
    return { status: answer.statusCode, text: String(await buffer(answer)) };
  }

  await t.test('HTTP moves to HTTPS, which serves the app and the API', async () => {
    const moved = await fetch(`http://127.0.0.1:${plainPort}/app/news`, { redirect: 'manual' });
    assert.equal(moved.headers.get('location'), 'https://127.0.0.1/app/news');
    assert.match((await call('/app/news')).text, /<script src="\/app\//);
    assert.equal((await call('/me')).status, 200);
  });

  await t.test('the socket carries events', async () => {
    const socket = new WebSocket(`wss://127.0.0.1:${port}/ws`, { ca });
    const nextType = async () => JSON.parse((await once(socket, 'message'))[0]).type;
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'hello', token }));
    assert.equal(await nextType(), 'ready');
    const [type] = await Promise.all([
      nextType(),
      building.manager.patch('/settings', { contactText: 'New' }),
    ]);
    assert.equal(type, 'settings.changed');
    socket.terminate();
  });

  await t.test("a large photo passes, and one past the limit gets the server's own refusal", async () => {
    const raw = { width: 2200, height: 2200, channels: 3 };
    const photo = await sharp(randomBytes(2200 * 2200 * 3), { raw })
      .png({ compressionLevel: 0 })
      .toBuffer();
    assert.ok(photo.length > 0.9 * LIMITS.photoBytes);
    assert.equal((await call('/media', { body: fileForm(photo) })).status, 200);

    const refused = await call('/media', { body: fileForm(Buffer.alloc(3 * LIMITS.photoBytes)) });
    assert.deepEqual([refused.status, JSON.parse(refused.text).error.code], [413, 'file_too_large']);
  });

  await t.test("the server sees the client's true address, whatever the client claims", async () => {
    const phone = building.newPhone();
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.9' };
    await call('/auth/code', { body: JSON.stringify({ phone }), headers, localAddress: '127.0.0.5' });
    const { db } = building.context();
    const counted = await db
      .selectFrom('signInCodes')
      .select('addressHash')
      .where('phone', '=', phone)
      .execute();
    assert.deepEqual(counted, [{ addressHash: digest('127.0.0.5') }]);
  });
});
