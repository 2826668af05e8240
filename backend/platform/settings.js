import { to } from './events/audiences.js';
import { publish } from './events/log.js';
import { versionOf } from './versions.js';

const SETTINGS_CHANGED = 'settings.changed';
const FIELDS = [
  'associationName',
  'contactText',
  'emergencyPhone',
  'privacyUrl',
  'timeZone',
  'meterWindowStart',
  'meterWindowEnd',
  'bank',
];

export async function readSettings(db) {
  const row = await db.selectFrom('settings').select(FIELDS).executeTakeFirstOrThrow();
  return { ...row, bank: JSON.parse(row.bank), version: versionOf(row) };
}

export const cachedSettings = (db, feed) => feed.cached([SETTINGS_CHANGED], () => readSettings(db));

export async function changeSettings(tx, changes) {
  if (Object.keys(changes).length === 0) return;
  await tx.updateTable('settings').set(changes).execute();
  await publish(tx, to.everyone, SETTINGS_CHANGED);
}

/** Apps keep the settings until told of a change, and this one comes with a restart. */
export async function notePaymentsEnabled({ db, write }, enabled) {
  const { hadPayments } = await db.selectFrom('settings').select('hadPayments').executeTakeFirstOrThrow();
  if (hadPayments === Number(enabled)) return;
  await write(async (tx) => {
    await tx
      .updateTable('settings')
      .set({ hadPayments: Number(enabled) })
      .execute();
    if (hadPayments !== null) await publish(tx, to.everyone, SETTINGS_CHANGED);
  });
}
