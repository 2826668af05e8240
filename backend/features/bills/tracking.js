import { ALL_MONTHS } from '@ras/rules/balance';
import { prepared } from '../../platform/database/queries.js';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { dateIn } from '../../platform/time.js';
import { refuseIfMovedOn, versionOf } from '../../platform/versions.js';

const selectSettings = prepared((db) =>
  db
    .selectFrom('settings')
    .select(['timeZone', 'bank', 'hadPayments', 'trackedFrom', 'trackedByHand'])
    .select((eb) => eb.selectFrom('bankPayments').select('id').limit(1).as('bankPaymentId')),
);

/** With no provider and no register nobody here learns what is paid, so only the manager's own choice holds then. */
const isTracking = (row) => Boolean(row.hadPayments || row.bankPaymentId || row.trackedByHand);

/** What every balance depends on, beside its apartment's own bills and payments. */
export async function circumstances(db) {
  const [row] = await selectSettings(db);
  return {
    timeZone: row.timeZone,
    today: dateIn(row.timeZone),
    bank: JSON.parse(row.bank),
    trackedFrom: isTracking(row) ? row.trackedFrom : null,
  };
}

async function track(tx, changes) {
  await tx.updateTable('settings').set(changes).execute();
  await publish(tx, to.members, 'tracking.changed');
}

/** For when a provider or a register appears. Earlier bills were paid in ways that were never reported here. */
export async function startTracking(tx) {
  const [{ trackedFrom, timeZone }] = await selectSettings(tx);
  if (trackedFrom !== null) return;
  const { newest } = await tx
    .selectFrom('bills')
    .select(({ fn }) => fn.max('month').as('newest'))
    .where('month', '<=', dateIn(timeZone))
    .executeTakeFirst();
  await track(tx, { trackedFrom: newest ?? ALL_MONTHS });
}

/** For when a register is taken back: if it was the only one, the next starts afresh. */
export async function reviewTracking(tx) {
  const [row] = await selectSettings(tx);
  if (!isTracking(row)) await track(tx, { trackedFrom: null });
}

export async function describeTracking(db) {
  const { trackedFrom } = await circumstances(db);
  return {
    tracked: trackedFrom !== null,
    fromMonth: trackedFrom === ALL_MONTHS ? null : trackedFrom,
    version: versionOf(trackedFrom),
  };
}

export async function changeTracking(tx, { fromMonth, version }) {
  refuseIfMovedOn(version, (await describeTracking(tx)).version);
  await track(tx, { trackedFrom: fromMonth ?? ALL_MONTHS, trackedByHand: 1 });
  return describeTracking(tx);
}
