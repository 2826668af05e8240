import { sumOf } from '@ras/rules/lists';
import { RowProblem } from '../problems.js';
import { subtotalSifter } from './subtotals.js';

const MOST_LINES = 1000;
const MOST_LINE_NUMBERS = 20;
const BALANCE_ROLES = ['debt', 'credit', 'paid', 'due', 'dueCredit', 'payable'];

const figuresOf = (draft, role) => (draft.figures ?? []).filter((figure) => figure.role === role);
const areEqual = (figures) => figures.every(({ kopecks }) => kopecks === figures[0].kopecks);

/**
 * A figure stated on a bill's rows is either the whole bill's, repeated or not, or each service's own.
 * Undefined when none is stated.
 */
function stated(draft, role, ownRoles = []) {
  const figures = figuresOf(draft, role);
  if (figures.length === 0) return undefined;
  return areEqual(figures) && !ownRoles.includes(role) ? figures[0].kopecks : sumOf(figures, 'kopecks');
}

/** The figures that most bills state for each service, so that two equal ones are no repetition either. */
function rolesOfEachService(drafts) {
  const stating = drafts.filter(({ figures }) => figures?.length > 1);
  return BALANCE_ROLES.filter((role) => {
    const telling = stating
      .map((draft) => figuresOf(draft, role))
      .filter((figures) => figures.length > 1 && figures.some(({ kopecks }) => kopecks !== 0));
    return telling.length > 0 && telling.filter(areEqual).length * 2 <= telling.length;
  });
}

// The accountant adds up unrounded charges, so their total may be a kopeck or two from ours.
function absorbRounding(draft, differenceKop) {
  const rounded = draft.lines.filter(({ isRounded }) => isRounded);
  if (rounded.length === 0 || Math.abs(differenceKop) > Math.ceil(rounded.length / 2)) return false;
  rounded.at(-1).amountKop += differenceKop;
  return true;
}

function wrongTotal(draft) {
  const totals = figuresOf(draft, 'total');
  const sumKop = sumOf(draft.lines, 'amountKop');
  const ownLines = totals.filter(({ kopecks, ownKop }) => kopecks === ownKop).map(({ line }) => line);
  const isEachRowsOwn = draft.lines.every(
    ({ line, amountKop }) => amountKop === 0 || ownLines.includes(line),
  );
  const wrong = totals.find(
    ({ line, kopecks }) => kopecks !== sumKop && !(isEachRowsOwn && ownLines.includes(line)),
  );
  if (!wrong || (stated(draft, 'total') === wrong.kopecks && absorbRounding(draft, wrong.kopecks - sumKop)))
    return null;
  const lines = [...new Set(draft.lines.map(({ line }) => line))].slice(0, MOST_LINE_NUMBERS);
  return { code: 'wrong_total', line: wrong.line, statedKop: wrong.kopecks, sumKop, lines };
}

const net = (owed, overpaid) =>
  (owed ?? overpaid) === undefined ? undefined : (owed ?? 0) - Math.abs(overpaid ?? 0);

function balanceOf(draft, ownRoles) {
  const [debt, credit, paid, due, dueCredit, payable] = BALANCE_ROLES.map((role) =>
    stated(draft, role, ownRoles),
  );
  const opening = net(debt, credit);
  return {
    broughtForwardKop: opening === undefined ? undefined : opening - Math.abs(paid ?? 0),
    amountDueKop: net(due ?? payable, dueCredit),
    isComplete: opening !== undefined && paid !== undefined,
  };
}

// "К оплате" on a row of its own is the bill's total, unless the bill also states a debt or another total.
function settlePayable(draft) {
  if (draft.figures?.every(({ role }) => role === 'payable'))
    for (const figure of draft.figures) figure.role = 'total';
}

/** Gathers rows into one bill for each apartment and month, and gives out only the whole ones. */
export function billDrafts(problems, { areNamedByService }) {
  const drafts = new Map();
  const rejectedApartments = new Set();
  const sift = subtotalSifter();

  function toBill(draft, ownRoles) {
    if (areNamedByService) {
      const { lines, totals } = sift(draft.lines);
      draft.lines = lines;
      if (totals.length > 0) draft.figures = totals.concat(draft.figures ?? []);
    }
    const { apartmentId, apartment, month, line, lines, doubtedBy } = draft;
    const report = (problem) => problems.add(problem.line ?? line, { apartment, month, ...problem }) ?? [];
    if (draft.isRejected || rejectedApartments.has(apartmentId)) return [];
    settlePayable(draft);
    const wrong = wrongTotal(draft);
    if (wrong) return report(wrong);

    const { isComplete, broughtForwardKop, amountDueKop } = balanceOf(draft, ownRoles);
    if (lines.length === 0 && (broughtForwardKop ?? amountDueKop) === undefined) return [];
    if (doubtedBy) return report({ code: 'bill_held_back', otherLine: doubtedBy });
    const totalKop = sumOf(lines, 'amountKop');
    const sumKop = broughtForwardKop + totalKop;
    // Paper bills ask for nothing from those in credit.
    const isNothingDue = isComplete && amountDueKop === 0 && sumKop < 0;
    if (isComplete && !isNothingDue && Math.abs(amountDueKop - sumKop) > lines.length)
      return report({ code: 'wrong_due', statedKop: amountDueKop, sumKop });
    return {
      ...{ line, apartmentId, apartment, month, totalKop, dueDate: draft.due?.date },
      lines,
      broughtForwardKop,
      amountDueKop: isNothingDue ? undefined : amountDueKop,
    };
  }

  return {
    draftFor({ id, number }, month, line) {
      const key = `${id} ${month}`;
      if (!drafts.has(key)) drafts.set(key, { apartmentId: id, apartment: number, month, line, lines: [] });
      return drafts.get(key);
    },

    rejectApartment: ({ id }) => rejectedApartments.add(id),

    addLine(draft, line) {
      if (draft.lines.length === MOST_LINES) throw new RowProblem('too_many_lines', { limit: MOST_LINES });
      // `push` would reserve room for 16 more lines in each of a great many bills.
      draft.lines = draft.lines.concat(line);
    },

    /** Notes `{ role, line, kopecks }`: a total, with the row's `ownKop`, or a figure of the balance. */
    state(draft, figure) {
      if (draft.figures?.length > 2 * MOST_LINES)
        throw new RowProblem('too_many_lines', { limit: MOST_LINES });
      draft.figures = (draft.figures ?? []).concat(figure);
    },

    stateDueDate(draft, line, date, value) {
      draft.due ??= { date, line };
      if (draft.due.date === date) return;
      throw new RowProblem('conflicting_values', { column: 'dueDate', value, otherLine: draft.due.line });
    },

    finish() {
      const all = [...drafts.values()];
      const ownRoles = rolesOfEachService(all);
      return all.flatMap((draft) => toBill(draft, ownRoles));
    },
  };
}
