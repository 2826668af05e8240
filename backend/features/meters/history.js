import { addMonths } from '@ras/rules/calendar';
import { groupBy } from '@ras/rules/lists';
import { selectPage } from '../../platform/paging.js';
import { HISTORY_MONTHS, horizon, loadMeter } from './load.js';
import { formatOrNull, phonesOf, presenterFor } from './present.js';

// Bounds the answer, whatever a household has sent.
const MOST_ENTRIES = 500;

function entriesOf(db, meter) {
  const { tomorrow, thisMonth } = horizon();
  return db
    .selectFrom('meterEntries')
    .selectAll()
    .where('meterId', '=', meter.id)
    .where((eb) => eb('createdAt', '<=', tomorrow).or('period', '<=', thisMonth));
}

export async function listReadings(db, viewer, meter, paging) {
  const readings = entriesOf(db, meter).where('kind', '=', 'reading');
  const order = { createdAt: 'string', position: 'integer', id: 'string' };
  const page = await selectPage(readings, paging, order, 'desc');
  const present = presenterFor(viewer, meter.apartmentId, await phonesOf(db, page.items));
  return { ...page, items: page.items.map(present.entry) };
}

/** A year of months, newest first, each with its use and all that was sent or changed in it. */
export async function meterHistory(db, viewer, meter, { latest, coming }) {
  const loaded = await loadMeter(db, meter.id, latest);
  const year = Array.from({ length: HISTORY_MONTHS }, (_, back) => addMonths(latest, -back));
  const entries = await entriesOf(db, meter)
    .where('period', '>=', year.at(-1))
    .where('period', '<=', coming)
    .orderBy('period', 'desc')
    .orderBy('position', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MOST_ENTRIES)
    .execute();
  const byPeriod = groupBy(entries, 'period');
  const present = presenterFor(viewer, meter.apartmentId, await phonesOf(db, entries));
  const periods = coming > latest && byPeriod.has(coming) ? [coming, ...year] : year;
  return {
    months: periods.map((period) => {
      const { use, days, closing } = loaded.ledger.month(period);
      return {
        ...present.month(loaded, period),
        use: formatOrNull(use),
        days,
        value: formatOrNull(use === null ? null : closing.value),
        entries: (byPeriod.get(period) ?? []).map(present.entry),
      };
    }),
  };
}
