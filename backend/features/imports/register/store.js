import { groupBy } from '@ras/rules/lists';
import { formatShort } from '@ras/rules/reading';
import {
  addApartments,
  addLinks,
  apartmentsByKey,
  endLinks,
  linksOfApartments,
  updateApartments,
  updateLinks,
} from '../../building/api.js';
import { planMeters, storeMeters } from '../../meters/api.js';
import { planDetails, planLinks } from './changes.js';

const METER_PROBLEMS = {
  retired: { code: 'meter_retired' },
  repeated_serial: { code: 'repeated_serial' },
  no_value: { code: 'missing_value', column: 'value' },
};

const hasAny = (fields) => Object.keys(fields).length > 0;

/** Gives each record's `home`: its stored row, or a new one. */
async function withHomes(db, records, { dryRun, count }) {
  const stored = await apartmentsByKey(
    db,
    records.map(({ key }) => key),
  );
  const missing = records.filter(({ key }) => !stored.has(key));
  const rows = missing.map(({ number, details }) => ({ number, ...details }));
  // In a preview nothing is stored under such an id, so all that the premises hold counts as new.
  const created = dryRun
    ? rows.map((row) => ({ ...row, id: `new ${row.number}` }))
    : await addApartments(db, rows);
  missing.forEach(({ key }, at) => stored.set(key, created[at]));
  count('newApartments', created.length);
  return records.map((record) => ({
    ...record,
    home: stored.get(record.key),
    gains: missing.includes(record),
  }));
}

function reportChanges(record, listed, changes) {
  for (const { line, ...change } of listed) changes.add(line, { ...change, apartment: record.home.number });
  record.differs ||= listed.length > 0;
}

async function importDetails(db, records, { dryRun, replace, count, changes, notes }) {
  const updates = records.flatMap((record) => {
    const { fills, differs, mayBeOther, listed } = planDetails(record, record.home);
    reportChanges(record, listed, changes);
    record.isHeld = mayBeOther && !replace;
    if (record.isHeld) {
      notes.add(record.line, { code: 'maybe_other_premises', apartment: record.home.number });
      return [];
    }
    count('filled', Object.keys(fills).length);
    record.gains ||= hasAny(fills);
    const fields = { ...fills, ...(replace && differs) };
    return hasAny(fields) ? { id: record.home.id, ...fields } : [];
  });
  if (!dryRun) await updateApartments(db, updates);
}

async function importLinks(db, records, options) {
  const { dryRun, replace, count, changes, notes } = options;
  const stored = groupBy(
    await linksOfApartments(
      db,
      records.map(({ home }) => home.id),
    ),
    'apartmentId',
  );
  const [added, updated, ended] = [[], [], []];
  for (const record of records) {
    const { id: apartmentId, number: apartment } = record.home;
    const plan = planLinks(record, stored.get(apartmentId) ?? [], options);
    reportChanges(record, plan.listed, changes);
    for (const { line, phone } of plan.unlinked)
      notes.add(line, { code: 'phone_unlinked', apartment, phone });
    if (plan.mayBeSold) notes.add(record.line, { code: 'maybe_sold', apartment });
    const filled = plan.updates.filter(({ fills }) => hasAny(fills)).length;
    count('filled', filled);
    record.gains ||= plan.added.length + filled > 0;
    added.push(...plan.added.map((link) => ({ apartmentId, ...link })));
    for (const { userId, fills, differs } of plan.updates) {
      const fields = { ...fills, ...(replace && differs) };
      if (hasAny(fields)) updated.push({ apartmentId, userId, ...fields });
    }
    if (replace) ended.push(...plan.gone.map(({ userId }) => ({ apartmentId, userId })));
  }
  count('newLinks', added.length);
  if (dryRun) return;
  await addLinks(db, added);
  await updateLinks(db, updated);
  await endLinks(db, ended);
}

async function importMeters(db, records, { dryRun, replace, count, problems, changes, notes }) {
  const rows = records.flatMap((record) =>
    record.meters.map((meter) => ({ ...meter, apartmentId: record.home.id })),
  );
  const byId = new Map(records.map((record) => [record.home.id, record]));
  for (const planned of await (dryRun ? planMeters : storeMeters)(db, rows, { replace })) {
    const { line, outcome, type: meter, serial } = planned;
    const record = byId.get(planned.apartmentId);
    const about = { apartment: record.home.number, meter, value: serial };
    if (METER_PROBLEMS[outcome]) problems.add(line, { ...METER_PROBLEMS[outcome], ...about });
    if (outcome === 'has_readings') notes.add(line, { code: 'meter_has_readings', ...about });
    if (outcome === 'new') count('newMeters');
    const made = outcome === 'has_readings' ? [] : planned.changes;
    const filled = made.filter(({ from }) => from === null).length;
    count('filled', filled);
    record.gains ||= outcome === 'new' || filled > 0;
    const listed = made
      .filter(({ from }) => from !== null)
      .map(({ field: column, ...values }) => {
        const [from, to] = [values.from, values.to].map((value) =>
          column === 'value' ? formatShort(value) : value,
        );
        return { line, code: 'meter_changed', meter, column, from, to };
      });
    reportChanges(record, listed, changes);
  }
}

/** Adds what is new and fills what is empty. What differs is listed, and changed only with `replace`. */
async function importBatch(db, batch, options) {
  const records = await withHomes(db, batch, options);
  await importDetails(db, records, options);
  const sure = records.filter(({ isHeld }) => !isHeld);
  if (sure.length > 0) {
    await importLinks(db, sure, options);
    await importMeters(db, sure, options);
  }
  for (const { gains, differs } of records) {
    if (differs) options.count(options.replace ? 'replaced' : 'changed');
    if (gains && !(differs && options.replace)) options.count('imported');
    if (!gains && !differs) options.count('unchanged');
  }
}

export const REGISTER_IMPORT = {
  name: 'register',
  batchSize: { mostRecords: 25, mostRows: 45 },
  counts: [
    'imported',
    'unchanged',
    'replaced',
    'changed',
    'newApartments',
    'newLinks',
    'newMeters',
    'filled',
  ],
  importBatch,
};
