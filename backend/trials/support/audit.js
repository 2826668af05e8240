import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { withDatabase } from '../../testing/data.js';
import { eventually } from './patience.js';

const idsOf = (things) => things.map(({ id }) => id).sort();
const valuesOf = (things, field) => things.flatMap((thing) => thing[field] ?? []).sort();

async function assertStored({ reader, kind }, { posts, readings, messages, payments }) {
  const stored = async (table, ...filter) => {
    const all = reader.selectFrom(table).select('id');
    return idsOf(await (filter.length > 0 ? all.where(...filter) : all).execute());
  };
  assert.deepEqual(await stored('posts'), idsOf(posts));
  assert.deepEqual(await stored('meterEntries', 'kind', '=', 'reading'), idsOf(readings));
  assert.deepEqual(await stored('chatMessages'), idsOf(messages));
  assert.deepEqual(await stored('payments', 'status', '=', 'succeeded'), idsOf(payments));
  const credited = await reader
    .selectFrom('payments')
    .select('billId')
    .where('creditedAt', 'is not', null)
    .execute();
  assert.deepEqual(valuesOf(credited, 'billId'), valuesOf(payments, 'billId'));
  assert.deepEqual(await stored('orders'), valuesOf(payments, 'orderId'));
  assert.deepEqual(await stored('orders', 'status', '!=', 'paid'), []);
  assert.deepEqual(await stored('refunds'), []);
  if (kind === 'sqlite') {
    assert.deepEqual((await sql`select * from pragma_integrity_check`.execute(reader)).rows, [
      { integrity_check: 'ok' },
    ]);
  }
}

async function assertSeenBy({ resident, meter, socket }, { posts, readings, messages }) {
  const own = readings.filter(({ meterId }) => meterId === meter.id);
  assert.equal((await meter.listed()).lastValue, own.at(-1).value);
  for (const key of valuesOf(own, 'photoKey')) await resident.get(`/media/${key}?size=thumb`);

  await eventually('the last event', () => socket.events.at(-1).type === 'settings.changed');
  const delivered = (wanted) =>
    idsOf(socket.events.filter(({ type }) => type === wanted).map(({ data }) => data));
  assert.deepEqual(delivered('news.published'), idsOf(posts));
  assert.deepEqual(
    delivered('message'),
    idsOf(messages.filter(({ apartmentId }) => apartmentId === resident.apartment.id)),
  );
  assert.equal(socket.resets(), 0);
}

/** Ends the load. Exactly what was acknowledged must be stored, and each socket must have had it once. */
export async function audit(t, building, { finish, acknowledged, households, troubles }) {
  await finish();
  await building.manager.patch('/settings', { contactText: 'The trial is over.' });
  for (const household of households) await assertSeenBy(household, acknowledged);
  await withDatabase(building.env, (database) => assertStored(database, acknowledged));

  const counts = Object.entries(acknowledged).map(([kind, things]) => `${things.length} ${kind}`);
  t.diagnostic(`Acknowledged: ${counts.join(', ')}. None lost or doubled.`);
  t.diagnostic(
    `Tries repeated: ${troubles.unanswered} unanswered, ${troubles.unavailable.length} after a 503.`,
  );
}
