import { BILLS_A_BATCH, loadBills } from '../../bills/api.js';

const COUNTED_AS = {
  imported: 'imported',
  unchanged: 'unchanged',
  differs: 'changed',
  replaced: 'replaced',
  added: 'replaced',
};

async function importBatch(db, bills, { load, today, replace, add, statedOn, count, problems, changes }) {
  const mode = replace ? 'replace' : add ? 'add' : undefined;
  const results = await loadBills(db, bills, { load, today, mode, statedOn });
  results.forEach(({ outcome, reason, changes: change }, at) => {
    const { line, apartment, month } = bills[at];
    if (!reason) count(COUNTED_AS[outcome]);
    if (!change) return;
    const bill = { apartment, month, storedKop: change.totalKop.from, totalKop: change.totalKop.to };
    if (reason || outcome === 'differs') problems.add(line, { code: reason ?? 'bill_changed', ...bill });
    if (!reason) changes.add(line, { code: 'bill_changed', ...bill, changes: change });
  });
}

export const BILLS_IMPORT = {
  name: 'bills',
  batchSize: { mostRecords: BILLS_A_BATCH, mostRows: 150 },
  counts: ['imported', 'unchanged', 'replaced', 'changed'],
  importBatch,
};
