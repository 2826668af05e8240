import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import sharp from 'sharp';
import { photoFolder } from '../../platform/media/store.js';
import { startBuilding } from '../../testing/building.js';
import { fileForm } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { plainImage, uploadPhoto } from '../../testing/photos.js';
import { addRequest } from '../../testing/requests.js';

test('a photo is turned upright, shrunk, stripped of its metadata and given a thumbnail', async (t) => {
  const { manager } = await startBuilding(t);
  const original = await plainImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { key } = await manager.upload('/media', original);
  const shapeOf = async (path) => {
    const { width, height, exif } = await sharp(await manager.get(path)).metadata();
    return [width, height, exif];
  };
  assert.deepEqual(await shapeOf(`/media/${key}`), [1200, 1600, undefined]);
  assert.deepEqual(await shapeOf(`/media/${key}?size=thumb`), [300, 400, undefined]);
});

test('PNG and WebP are taken, and nothing else is', async (t) => {
  const { manager } = await startBuilding(t);
  const others = [
    await plainImage().gif().toBuffer(),
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    '',
  ];
  for (const format of ['png', 'webp'])
    await manager.upload('/media', await plainImage().toFormat(format).toBuffer());
  for (const bytes of others) await manager.refused('415 not_a_photo', 'POST', '/media', fileForm(bytes));
  await manager.refused('415 wrong_content_type', 'POST', '/media', { file: 'photo' });
});

test("an unattached upload is its uploader's alone, and goes after 30 days", async (t) => {
  const { manager, addResident, runJobs, env } = await startBuilding(t);
  const resident = await addResident();
  const [loose, attached] = [await uploadPhoto(resident), await uploadPhoto(resident)];
  await addRequest(resident, { photoKeys: [attached] });
  await manager.refused('404 not_found', 'GET', `/media/${loose}`);
  advanceClock(29 * DAY_MS);
  await runJobs();
  await resident.get(`/media/${loose}`);
  advanceClock(DAY_MS);
  await runJobs();
  await resident.refused('404 not_found', 'GET', `/media/${loose}`);
  assert.deepEqual((await readdir(photoFolder(env.RAS_DATA_DIR))).sort(), [
    `${attached}.jpg`,
    `${attached}.thumb.jpg`,
  ]);
});
