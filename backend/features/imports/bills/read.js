import { apartmentKey } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { sumOf } from '@ras/rules/lists';
import { memoize } from '@ras/rules/support/memoize';
import { parseMonth } from '@ras/rules/written-date';
import { readTable } from '../../../platform/tables/index.js';
import { TableRefusal } from '../../../platform/tables/refusal.js';
import { anyOf, wordsOf } from '../../../platform/tables/words.js';
import {
  apartmentNumberIn,
  dateOrProblem,
  isTotalsWord,
  leadsWithDigits,
  readCell,
  readOptionalDate,
  readText,
  startsWithNumber,
  unreadable,
  withoutZeroFraction,
} from '../cells.js';
import { problemList, RowProblem } from '../problems.js';
import { amountReader } from './amounts.js';
import { billDrafts } from './drafts.js';
import { BILL_LAYOUT, parseCategory } from './layout.js';
import { billWarnings } from './warnings.js';

const WHOLE_BILL = anyOf(
  '(?:итого|всего)(?: к оплате| по счету| по квартире)?',
  'к оплате',
  '(?:bill )?total',
);

function orThrow(amount) {
  if (amount instanceof RowProblem) throw amount;
  return amount;
}

/** Reads a file's rows one by one, keeping what a row's neighbours say about it. */
class BillRows {
  count = 0;
  #sumKop = 0;
  #previousDraft = null;
  #ownerless = null;

  constructor({ table, apartments, problems }) {
    const known = new Map(apartments.map((apartment) => [apartmentKey(apartment.number), apartment]));
    this.problems = problems;
    this.amounts = amountReader(table);
    this.drafts = billDrafts(problems);
    this.apartmentOf = memoize((text) => known.get(apartmentKey(withoutZeroFraction(text))));
    this.categoryOf = memoize(parseCategory);
    this.monthIn = memoize((text) => parseMonth(withoutZeroFraction(text)));
    this.namesTotals = memoize(isTotalsWord);
  }

  take(row) {
    const { fields } = row;
    const apartment = this.apartmentOf(fields.apartment);
    const month = this.#monthOf(fields);
    if (this.#isTotalsRow(row)) return this.#takeTotalsRow(row, apartment, month.date);
    if (this.#isRemark(row)) return;

    this.count += 1;
    const draft = apartment && month.date ? this.drafts.draftFor(apartment, month.date) : null;
    const isRead = this.problems.attempt(row.line, () => this.#read(row, apartment, month, draft));
    if (!isRead && draft) draft.isRejected = true;
    else if (!isRead && apartment) this.drafts.rejectApartment(apartment);
    this.#noteNeighbours(row, apartment, month.date, draft);
  }

  #monthOf({ month, year }) {
    const alone = this.monthIn(month);
    return alone.date || !year || !month ? alone : this.monthIn(`${month} ${year}`);
  }

  #isTotalsRow({ cells, fields }) {
    if ([fields.apartment, fields.month, fields.category].some(this.namesTotals)) return true;
    if (fields.category) return false;
    if (cells.some(isTotalsWord)) return true;
    if (fields.apartment || fields.month) return false;
    // With no word beside it, only adding up tells a sum from a charge that lost its other cells.
    const sumKop = this.amounts.peek(fields, fields.amount ? 'amount' : 'total');
    return sumKop !== undefined && [this.#sumKop, this.#previousDraft?.totalKop].includes(sumKop);
  }

  // A totals row that names its bill is one more way to state that bill's total.
  #takeTotalsRow({ line, fields }, apartment, month) {
    if (!apartment || !month || !WHOLE_BILL.test(wordsOf(fields.category))) return;
    const totalKop = this.amounts.peek(fields, fields.total ? 'total' : 'amount');
    if (totalKop !== undefined)
      this.drafts.stateTotal(this.drafts.draftFor(apartment, month), line, totalKop);
  }

  // Section titles, signatures and print dates.
  #isRemark({ cells, fields, fault }) {
    if (fault?.code === 'other_separator' || leadsWithDigits(fields.amount)) return false;
    if (this.categoryOf(fields.category) || this.apartmentOf(fields.apartment)) return false;
    return !startsWithNumber(fields.apartment) || cells.filter(Boolean).length === 1;
  }

  #read(row, apartment, month, draft) {
    const { line, fields, fault } = row;
    const amount = this.amounts.read(row, 'amount');
    const total = fields.total ? this.amounts.read(row, 'total') : null;
    if (typeof amount === 'number') this.#sumKop += amount;

    if (fault) throw new RowProblem(fault.code, fault);
    if (!apartment && !apartmentNumberIn(fields.apartment)) throw unreadable('apartment', fields.apartment);
    if (!apartment) throw new RowProblem('unknown_apartment', { value: fields.apartment });
    dateOrProblem(month, 'month', fields.month);

    if (fields.category || fields.amount || total === null) {
      const { category, label } = readCell(fields, 'category', this.categoryOf);
      const ownLabel = readText(fields, 'label', LIMITS.name);
      this.drafts.addLine(draft, { line, category, label: ownLabel || label, amountKop: orThrow(amount) });
      if (ownLabel) draft.hasOwnLabels = true;
    }
    if (total !== null) this.drafts.stateTotal(draft, line, orThrow(total));
    if (fields.dueDate)
      this.drafts.stateDueDate(draft, line, readOptionalDate(fields, 'dueDate'), fields.dueDate);
  }

  // A row whose apartment can't be read, as under merged cells, may belong to the bill above or below it.
  #noteNeighbours({ line, cells, fields, fault }, apartment, month, draft) {
    const mayBeShifted = fault && (fault.code === 'other_separator' || cells[0] !== fields.apartment);
    const isOwnerless = mayBeShifted || (!apartment && !apartmentNumberIn(fields.apartment));
    const ownerless = isOwnerless ? { line, month } : this.#ownerless;
    const neighbour = isOwnerless ? this.#previousDraft : draft;
    if (ownerless && neighbour && (ownerless.month ?? neighbour.month) === neighbour.month) {
      neighbour.doubtedBy ??= ownerless.line;
    }
    this.#ownerless = isOwnerless ? ownerless : null;
    if (!isOwnerless) this.#previousDraft = draft;
  }
}

/** The whole bills in a file, for the building's `apartments` (`{ id, number }`), and what is wrong in it. */
export function readBills(bytes, { apartments }) {
  const table = readTable(bytes, BILL_LAYOUT);
  const problems = problemList();
  const rows = new BillRows({ table, apartments, problems });
  table.forEachRow((row) => rows.take(row));
  if (rows.count === 0) throw new TableRefusal('no_rows');

  const bills = rows.drafts.finish();
  const { unit, isUnitAssumed } = rows.amounts;
  const months = [...new Set(bills.map(({ month }) => month))].sort();
  return {
    records: bills,
    problems: problems.summary(),
    ignoredHeadings: table.ignoredHeadings,
    warnings: billWarnings(bills, unit),
    facts: {
      unit,
      unitAssumed: isUnitAssumed,
      totalKop: sumOf(bills, 'totalKop'),
      firstMonth: months[0] ?? null,
      lastMonth: months.at(-1) ?? null,
    },
  };
}
