import { groupBy } from '@ras/rules/lists';
import { parseAmount } from '@ras/rules/money';
import { wordsOf } from '../../../platform/tables/words.js';
import { textIn } from '../cells.js';
import { parseRubles } from '../table/amounts.js';
import { doubt, mostly, settle } from '../table/columns.js';
import { monthsIn } from '../table/months.js';
import { moneyUnitOf } from '../table/vocabulary.js';
import { ADJUSTMENT, signOfColumn } from './headings.js';
import { categoryOf } from './services.js';

const ROWS_LOOKED_AT = 300;
const ROUNDING_KOP = 2;

// The unit makes no difference to whether figures add up.
const figureIn = (row, column) =>
  signOfColumn(column) * (parseRubles(textIn(row, column), new Set(',')).kopecks ?? 0);
const sumIn = (row, columns) => columns.reduce((sum, column) => sum + figureIn(row, column), 0);
const isAdjustment = ({ heading }) => ADJUSTMENT.test(wordsOf(heading));

/** True when `total` is the sum of `added` less `taken` in most rows where the columns `about` hold anything. */
function addsUp(table, total, { added, taken = [], about }) {
  const rows = table.records.filter((row) => about.some((column) => /[1-9]/.test(textIn(row, column))));
  return mostly(
    rows.slice(0, ROWS_LOOKED_AT),
    (row) => Math.abs(sumIn(row, added) - sumIn(row, taken) - figureIn(row, total)) <= ROUNDING_KOP,
  );
}

function settleNames(table) {
  const [first, second] = table.columnsOf('category');
  if (second && !table.column('label'))
    settle(/категор|category/.test(wordsOf(second.heading)) ? first : second, 'label');
  const isService = (column) =>
    (!column.role || column.role === 'label') && mostly(column.values, categoryOf);
  const services = !first && table.columns.find(isService);
  if (services) settle(services, 'category');
  // A lone "Срок" or "Due" may head a sum as well as a date.
  for (const column of table.columnsOf('dueDate'))
    if (column.values.some((value) => /^\d+[.,]\d\d$/.test(value))) doubt(column);
}

// "Начислено" is a charge beside a penalty, and a sum beside the services themselves.
function settleCharges(table) {
  const amounts = table.columnsOf('amount');
  for (const column of table.columnsOf('total').filter(({ subject }) => categoryOf(subject ?? ''))) {
    const category = categoryOf(column.subject);
    settle(column, amounts.some(({ subject }) => categoryOf(subject ?? '') === category) ? 'skip' : 'amount');
  }

  const charges = table.columnsOf('amount').filter((column) => !isAdjustment(column));
  const [plain, named] = [false, true].map((isNamed) =>
    charges.filter(({ subject }) => Boolean(subject) === isNamed),
  );
  const unknown = table.columns.filter(({ role, holdsFigures }) => !role && holdsFigures);
  const sums = [named, [...named, ...unknown], [...named, ...unknown, ...amounts.filter(isAdjustment)]];
  for (const column of plain) {
    const isSum = (added) => added.length > 0 && addsUp(table, column, { added, about: [column] });
    if (!table.column('category') && sums.some(isSum)) settle(column, 'total');
    else if (plain.length > 1 || named.length > 0) doubt(column);
  }
  const months = new Set(table.columnsOf('amount').flatMap(({ heading }) => monthsIn(heading)));
  if (months.size > 1) table.columnsOf('amount').forEach((column) => doubt(column));
}

// A service that has only a volume or a rate may be a charge, as under "Содержание, 25 руб./м²".
function doubtLoneMeasures(table) {
  const charged = table.columnsOf('amount').map(({ subject }) => categoryOf(subject ?? ''));
  for (const column of ['volume', 'tariff'].flatMap(table.columnsOf)) {
    const category = categoryOf(column.subject ?? '');
    const isPriced = moneyUnitOf(column.heading) && column.role === 'volume';
    if (category && (isPriced || !charged.includes(category))) doubt(column);
  }
}

function settleBalances(table) {
  const lastFigure = table.columns.findLast(({ role }) => ['amount', 'total', 'due'].includes(role));
  for (const role of ['debt', 'credit', 'paid', 'due', 'dueCredit']) {
    const columns = table.columnsOf(role);
    const whole = columns.filter(({ subject }) => !subject);
    // Each service's own debt is within the whole one, though penalties are usually kept apart.
    for (const column of columns)
      if (whole.length > 0 && column.subject && !isAdjustment(column)) settle(column, 'skip');
    if (whole.length > 1) whole.forEach((column) => doubt(column));
    // A bare "Долг" at the end may be from before this month, or after it.
    for (const column of columns)
      if (column.isUndated && role !== 'due' && !(column.index < lastFigure?.index)) doubt(column);
  }
}

