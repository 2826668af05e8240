import { sumOf } from '@ras/rules/lists';
import { anyOf, wordsOf } from '../../../platform/tables/words.js';
import { isNumber, leadsWithDigits, readDate, textIn, unreadable } from '../cells.js';
import { RowProblem } from '../problems.js';
import { amountReader } from '../table/amounts.js';
import { monthInCell, withMonths } from '../table/months.js';
import { KEY_ROLES, PLACE_ROLES, placedRows, rowsOfOurHouse } from '../table/places.js';
import { isPremises, premisesFinder } from '../table/premises.js';
import { billDrafts } from './drafts.js';
import { identify, signOfColumn } from './headings.js';
import { lineReader } from './lines.js';
import { categoryOf } from './services.js';
import { refine } from './settle.js';
import { billWarnings } from './warnings.js';

const STATED = ['debt', 'credit', 'due', 'dueCredit'];
const BALANCE = [...STATED, 'paid'];
const MONEY = ['amount', 'benefit', 'total', ...BALANCE];
const FIXED_ORDER = ['apartment', 'month', 'category', 'amount', 'total', 'label', 'dueDate'];
const NAMES_A_BILL = /кв|счет|л с/;
const WHOLE_BILL = anyOf(
  '(?:итого?|всего)?(?: ?(?:начислено|начислений|к оплате|по счету|по квитанции|за месяц|по (?:кв|квартире|л с|лицевому счету)(?: \\S+)?))*',
  '(?:bill )?total',
  '\\S+ итог',
);

/** Reads a file's rows one by one, keeping what a row's neighbours say about it. */
class BillRows {
  #sumKop = 0;
  #previousDraft = null;
  #ownerlessLine = null;
  #billsSinceTotals = 0;
  #totalsRows = 0;
  #lastRow = null;

  constructor(table, rows, amounts, session) {
    Object.assign(this, { table, amounts, problems: session.problems });
    this.service = table.column('category');
    this.charges = table.columnsOf('amount');
    this.stating = ['total', ...BALANCE].flatMap((role) =>
      table.column(role) ? [table.columnsOf(role)] : [],
    );
    const areNamedByService = Boolean(this.service) && !table.column('label')?.values.length;
    this.drafts = billDrafts(session.problems, { areNamedByService });
    this.find = premisesFinder(session.building.apartments, rows);
    this.linesOf = lineReader(table, amounts, session);
  }

