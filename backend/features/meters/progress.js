// How far each apartment has got in a period. It is kept in memory, and a change recounts its apartment alone.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { monthOf } from '@ras/rules/calendar';
import { createMutex } from '@ras/rules/support/mutex';
import { LRUCache } from 'lru-cache';
import { inTurns } from '../../platform/turns.js';
import { hasEarlyReadings, usualPeriod } from './calendar.js';
import { METERS_CHANGED } from './entries.js';
import { EXPORTED, exportedAs, exportedOtherwise, lastExport } from './export/record.js';
import { allApartments, figuresOf, isMissing, isOwed, sheetOf } from './sheet.js';

const PERIODS_KEPT = 4;

export const FILTERS = {
  all: () => true,
  missing: isMissing,
  suspicious: ({ suspicious }) => suspicious,
  late: ({ waiting }) => waiting?.rejectReason === 'window_closed',
  disputed: ({ waiting }) => waiting !== null && waiting.rejectReason !== 'window_closed',
  changed: (line, exported) => exportedAs(line, exported) !== null,
};
const LISTS = Object.keys(FILTERS);

const countLines = (lines, exported) =>
  Object.fromEntries(
    LISTS.map((name) => [name, lines.filter((line) => FILTERS[name](line, exported)).length]),
  );

function totalsOf(homes) {
  const totals = { ...countLines([]), apartments: 0, apartmentsMissing: 0 };
  for (const { counts } of homes) {
    for (const name of LISTS) totals[name] += counts[name];
    if (counts.all > 0) totals.apartments += 1;
    if (counts.missing > 0) totals.apartmentsMissing += 1;
  }
  return totals;
}

export function trackProgress({ db, feed }) {
  // After a start all code is cold, so the list, the count and what the caller does around them get a turn each.
  const apartmentsNow = feed.cached(['building.changed'], () => nextTurn().then(() => allApartments(db)));
  const earlyReadings = feed.cached(['settings.changed'], async () => new Map());
  const tallies = new LRUCache({
    max: PERIODS_KEPT,
    memoMethod: () => ({ stale: new Set(), hasNewExport: true, inTurn: createMutex() }),
  });

  feed.listen((events) => {
    for (const { type, data } of events) {
      if (type === EXPORTED) tallies.forEach((tally) => (tally.hasNewExport = true));
      if (type === METERS_CHANGED) tallies.forEach(({ stale }) => stale.add(data.apartmentId));
    }
  });

  /** Only an apartment that differed from the export before, or differs from this one, needs counting again. */
  async function takeExport(tally, period) {
    tally.hasNewExport = false;
    tally.exported = await lastExport(db, period);
    const differs = ([meterId, now]) => exportedOtherwise(meterId, now, tally.exported);
    for (const { apartment, counts, figures } of tally.homes?.values() ?? [])
      if (counts?.changed > 0 || figures?.some(differs)) tally.stale.add(apartment.id);
  }

  async function catchUp(tally, period) {
    const apartments = await apartmentsNow();
    if (tally.hasNewExport) await takeExport(tally, period);
    const isNewList = tally.apartments !== apartments;
    if (isNewList) {
      await nextTurn();
      const known = tally.homes ?? new Map();
      tally.homes = new Map(apartments.map((one) => [one.id, { ...known.get(one.id), apartment: one }]));
      tally.list = [...tally.homes.values()];
      for (const { apartment, counts } of tally.list) if (!counts) tally.stale.add(apartment.id);
      tally.apartments = apartments;
    } else if (tally.stale.size === 0) return;

    // A change that comes while these load marks its apartment again.
    for await (const ids of inTurns([...tally.stale])) {
      ids.forEach((id) => tally.stale.delete(id));
      const some = ids.flatMap((id) => tally.homes.get(id)?.apartment ?? []);
      for (const { apartment, lines } of await sheetOf(db, some, period)) {
        const counts = countLines(lines, tally.exported);
        const figures = lines.map((line) => [line.meter.id, figuresOf(line)]);
        Object.assign(tally.homes.get(apartment.id), { counts, figures, owes: lines.some(isOwed) });
      }
    }
    tally.counts = totalsOf(tally.list);
    if (isNewList) await nextTurn();
  }

  return {
    /** The period's `counts`, its last `exported` file, and `homes`: `[{ apartment, counts, owes }]` in order. */
    async of(period, { today }) {
      // Which entries count depends on the month, should the clock ever have run ahead.
      const key = `${period} ${monthOf(today)}`;
      const tally = tallies.memo(key);
      return tally.inTurn(async () => {
        try {
          await catchUp(tally, period);
        } catch (error) {
          Object.assign(tally, { apartments: null, homes: null, hasNewExport: true });
          throw error;
        }
        return { homes: tally.list, counts: tally.counts, exported: tally.exported };
      });
    },

    async usualPeriod(calendar) {
      const known = await earlyReadings();
      const key = `${calendar.coming} ${calendar.open}`;
      if (!known.has(key)) known.set(key, await hasEarlyReadings(db, calendar));
      return usualPeriod(db, calendar, known.get(key));
    },
  };
}
