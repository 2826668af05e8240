import { defaultStatedOn, usualDueDate } from '@ras/rules/bill';
import { groupBy, sumOf } from '@ras/rules/lists';
import { timeOrderedId } from '../../platform/database/queries.js';
import { instant } from '../../platform/time.js';
import { lineChanges, lineOf } from './lines.js';

function carriedBy({ lines, amountDueKop, broughtForwardKop }) {
  return amountDueKop == null ? (broughtForwardKop ?? null) : amountDueKop - sumOf(lines, 'amountKop');
}

/** A debt that is stated again unchanged keeps its day, or each reload would swallow the payments since. */
function statement(stored, carriedKop, { today, statedOn: namedDay }) {
  if (carriedKop === null) return {};
  if (carriedKop === stored.carriedKop && (!namedDay || namedDay === stored.statedOn)) return {};
  const statedOn = namedDay && namedDay <= today ? namedDay : defaultStatedOn(stored.month, today);
  return { carriedKop, statedOn, statedAt: statedOn === today ? instant() : null };
}

const blankBill = ({ apartmentId, month }, today) => ({
  id: timeOrderedId(),
  apartmentId,
  month,
  totalKop: 0,
  dueDate: usualDueDate(month, today),
  firstIssuedOn: today,
  revision: -1,
  carriedKop: null,
  statedOn: null,
  statedAt: null,
  lines: [],
});

const revised = (stored, { lines, carriedKop, dueDate }, options) => ({
  ...stored,
  lines,
  totalKop: sumOf(lines, 'amountKop'),
  dueDate: dueDate ?? stored.dueDate,
  ...statement(stored, carriedKop, options),
  issuedAt: instant(),
  revision: stored.revision + 1,
  loadId: options.load.id,
});

function added(stored, file) {
  const part = Math.max(-1, ...stored.lines.map((line) => line.part)) + 1;
  return {
    ...file,
    lines: [...stored.lines, ...file.lines.map((line) => ({ ...line, part }))],
    carriedKop: file.carriedKop === null ? null : file.carriedKop + (stored.carriedKop ?? 0),
  };
}

function changesOf(stored, bill) {
  const change = (field) => (stored[field] === bill[field] ? null : { from: stored[field], to: bill[field] });
  return {
    totalKop: { from: stored.totalKop, to: bill.totalKop },
    lines: lineChanges(stored.lines, bill.lines),
    dueDate: change('dueDate'),
    carriedKop: change('carriedKop'),
    statedOn: change('statedOn'),
  };
}

const isNoChange = ({ lines, dueDate, carriedKop, statedOn }) =>
  lines.length === 0 && !dueDate && !carriedKop && !statedOn;

/** What a file's bill does to the one stored for its month: `{ outcome, changes?, bill? }`, with the `bill` to store. */
export function planBill(given, stored, options) {
  const file = { lines: given.lines.map(lineOf), carriedKop: carriedBy(given), dueDate: given.dueDate };
  if (!stored) return { outcome: 'imported', bill: revised(blankBill(given, options.today), file, options) };

  const holds = (lines) => lineChanges(lines, file.lines).length === 0;
  const hasSameLines = holds(stored.lines);
  const isPart = !hasSameLines && [...groupBy(stored.lines, 'part').values()].some(holds);
  if (isPart && options.mode !== 'replace') return { outcome: 'unchanged' };

  // A file with no charges only states the debt.
  const keepsLines = hasSameLines || file.lines.length === 0;
  const adds = options.mode === 'add' && !keepsLines;
  const wanted = keepsLines ? { ...file, lines: stored.lines } : file;
  const bill = revised(stored, adds ? added(stored, file) : wanted, options);
  const changes = changesOf(stored, bill);
  if (isNoChange(changes)) return { outcome: 'unchanged' };
  if (!options.mode) return { outcome: 'differs', changes };
  return { outcome: adds ? 'added' : 'replaced', changes, bill };
}
