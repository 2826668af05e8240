import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startBuilding } from '../../testing/building.js';
import { firstTable, FIXTURE_KINDS, mendedTable } from './fixtures/tables.js';

async function storedIn(manager) {
  const lineOf = async ({ id, number, areaM2, accountNo, residents }) => {
    const meters = (await manager.get(`/apartments/${id}/meters`)).items.map(({ lastValue }) => lastValue);
    const { dueKop } = await manager.get(`/apartments/${id}/balance`);
    return [
      number,
      areaM2,
      Number(accountNo),
      ...residents.map(({ phone }) => phone),
      ...meters,
      dueKop,
    ].join(' ');
  };
  return Promise.all((await manager.get('/apartments')).items.map(lineOf));
}

for (const format of ['xlsx', 'csv']) {
  test(`each table is loaded, mended and saved by LibreOffice as ${format}, and loaded again`, async (t) => {
    const { manager } = await startBuilding(t, { now: '2027-01-20T09:00:00Z' });
    for (const kind of FIXTURE_KINDS) {
      const send = (file) => manager.upload(`/imports/${kind}?replace=true`, file);
      const first = await send(firstTable(kind));
      assert.ok(first.imported > 0 && first.errorCount > 0, kind);

      const mended = await send(readFileSync(new URL(`fixtures/${kind}.${format}`, import.meta.url)));
      assert.deepEqual([mended.errors, mended.warnings, mended.unchanged > 0], [[], [], true], kind);
      const again = await send(mendedTable(kind));
      assert.deepEqual([again.imported, again.replaced, again.errors], [0, 0, []], kind);
    }
    assert.deepEqual(await storedIn(manager), [
      '5 47.6 705 +79010000005 92.125 10480.000 230050',
      '5а 29 706 +79010000006 44.000 0',
      'м/м 5 13.2 905 +79010000007 0',
    ]);
  });
}
