import { RowProblem } from '../problems.js';

const MOST_LINES = 1000;
const MOST_LINE_NUMBERS = 20;

/**
 * Gathers rows into one bill for each apartment and month, and gives out only the whole ones: `{ apartmentId,
 * apartment, month, totalKop, lines, due?, hasOwnLabels? }`, each line with its `line` in the file.
 */
export function billDrafts(problems) {
  const byApartment = new Map();
  const rejectedApartments = new Set();
  const statedTotals = new Map();

  function hasWrongTotal(draft) {
    const { apartment, month, totalKop: sumKop } = draft;
    const wrong = statedTotals.get(draft)?.find(({ statedKop }) => statedKop !== sumKop);
    if (!wrong) return false;
    const lines = draft.lines.slice(0, MOST_LINE_NUMBERS).map(({ line }) => line);
    problems.add(wrong.line, {
      code: 'wrong_total',
      apartment,
      month,
      statedKop: wrong.statedKop,
      sumKop,
      lines,
    });
    return true;
  }

  function isWhole(draft) {
    if (draft.isRejected || rejectedApartments.has(draft.apartmentId) || hasWrongTotal(draft)) return false;
    if (draft.lines.length === 0) return false;
    if (!draft.doubtedBy) return true;
    const { apartment, month, doubtedBy: otherLine } = draft;
    problems.add(draft.lines[0].line, { code: 'bill_held_back', apartment, month, otherLine });
    return false;
  }

  return {
    draftFor({ id, number }, month) {
      if (!byApartment.has(id)) byApartment.set(id, new Map());
      const byMonth = byApartment.get(id);
      if (!byMonth.has(month))
        byMonth.set(month, { apartmentId: id, apartment: number, month, totalKop: 0, lines: [] });
      return byMonth.get(month);
    },

    rejectApartment: ({ id }) => rejectedApartments.add(id),

    addLine(draft, line) {
      if (draft.lines.length === MOST_LINES) throw new RowProblem('too_many_lines', { limit: MOST_LINES });
      // `push` would reserve room for 16 more lines in each of a great many bills.
      draft.lines = draft.lines.concat(line);
      draft.totalKop += line.amountKop;
    },

    // Of two different totals one is sure to be wrong, so no more are kept.
    stateTotal(draft, line, statedKop) {
      const [first, second] = statedTotals.get(draft) ?? [];
      if (!first) statedTotals.set(draft, [{ line, statedKop }]);
      else if (!second && first.statedKop !== statedKop)
        statedTotals.set(draft, [first, { line, statedKop }]);
    },

    stateDueDate(draft, line, date, value) {
      draft.due ??= { date, line };
      if (draft.due.date === date) return;
      throw new RowProblem('conflicting_values', { column: 'dueDate', value, otherLine: draft.due.line });
    },

    finish: () => [...byApartment.values()].flatMap((byMonth) => [...byMonth.values()].filter(isWhole)),
  };
}
