import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ras/rules/limits';
import sharp from 'sharp';
import { onPostgres } from '../testing/data.js';
import { startBuildingProcess } from '../testing/server-process.js';
import {
  BILL_LINES,
  LARGEST_PHOTOS,
  ROWS_AN_APARTMENT,
  largestBillTable,
  largestRegister,
  paddedTo,
} from './support/large-files.js';
import { peakMegabytesDuring, withoutProc } from './support/memory.js';
import { TRIAL, isFull } from './support/sizes.js';

const MOST_MB = 512;
const APARTMENTS = 2000;
const skip = withoutProc || (onPostgres && 'runs with the SQLite tests');

async function largestPhotos() {
  const kinds = Object.values(LARGEST_PHOTOS).slice(0, isFull ? undefined : 3);
  const photos = await Promise.all(kinds.map((draw) => draw().toBuffer()));
  assert.ok(photos.every(({ length }) => length <= LIMITS.photoBytes));
  return photos.map((bytes) => paddedTo(LIMITS.photoBytes, bytes));
}

test(`the largest photos and imports, sent at once, fit in ${MOST_MB} MB`, { ...TRIAL, skip }, async (t) => {
  const building = await startBuildingProcess();
  t.after(building.close);
  const { manager } = building;
  const { pid } = building.process();
  const register = Array.from({ length: APARTMENTS }, (_, at) => `${at + 1},54.3`);
  await manager.upload('/imports/register', ['apartment,area', ...register].join('\n'));
  const photos = await largestPhotos();

  async function sendPhoto(bytes) {
    const { key } = await manager.upload('/media', bytes);
    const { width, height } = await sharp(await manager.get(`/media/${key}`)).metadata();
    assert.equal(Math.max(width, height), 1600);
  }

  async function sendTable(kind, { file, rows }, rowsEach) {
    assert.equal(file.length, LIMITS.importBytes);
    const { imported, unchanged, errors } = await manager.upload(`/imports/${kind}?dryRun=${!isFull}`, file);
    assert.deepEqual([imported + unchanged, errors], [Math.ceil(rows / rowsEach), []]);
    t.diagnostic(`${isFull ? 'Imported' : 'Previewed'} ${rows} rows of ${kind}.`);
  }

  const peak = await peakMegabytesDuring(pid, async () => {
    await Promise.all([
      sendTable('bills', largestBillTable(APARTMENTS), BILL_LINES.length),
      ...photos.map(sendPhoto),
    ]);
    if (isFull)
      await Promise.all([
        sendTable('register', largestRegister(), ROWS_AN_APARTMENT),
        ...photos.map(sendPhoto),
      ]);
  });
  t.diagnostic(`${photos.length} photos at once. Peak memory: ${peak} MB.`);
  assert.ok(peak <= MOST_MB, `The server took ${peak} MB.`);
});