// Whether a last sum includes the debt shows better in its figures than in its heading.
function settleTotals(table) {
  const of = (...roles) => roles.flatMap(table.columnsOf);
  const unknown = table.columns.filter(({ role, holdsFigures }) => !role && holdsFigures);
  const carried = of('debt', 'credit', 'paid');
  const totals = of('total');
  const last = totals.at(-1);
  if (!last) return;
  const [earlier] = totals.slice(-2, -1);
  const charges = of('amount').length > 0 ? [...of('amount'), ...unknown] : totals.slice(-2, -1);
  const adds = (added, taken, about) =>
    addsUp(table, last, { added, taken: [...taken, ...of('benefit')], about });

  if (carried.length > 0 && !table.column('due')) {
    const withDebt = adds([...charges, ...of('debt')], of('credit', 'paid'), carried);
    if (withDebt || (last.isPayable && !adds(charges, [], carried))) settle(last, 'due');
  } else if (last.isPayable && charges.length > 0 && !table.column('category') && !table.column('due')) {
    const differs = (row) =>
      Math.abs(sumIn(row, charges) - sumIn(row, of('benefit')) - figureIn(row, last)) > ROUNDING_KOP;
    const isOff = earlier
      ? table.records.some(differs)
      : mostly(table.records.slice(0, ROWS_LOOKED_AT), differs);
    if (isOff && earlier) settle(last, 'due');
    else if (isOff && !table.column('benefit')) doubt(last);
  } else if (last.isPayable && table.column('due') && charges.length > 0 && !adds(charges, [], [last]))
    settle(last, 'skip');

  of('total')
    .slice(0, -1)
    .forEach((column) => settle(column, 'skip'));
}

// A total that works out only one way says what a benefit or an unknown column is.
function settleByTotal(table) {
  const total = table.column('total');
  const benefits = table.columnsOf('benefit').filter((column) => !column.isAnswered);
  const unknown = table.columns.filter(({ role, holdsFigures }) => !role && holdsFigures);
  const added = [...table.columnsOf('amount'), ...unknown];
  const holds = (taken, about) => Boolean(total) && addsUp(table, total, { added, taken, about });

  const isSubtracted = holds(table.columnsOf('benefit'), benefits);
  const isIncluded = holds([], benefits);
  for (const column of benefits) {
    const signs = new Set(column.values.map((value) => Math.sign(parseAmount(value, 'rubles').kopecks ?? 1)));
    if (!signs.has(1)) settle(column, 'amount');
    else if (isIncluded) settle(column, 'skip');
    else if (!isSubtracted) doubt(column, 'ask_benefit');
  }
  const areCharges = unknown.filter(
    (column) => !total?.isPayable && holds(table.columnsOf('benefit'), [column]),
  );
  for (const column of areCharges) if (column.heading) settle(column, 'amount');

  const onlyMoney = !table.column('amount') && unknown.length === 0 && total;
  if (onlyMoney) settle(total, 'amount');
}

// Of two columns for one service, one may hold its volume, another month or the whole year.
function doubtTwinCharges(table) {
  const [added, taken] = ['amount', 'benefit'].map(table.columnsOf);
  const total = table.column('total');
  for (const [subject, twins] of groupBy(added, 'subject')) {
    if (!subject || twins.length < 2) continue;
    if (!total || !addsUp(table, total, { added, taken, about: twins })) twins.forEach((twin) => doubt(twin));
  }
}

// Under the title of a list of debtors, a bare "Сумма" is what is owed.
function doubtListOfDebts(table) {
  const [amount, other] = table.columnsOf('amount');
  if (!amount || other || amount.subject || table.column('category')) return;
  const words = wordsOf([amount.heading, ...table.titles].join(' '));
  if (/долг|долж/.test(words) && !/начисл/.test(words)) doubt(amount);
}

/** Settles what the headings leave open, by the other columns and by how the figures add up. */
export function refine(table) {
  if (table.roles) return;
  settleNames(table);
  settleCharges(table);
  doubtLoneMeasures(table);
  settleBalances(table);
  settleTotals(table);
  settleByTotal(table);
  doubtTwinCharges(table);
  doubtListOfDebts(table);
}
