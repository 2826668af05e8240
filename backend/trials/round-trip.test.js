import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { writeBackup, writeSharingBackup } from '../platform/backup/backup.js';
import { restoredContents } from '../testing/backups.js';
import { contentsOf, rowCounts, scratchFolder } from '../testing/data.js';
import { uploadPdf } from '../testing/news.js';
import { startScene } from './access/scene.js';
import { ENDS_THE_SESSION, routeTable } from './access/tables/index.js';
import { callRoute } from './support/routes.js';
import { TRIAL } from './support/sizes.js';

const withoutEvents = ({ tables, photos }) => ({ tables: { ...tables, events: null }, photos });

test('whatever the routes store comes back from both kinds of backup, documents too', TRIAL, async (t) => {
  const scene = await startScene(t);
  const { building, people } = scene;
  for (const [route, [[name], call]] of Object.entries(routeTable(scene))) {
    if (!name || route.startsWith('GET') || ENDS_THE_SESSION.includes(route)) continue;
    await callRoute(people[name], route, await call?.(people[name], name));
  }
  await uploadPdf(people.manager);
  const folder = await scratchFolder(t);
  const [whole, sharing] = ['whole.tar.gz', 'sharing.tar.gz'].map((name) => path.join(folder, name));

  // Inside a write, so that no job changes anything meanwhile.
  const stored = await building.context().write(async () => {
    await writeBackup(building.context(), whole);
    await writeSharingBackup(building.context(), sharing, { earlier: [] });
    return contentsOf(building.env);
  });
  assert.ok(Object.keys(stored.photos).some((name) => name.endsWith('.pdf')));
  for (const file of [whole, sharing]) {
    assert.deepEqual(withoutEvents(await restoredContents(t, file)), withoutEvents(stored));
  }
  const empty = Object.entries(rowCounts(stored)).filter(([, rows]) => rows === 0);
  t.diagnostic(`Tables with no rows to carry: ${empty.map(([table]) => table).join(', ')}.`);
});
