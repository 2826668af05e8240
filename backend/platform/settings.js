import { to } from './events/audiences.js';
import { publish } from './events/log.js';

const SETTINGS_CHANGED = 'settings.changed';
const FIELDS = [
  'associationName',
  'contactText',
  'privacyUrl',
  'timeZone',
  'meterWindowStart',
  'meterWindowEnd',
];

export const readSettings = (db) => db.selectFrom('settings').select(FIELDS).executeTakeFirstOrThrow();

export const cachedSettings = (db, feed) => feed.cached([SETTINGS_CHANGED], () => readSettings(db));

export async function changeSettings(tx, changes) {
  if (Object.keys(changes).length === 0) return;
  await tx.updateTable('settings').set(changes).execute();
  await publish(tx, to.everyone, SETTINGS_CHANGED);
}
