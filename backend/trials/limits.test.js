import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { startBuilding } from '../testing/building.js';
import { refusedToSay, say } from '../testing/chat.js';
import { fileForm } from '../testing/client.js';
import { setClock } from '../testing/clock.js';
import { postAs } from '../testing/news.js';
import { plainImage } from '../testing/photos.js';
import { startBuildingProcess } from '../testing/server-process.js';
import { blankImage, paddedTo } from './support/large-files.js';
import { MEGABYTE, capMemory } from './support/memory.js';

async function startCappedBuilding(t) {
  const building = await startBuildingProcess();
  t.after(building.close);
  if (!capMemory(building.process().pid, 512))
    t.diagnostic('No prlimit here, so the server has no memory cap.');
  return building;
}

// The figures are written out here, so that a change to a limit has to be made twice.
function assertNames(error, limit, wording = String(limit)) {
  assert.equal(error.limit, limit);
  assert.ok(error.message.includes(wording), error.message);
}

/** Announces a body of that size and sends none of it, so only a refusal that doesn't wait can answer. */
async function announce({ url, manager }, path, type, length) {
  const headers = {
    authorization: `Bearer ${manager.token}`,
    'content-type': type,
    'content-length': length,
  };
  const request = httpRequest(new URL(path, url), { method: 'POST', headers, agent: false });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const { error } = await json(response);
  request.destroy();
  assert.equal(response.statusCode, 413);
  return error;
}

test('a file or a JSON body past its size is refused, and a far larger one before it is sent', async (t) => {
  const building = await startCappedBuilding(t);
  const { manager } = building;
  const photo = await plainImage().jpeg().toBuffer();
  await manager.upload('/media', paddedTo(15 * MEGABYTE, photo));
  for (const [path, megabytes] of [
    ['/media', 15],
    ['/imports/bills', 10],
    ['/imports/register', 10],
  ]) {
    const oneByteOver = fileForm(paddedTo(megabytes * MEGABYTE + 1, photo));
    const errors = [
      await manager.refused('413 file_too_large', 'POST', path, oneByteOver),
      await announce(building, path, 'multipart/form-data; boundary=x', 1000 * MEGABYTE),
    ];
    for (const error of errors) assertNames(error, megabytes, `${megabytes} MB`);
  }

  await manager.patch('/settings', { unknown: 'x'.repeat(256 * 1024 - '{"unknown":""}'.length) });
  assertNames(await announce(building, '/news', 'application/json', 256 * 1024 + 1), 256, '256 KB');
});

test('a photo with too many pixels, or too long a side, is refused from its header', async (t) => {
  const { manager } = await startCappedBuilding(t);
  // A JPEG's frame header is rewritten, so there are no such pixels to decode.
  async function claiming(width, height, image, frameMarker = 0xc0) {
    const bytes = await image.toBuffer();
    const sizeAt = bytes.indexOf(Buffer.from([0xff, frameMarker])) + 5;
    bytes.writeUInt16BE(width, bytes.writeUInt16BE(height, sizeAt));
    return fileForm(bytes);
  }
  const fullColour = plainImage().jpeg({ progressive: true, chromaSubsampling: '4:4:4' });
  const cmyk = plainImage().toColourspace('cmyk').jpeg({ progressive: true });
  const cases = [
    ['too_many_pixels', 50, await claiming(10_000, 5001, plainImage().jpeg())],
    ['too_many_pixels', 33, await claiming(10_000, 3301, fullColour, 0xc2)],
    ['too_many_pixels', 25, await claiming(10_000, 2501, cmyk, 0xc2)],
    ['side_too_long', 16_384, fileForm(await blankImage(16_385, 10).png().toBuffer())],
    ['side_too_long', 16_384, fileForm(await blankImage(10, 16_385).png().toBuffer())],
  ];
  for (const [code, limit, form] of cases) {
    assertNames(await manager.refused(`413 ${code}`, 'POST', '/media', form), limit);
  }
  const cutShort = (await blankImage(3000, 2000).jpeg().toBuffer()).subarray(0, 5000);
  await manager.refused('415 not_a_photo', 'POST', '/media', fileForm(cutShort));
});

test('texts are taken up to their limits, counted in characters, and refused past them', async (t) => {
  const { manager, addResident } = await startCappedBuilding(t);
  const resident = await addResident();
  const letters = (count) => 'я'.repeat(count);
  await postAs(manager, letters(200), { body: letters(10_000) });
  for (const [field, limit] of [
    ['title', 200],
    ['body', 10_000],
  ]) {
    const post = { clientId: randomUUID(), title: 'Т', body: 'Т', [field]: letters(limit + 1) };
    assertNames(await manager.refused('400 too_long', 'POST', '/news', post), limit);
  }

  const apartmentId = resident.apartment.id;
  await say(resident, { apartmentId, text: '🙂'.repeat(4000) });
  assertNames(await refusedToSay('400 too_long', resident, { apartmentId, text: letters(4001) }), 4000);
});

test('a socket frame is taken up to 64 KB, and a longer one closes the socket with 1009', async (t) => {
  const { manager } = await startCappedBuilding(t);
  const socket = await manager.socket();
  const ping = (length) => socket.raw.send('{"type":"ping"}'.padEnd(length));
  ping(64 * 1024);
  await socket.next('pong');
  ping(64 * 1024 + 1);
  const [code] = await once(socket.raw, 'close');
  assert.equal(code, 1009);
});

test('an address past 16 KB is refused in the usual shape', async (t) => {
  const { manager } = await startBuilding(t);
  assertNames(await manager.refused('431 address_too_long', 'GET', `/news?q=${'a'.repeat(17_000)}`), 16);
});

test('/health has no limit, since every outbox behind one address asks it', async (t) => {
  const { anonymous } = await startBuilding(t, { env: { RAS_RATE_LIMITS: 'on' } });
  for (let round = 0; round < 13; round++) {
    await Promise.all(Array.from({ length: 50 }, () => anonymous.get('/health')));
  }
  assert.equal((await anonymous.request('GET', '/settings')).status, 200);
});

test('rates are counted by user, so one resident past a limit does not stop a neighbour', async (t) => {
  const { addResident, anonymous, newPhone } = await startBuilding(t, { env: { RAS_RATE_LIMITS: 'on' } });
  const [busy, neighbour] = [await addResident(), await addResident()];
  const startedAt = Date.now();
  async function assertRate(limit, send) {
    for (let sent = 0; sent < limit; sent += 20) {
      const answers = await Promise.all(Array.from({ length: 20 }, send));
      assert.ok(answers.every(({ status }) => status !== 429));
      // However slow the machine, all of them fall in one minute.
      setClock(startedAt);
    }
    const { status, body, headers } = await send();
    assert.equal(status, 429);
    assertNames(body.error, limit);
    assert.ok(Number(headers.get('retry-after')) > 0);
  }

  await assertRate(60, () => busy.request('POST', '/media'));
  await assertRate(60, () => busy.request('POST', '/payments'));
  await assertRate(600, () => busy.request('GET', '/me/rating'));
  await refusedToSay('429 too_often', busy, { text: 'Алло' });
  await neighbour.get('/me');

  const askForCode = () => ['POST', '/auth/code', { phone: newPhone() }];
  await Promise.all(Array.from({ length: 100 }, () => anonymous.request(...askForCode())));
  assertNames(await anonymous.refused('429 too_many_codes', ...askForCode()), 100);
  await neighbour.get('/me');
});
