import { groupBy } from '@ras/rules/lists';
import { formatReading } from '@ras/rules/reading';
import { planReadings, storeReadings } from '../../meters/api.js';

const DOUBTS = { swapped_meters: 'swapped_readings', no_change: 'unchanged_reading' };

const written = (value) => (value === null || value === undefined ? undefined : formatReading(value));

function take(row, { replace, count, problems, changes, notes }) {
  const { line, apartment, month, outcome, code, meter, warnings } = row;
  const about = {
    ...{
      apartment,
      month,
      meter: row.isWholeDevice ? 'electricity' : (meter?.type ?? row.type),
      value: row.serial,
    },
    ...{ reading: written(row.value), previous: written(row.previous), next: written(row.next) },
  };
  if (outcome === 'refused') return problems.add(line, { code, ...about });
  count({ new: 'imported', unchanged: 'unchanged', differs: replace ? 'replaced' : 'changed' }[outcome]);
  if (outcome === 'differs')
    changes.add(line, { code: 'reading_changed', ...about, current: written(row.current) });
  const [doubt] = warnings;
  if (!doubt) return undefined;
  const { suggestion } = doubt;
  return notes.add(line, {
    code: DOUBTS[doubt.code] ?? (suggestion ? 'mistyped_reading' : 'odd_reading'),
    ...about,
    suggestion,
  });
}

async function importBatch(db, records, options) {
  const { dryRun, viewer, replace } = options;
  for (const [period, own] of groupBy(records, 'period')) {
    const rows = own.flatMap(({ apartmentId, apartment, meters }) =>
      meters.map((meter) => ({ ...meter, apartmentId, apartment, month: period })),
    );
    const planned = await (dryRun ? planReadings : storeReadings)(db, { viewer, period, replace }, rows);
    for (const row of planned) take(row, options);
  }
}

export const READINGS_IMPORT = {
  name: 'readings',
  batchSize: { mostRecords: 10, mostRows: 10 },
  counts: ['imported', 'unchanged', 'replaced', 'changed'],
  importBatch,
};
