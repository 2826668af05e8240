import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '@ras/rules/durations';
import { photoFolder } from '../../platform/media/store.js';
import { startBuilding } from '../../testing/building.js';
import { fileForm } from '../../testing/client.js';
import { advanceClock } from '../../testing/clock.js';
import { contentsOf, scratchData } from '../../testing/data.js';
import { feedTitles, pdfOf, postAs, uploadPdf } from '../../testing/news.js';
import { plainImage, uploadPhoto } from '../../testing/photos.js';
import { ras } from '../../testing/server-process.js';

const TEN_MB = 10 * 1024 * 1024;

test('a document is served whole as a download, found by its name, and goes with its post', async (t) => {
  const { manager, addResident, runJobs, env } = await startBuilding(t);
  const resident = await addResident();
  const content = pdfOf(TEN_MB);
  const file = await manager.upload('/media', content, 'Смета (2027).pdf');
  const { id } = await postAs(manager, 'Собрание', { fileKeys: [file.key] });
  await manager.patch(`/news/${id}`, { title: 'Общее собрание' });

  assert.deepEqual((await resident.get(`/news/${id}`)).files, [
    { key: file.key, name: 'Смета (2027).pdf', bytes: TEN_MB },
  ]);
  assert.deepEqual(await feedTitles(resident, '?q=смету'), ['Общее собрание']);
  const { headers, body } = await resident.request('GET', `/media/${file.key}`);
  assert.ok(body.equals(content));
  assert.deepEqual(
    [headers.get('content-type'), headers.get('x-content-type-options')],
    ['application/pdf', 'nosniff'],
  );
  assert.match(headers.get('content-disposition'), /^attachment; .*UTF-8''%D0%A1.*%20%282027%29\.pdf$/);

  await manager.delete(`/news/${id}`);
  await resident.refused('404 not_found', 'GET', `/media/${file.key}`);
  for (let day = 0; day < 31; day++) {
    advanceClock(DAY_MS);
    await runJobs();
  }
  assert.deepEqual(await readdir(photoFolder(env.RAS_DATA_DIR)), []);
});

test('anything but five whole PDFs of 10 MB from a manager is refused, with its cause', async (t) => {
  const { manager, addResident } = await startBuilding(t);
  const upload = (expected, bytes, query = '?as=document', person = manager) =>
    person.refused(expected, 'POST', `/media${query}`, fileForm(bytes, 'Смета.pdf'));
  assert.equal((await upload('413 file_too_large', pdfOf(TEN_MB + 1), '')).limit, 10);
  for (const bytes of [
    '',
    '<html>%PDF-1.4 %%EOF',
    pdfOf().subarray(0, 150),
    await plainImage().jpeg().toBuffer(),
  ]) {
    await upload('415 not_a_pdf', bytes);
  }
  await upload('415 not_a_photo', pdfOf(), '', await addResident());

  const keys = await Promise.all([1, 2, 3, 4, 5, 6].map(() => uploadPdf(manager)));
  const post = (expected, fields) =>
    manager.refused(expected, 'POST', '/news', { clientId: randomUUID(), title: 'a', body: 'b', ...fields });
  assert.match((await post('400 malformed', { fileKeys: keys })).message, /fileKeys.* 5 /);
  await post('404 unknown_document', { fileKeys: [await uploadPhoto(manager)] });
  await post('404 unknown_photo', { imageKey: keys[0] });
  assert.equal((await postAs(manager, 'a', { fileKeys: keys.slice(1) })).files.length, 5);
});

test('a name is made safe to save under', async (t) => {
  const { manager } = await startBuilding(t);
  for (const [given, name] of [
    [encodeURIComponent('Протокол №1.PDF'), 'Протокол №1.pdf'],
    ['100% \u202egpj.exe', '100% gpj.exe.pdf'],
    ['..%2F..%2Fa%0D%0Ab', 'a b.pdf'],
    ['.pdf', 'document.pdf'],
    ['я'.repeat(300), `${'я'.repeat(120)}.pdf`],
  ]) {
    assert.equal((await manager.upload('/media', pdfOf(), given)).name, name);
  }
});

test('a backup holds the documents', async (t) => {
  const { manager, env } = await startBuilding(t);
  const key = await uploadPdf(manager);
  await postAs(manager, 'Смета', { fileKeys: [key] });
  const file = path.join(env.RAS_DATA_DIR, 'copy.tar.gz');
  const restored = await scratchData(t);
  await ras(['backup', file], env);
  await ras(['restore', file], restored);
  const { photos } = await contentsOf(restored);
  assert.deepEqual([Object.keys(photos), photos], [[`${key}.pdf`], (await contentsOf(env)).photos]);
});
