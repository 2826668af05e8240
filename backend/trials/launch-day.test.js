import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addApartments, addLinks } from '../features/building/api.js';
import { startBuilding } from '../testing/building.js';

const HOUSEHOLDS = 240;

test(`${HOUSEHOLDS} registered phones sign in at once from one address, under the default limits`, async (t) => {
  const { anonymous, manager, signIn, newPhone, context } = await startBuilding(t, {
    env: { RAS_RATE_LIMITS: 'on' },
  });
  const links = await context().write(async (tx) => {
    const numbers = Array.from({ length: HOUSEHOLDS }, (_, index) => ({ number: String(index + 1) }));
    const apartments = await addApartments(tx, numbers);
    return addLinks(
      tx,
      apartments.map(({ id }) => ({ apartmentId: id, phone: newPhone(), kind: 'owner' })),
    );
  });

  await Promise.all(
    links.map(async ({ phone, apartmentId }) => {
      await anonymous.get('/settings');
      const resident = await signIn(phone);
      await resident.socket();
      assert.equal((await resident.get('/me')).apartments[0].id, apartmentId);
    }),
  );
  assert.equal((await manager.get('/reach')).withApp, HOUSEHOLDS);
  // A neighbour whom the register missed can still ask to be linked.
  assert.deepEqual((await (await signIn()).get('/me')).apartments, []);
});
