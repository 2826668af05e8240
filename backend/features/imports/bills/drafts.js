import { RowProblem } from '../problems.js';

const MOST_LINES = 1000;
const MOST_LINE_NUMBERS = 20;

/** Gathers rows into one bill for each apartment and month, and gives out only the whole ones. */
export function billDrafts(problems) {
  const drafts = new Map();
  const rejectedApartments = new Set();

  function wrongTotal(draft) {
    const [statedKop, line] =
      [...(draft.statedTotals ?? [])].find(([total]) => total !== draft.totalKop) ?? [];
    if (!line) return false;
    const { apartment, month, totalKop: sumKop, lineNumbers: lines } = draft;
    problems.add(line, { code: 'wrong_total', apartment, month, statedKop, sumKop, lines });
    return true;
  }

  function isWhole(draft) {
    if (draft.isRejected || rejectedApartments.has(draft.apartmentId) || wrongTotal(draft)) return false;
    if (draft.lines.length === 0) return false;
    if (!draft.doubtedBy) return true;
    const { apartment, month, doubtedBy: otherLine } = draft;
    problems.add(draft.lineNumbers[0], { code: 'bill_held_back', apartment, month, otherLine });
    return false;
  }

  return {
    draftFor({ id, number }, month) {
      const key = `${id} ${month}`;
      if (!drafts.has(key)) {
        drafts.set(key, {
          apartmentId: id,
          apartment: number,
          month,
          totalKop: 0,
          lines: [],
          lineNumbers: [],
        });
      }
      return drafts.get(key);
    },

    rejectApartment: ({ id }) => rejectedApartments.add(id),

    addLine(draft, line, billLine) {
      if (draft.lines.length === MOST_LINES) throw new RowProblem('too_many_lines', { limit: MOST_LINES });
      draft.lines.push(billLine);
      draft.totalKop += billLine.amountKop;
      if (draft.lineNumbers.length < MOST_LINE_NUMBERS) draft.lineNumbers.push(line);
    },

    stateTotal(draft, line, totalKop) {
      draft.statedTotals ??= new Map();
      if (!draft.statedTotals.has(totalKop)) draft.statedTotals.set(totalKop, line);
    },

    stateDueDate(draft, line, dueDate, value) {
      draft.due ??= { dueDate, line };
      if (draft.due.dueDate === dueDate) return;
      throw new RowProblem('conflicting_values', { column: 'dueDate', value, otherLine: draft.due.line });
    },

    finish() {
      return [...drafts.values()].filter(isWhole).map((draft) => ({
        line: draft.lineNumbers[0],
        apartmentId: draft.apartmentId,
        apartment: draft.apartment,
        month: draft.month,
        dueDate: draft.due?.dueDate ?? null,
        totalKop: draft.totalKop,
        lines: draft.lines,
        hasOwnLabels: Boolean(draft.hasOwnLabels),
      }));
    },
  };
}