  take(row) {
    this.#lastRow = row;
    if (row.isTotals) return this.#takeTotals(row);
    if (this.#isBareSum(row)) return;
    const found = {};
    if (this.problems.attempt(row.line, () => this.#read(row, found))) return;

    // A row that may belong to another apartment, or whose month is unknown, could leave a bill short.
    if (found.draft) found.draft.isRejected = true;
    else if (found.apartment) this.drafts.rejectApartment(found.apartment);
    else if (this.service || this.charges.length === 1) this.#doubtNeighbours(row);
  }

  #doubtNeighbours({ line, place, continues }) {
    if (!continues && (place.number || /^[\d -]+$/.test(place.account))) return;
    if (this.#previousDraft) this.#previousDraft.doubtedBy ??= line;
    this.#ownerlessLine = continues ? null : line;
  }

  #peek(read) {
    try {
      return read();
    } catch (problem) {
      if (problem instanceof RowProblem) return undefined;
      throw problem;
    }
  }

  #sumIn(row, columns) {
    let sumKop;
    for (const column of columns) {
      const amount = this.amounts.read(row, column);
      if (amount) sumKop = (sumKop ?? 0) + signOfColumn(column) * amount.kopecks;
    }
    return sumKop;
  }

  // With no word beside it, only adding up tells a sum from a charge that lost its other cells.
  #isBareSum(row) {
    if ((row.place.text && !row.continues) || textIn(row, this.service)) return false;
    if (!row.continues && row.place.account) return false;
    const kopecks = this.#peek(() => this.#netOf(row) ?? this.#sumIn(row, this.table.columnsOf('total')));
    const billKop = this.service && this.#previousDraft && sumOf(this.#previousDraft.lines, 'amountKop');
    return kopecks !== undefined && (kopecks === this.#sumKop || kopecks === billKop);
  }

  // A totals row that names its bill, or stands under it alone, is one more way to state that bill's total.
  #takeTotals(row) {
    const words = wordsOf(textIn(row, this.service));
    const isNamed = row.continues
      ? NAMES_A_BILL.test(words)
      : isPremises(row.place.text) || row.place.account;
    const isOfOneBill = isNamed || (row.continues && this.#billsSinceTotals === 1);
    this.#billsSinceTotals = 0;
    this.#totalsRows += 1;
    this.#peek(() => {
      const charged = this.#netOf(row);
      const kopecks = this.#sumIn(row, this.table.columnsOf('total')) ?? charged;
      if (
        !this.service ||
        !(words || row.continues) ||
        !WHOLE_BILL.test(words) ||
        !isOfOneBill ||
        !row.month?.date
      )
        return;
      // Under the last bill, a total with no apartment may be the whole file's.
      if (kopecks === undefined || (row.continues && charged === this.#sumKop)) return;
      const draft = this.drafts.draftFor(this.find(row.place, row.month.date), row.month.date, row.line);
      this.drafts.state(draft, {
        role: /к оплате/.test(words) ? 'payable' : 'total',
        line: row.line,
        kopecks,
      });
    });
  }

  /** Tells of a sole, last total that is not the file's, as when rows were lost or hidden by a filter. */
  totalWarnings() {
    const isSole = this.#totalsRows === 1 && this.#lastRow.isTotals && this.problems.state.count === 0;
    const statedKop = isSole ? this.#peek(() => this.#netOf(this.#lastRow)) : undefined;
    // Each row may have been rounded.
    if (statedKop === undefined || Math.abs(statedKop - this.#sumKop) <= this.#lastRow.line) return [];
    return [{ code: 'total_differs', statedKop, sumKop: this.#sumKop }];
  }

  #netOf(row) {
    const charged = this.#sumIn(row, this.charges);
    return charged === undefined
      ? charged
      : charged - Math.abs(this.#sumIn(row, this.table.columnsOf('benefit')) ?? 0);
  }

  #read(row, found) {
    const { line, place, month, fault } = row;
    this.#sumKop += this.#peek(() => this.#netOf(row)) ?? 0;
    if (row.continues && !this.service) throw unreadable('apartment', '');
    found.apartment = fault ? this.#peek(() => this.find(place)) : this.find(place, month.date);
    if (found.apartment && month.date) found.draft = this.drafts.draftFor(found.apartment, month.date, line);
    if (fault) throw fault;
    if (!month.date) readDate('month', month.text, () => month);

    const { draft } = found;
    if (draft !== this.#previousDraft) this.#billsSinceTotals += 1;
    this.#previousDraft = draft;
    draft.doubtedBy ??= this.#ownerlessLine;
    this.#ownerlessLine = null;
    if (!this.service) this.#refuseSecondRow(row, draft);
    const ownKop = this.#takeLines(row, draft);
    for (const columns of this.stating) {
      const [{ role }] = columns;
      // In a statement's row an empty cell is a zero.
      const kopecks =
        this.#sumIn(row, columns) ?? (!this.service && ['debt', 'paid'].includes(role) ? 0 : undefined);
      if (kopecks !== undefined) this.drafts.state(draft, { role, line, kopecks, ownKop });
    }
    const dueDate = textIn(row, this.table.column('dueDate'));
    if (dueDate) this.drafts.stateDueDate(draft, line, readDate('dueDate', dueDate), dueDate);
    return true;
  }

  #refuseSecondRow({ line, section }, draft) {
    const isOtherService = draft.section !== section && categoryOf(section.title ?? '');
    if (draft.line !== line && !isOtherService)
      throw new RowProblem('repeated_premises', { apartment: draft.apartment, otherLine: draft.line });
    draft.section = section;
  }

  #takeLines(row, draft) {
    const { line } = row;
    const isUnnamed = this.service && !textIn(row, this.service);
    const charged = isUnnamed ? this.#netOf(row) : undefined;
    // A row that names the apartment and no service heads its bill, and may hold the total.
    if (isUnnamed && !row.continues && (draft.line === line || charged === undefined)) {
      if (charged !== undefined) this.drafts.state(draft, { role: 'total', line, kopecks: charged });
      return undefined;
    }

    const { role, kopecks, lines, isLeftEmpty } = this.linesOf(row);
    if (role && kopecks !== undefined) this.drafts.state(draft, { role, line, kopecks });
    const statesMore = () => this.stating.some(([column]) => column.role !== 'total' && textIn(row, column));
    if (isLeftEmpty && !isUnnamed && !statesMore()) throw unreadable('amount', '');
    for (const charge of lines) {
      // A service that comes round again under an empty apartment starts the bill of a forgotten one.
      if (
        row.continues &&
        draft.lines[0]?.label === charge.label &&
        draft.lines[0].category === charge.category
      )
        throw unreadable('apartment', '');
      this.drafts.addLine(draft, charge);
    }
    return sumOf(lines, 'amountKop');
  }
}

function read(table, session, kind) {
  const money = table.columns.filter(({ role }) => MONEY.includes(role));
  const amounts = amountReader(table, money, 'kopecks', session);
  const headings = table.columns
    .filter(({ role }) => role === 'amount' || role === 'total')
    .map(({ heading }) => heading);
  const rows = withMonths(table, rowsOfOurHouse(placedRows(table, kind), session), { headings }, session);
  session.stopIfAsked();

  const reader = new BillRows(table, rows, amounts, session);
  // Each row is let go once read: the largest file's rows and bills would not fit in the thread together.
  table.rows.length = table.records.length = 0;
  for (rows.reverse(); rows.length > 0;) reader.take(rows.pop());
  const bills = reader.drafts.finish();
  session.warnings.push(...billWarnings(bills, table, amounts, session), ...reader.totalWarnings());
  if (table.column('paid') && !STATED.some(table.column)) session.warnings.push({ code: 'paid_alone' });
  const months = [...new Set(bills.map(({ month }) => month))].sort();
  const stating = bills.filter((bill) => (bill.broughtForwardKop ?? bill.amountDueKop) !== undefined);
  return {
    records: bills,
    facts: {
      unit: amounts.unit,
      unitAssumed: amounts.source === 'usual',
      totalKop: sumOf(bills, 'totalKop'),
      firstMonth: months[0] ?? null,
      lastMonth: months.at(-1) ?? null,
      statedBalances: stating.length,
      carriedKop: stating.reduce(
        (sum, bill) =>
          sum +
          (bill.amountDueKop === undefined ? bill.broughtForwardKop : bill.amountDueKop - bill.totalKop),
        0,
      ),
    },
  };
}

export const BILLS = {
  keys: KEY_ROLES,
  data: MONEY,
  identity: [...PLACE_ROLES, 'month', 'year', 'category', 'label'],
  identify,
  refine,
  read,
  isRecord: (row, table) => Boolean(categoryOf(textIn(row, table.column('category')))),

  withoutHeadings({ cells }) {
    const margin = cells.findIndex(Boolean);
    const [apartment, month = '', category = '', amount = ''] = cells.slice(margin);
    // A first row with one bad cell is still a record, not a title.
    const signs = [isPremises(apartment), monthInCell(month).date, categoryOf(category), isNumber(amount)];
    const isRecord =
      /\p{L}/u.test(category) && signs.filter(Boolean).length > 1 && leadsWithDigits(month + amount);
    return isRecord ? { roles: [...Array(margin).fill('skip'), ...FIXED_ORDER] } : null;
  },

  missing: (table) => [
    ...(KEY_ROLES.some(table.column) ? [] : ['apartment']),
    ...(table.column('amount') || (!table.column('category') && STATED.some(table.column)) ? [] : ['amount']),
  ],
};
