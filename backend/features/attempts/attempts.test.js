import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serializerOf, whole } from '../../platform/http/answers.js';
import { object } from '../../platform/http/schemas.js';
import { startBuilding } from '../../testing/building.js';

const item = (fields) => ({ clientId: randomUUID(), title: 'Мытьё окон', priceKop: 90_000, ...fields });

test('closing an attempt tells whether it was stored, and a late one can no longer be', async (t) => {
  const { manager, addStaff } = await startBuilding(t);
  const [arrived, late] = [item(), item()];
  const stored = await manager.post('/catalog', arrived);
  const close = (person, { clientId }) => person.post('/attempts/close', { clientId });

  assert.deepEqual(await close(await addStaff('manager'), arrived), { stored: false });
  assert.deepEqual(
    [await close(manager, arrived), await close(manager, late)],
    [{ stored: true }, { stored: false }],
  );
  assert.deepEqual(await close(manager, late), { stored: false });
  assert.deepEqual(await manager.post('/catalog', arrived), stored);
  await manager.refused('409 client_id_reused', 'POST', '/catalog', late);
  assert.deepEqual((await manager.get('/catalog')).items, [stored]);
});

test('an edit from an old version is refused, but its own repeat is not', async (t) => {
  const { manager } = await startBuilding(t);
  const { id, version } = await manager.post('/catalog', item());
  const edit = { clientId: randomUUID(), version, priceKop: 95_000 };
  const edited = await manager.patch(`/catalog/${id}`, edit);

  assert.deepEqual(await manager.patch(`/catalog/${id}`, edit), edited);
  const refusal = await manager.refused('409 moved_on', 'PATCH', `/catalog/${id}`, {
    version,
    title: 'Уборка',
  });
  assert.equal(refusal.version, edited.version);
});

test('an answer holds only what is declared, and a missing number is never written as 0', () => {
  const toJson = serializerOf(object({ dueKop: whole, addedLater: whole }));
  assert.equal(toJson({ dueKop: null, userId: 'someone' }), '{"dueKop":null}');
});
