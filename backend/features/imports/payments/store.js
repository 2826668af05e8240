import { loadBankPayments, PAYMENTS_A_BATCH } from '../../bills/api.js';

async function importBatch(db, payments, { load, today, count, problems }) {
  const results = await loadBankPayments(db, payments, { load, today });
  results.forEach(({ outcome, isNew }, at) => {
    const { line, accountNo, paidOn, amountKop } = payments[at];
    if (outcome === 'refused')
      return problems.add(line, { code: 'future_date', column: 'date', value: paidOn });
    count(outcome);
    if (outcome !== 'unmatched') return undefined;
    if (isNew) count('newUnmatched');
    return problems.add(line, { code: 'unmatched_payment', value: accountNo, totalKop: amountKop });
  });
}

export const PAYMENTS_IMPORT = {
  name: 'payments',
  batchSize: { mostRecords: PAYMENTS_A_BATCH, mostRows: Infinity },
  counts: ['imported', 'unchanged', 'replaced', 'unmatched', 'newUnmatched'],
  importBatch,
};
