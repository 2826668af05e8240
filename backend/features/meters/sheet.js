// The building in one period: apartments in order, each with a line for each meter.
import { groupBy, idsOf } from '@ras/rules/lists';
import { devicesOf, shownType } from '@ras/rules/meter';
import { loadPeriod } from './load.js';

export async function allApartments(db) {
  const apartments = await db
    .selectFrom('apartments')
    .select(['id', 'number', 'numberKey', 'sortKey', 'entrance', 'accountNo'])
    .execute();
  return apartments.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

function lineOf({ meter, ledger }, period, neighbours) {
  const month = ledger.month(period);
  const isQuestioned = month.sent && month.closing.warnings !== null && month.closing.review === null;
  return {
    meter,
    ledger,
    month,
    serial: ledger.deviceIn(period).serial,
    shownType: shownType(meter, neighbours),
    suspicious: isQuestioned || month.use < 0,
    waiting: ledger.waitingIn(period),
  };
}

/** Whether a period has a value of this meter, counted or waiting. That keeps a retired meter in it. */
export const hasValueIn = ({ ledger }, period) =>
  ledger.month(period).use !== null || ledger.waitingIn(period) !== null;

const belongs = (line, period) =>
  (line.meter.retiredAt === null && period >= line.meter.firstPeriod) || hasValueIn(line, period);

/** `[{ apartment, lines }]` for a few dozen apartments. */
export async function sheetOf(db, apartments, period) {
  const ids = idsOf(apartments);
  const loaded = await loadPeriod(db, ids, period);
  const byId = new Map(loaded.map((one) => [one.meter.id, one]));
  const meters = groupBy(
    loaded.map(({ meter }) => meter),
    'apartmentId',
  );
  return apartments.map((apartment) => {
    const own = meters.get(apartment.id) ?? [];
    const inUse = own.filter(({ retiredAt }) => retiredAt === null);
    const lines = devicesOf(own)
      .flat()
      .map(({ id }) => lineOf(byId.get(id), period, inUse));
    return { apartment, lines: lines.filter((line) => belongs(line, period)) };
  });
}

export const isMissing = ({ meter, month }) => !month.sent && meter.retiredAt === null;

/** Whoever waits for staff's verdict has sent their reading, and is not reminded. */
export const isOwed = (line) => isMissing(line) && line.waiting === null;

export const NO_FIGURES = [null, null];

/** What the accountant bills from, as `[value, use]`. Both are null while the month has neither. */
export const figuresOf = ({ month }) => (month.use === null ? NO_FIGURES : [month.closing.value, month.use]);
