import { hash } from 'node:crypto';
import { premisesKindIn } from '@ras/rules/apartment';
import { parsePhone } from '@ras/rules/phone';
import { wordsOf } from '../../../platform/tables/words.js';
import { isErrorCell, isNumber, textIn } from '../cells.js';
import { shortened } from '../messages.js';
import { filledCells } from './headings.js';
import { isMonthName } from './months.js';
import { isTotalsWord } from './places.js';
import { partAddress } from './premises.js';

const VALUES_LOOKED_AT = 200;
const SAMPLES = 3;
const SINGLE_ROLES = [
  ...['apartment', 'premisesKind', 'account', 'address', 'entrance', 'area', 'kind', 'meter', 'meterTariff'],
  ...['month', 'year', 'category', 'label', 'dueDate', 'payment', 'operation'],
];

/**
 * Equal for files with the same headings, whichever month those name. Null for a file without headings, and for
 * a year's table, where another column is wanted each month.
 */
export function headingsKey(parts) {
  const months = parts
    .flat()
    .flatMap((part) => wordsOf(part).split(' '))
    .filter(isMonthName);
  if (new Set(months).size > 2) return null;
  const lasting = (word) => !isMonthName(word) && !/^20\d\d$/.test(word);
  const undated = (heading) => heading.join(' ').replace(/(?:\d\d?\.)+20\d\d/g, '');
  const words = parts.map((heading) => wordsOf(undated(heading)).split(' ').filter(lasting).join(' '));
  const joined = words.join('|').replace(/\|+$/, '');
  return joined ? hash('sha256', joined, 'base64url') : null;
}

export const mostly = (values, test) => values.length > 0 && values.filter(test).length * 2 > values.length;

/** What the manager has said of a column stands; these two change only the others. */
export function settle(column, role) {
  if (!column.isAnswered) Object.assign(column, { role, question: undefined });
}
export function doubt(column, question = 'ask_column') {
  if (!column.isAnswered && column.values.length > 0) column.question = question;
}

function valuesOf(rows, index) {
  const values = [];
  for (let at = 0; at < rows.length && values.length < VALUES_LOOKED_AT; at += 1) {
    const text = textIn(rows[at], { index });
    // A long run of zeros must not hide the one amount further down.
    if (text && (values.length < SAMPLES || /[^0.,]/.test(text))) values.push(text);
  }
  return values;
}

const countsRows = ({ values, heading }) =>
  values.every((value, at) => Number(value) === Number(values[at - 1] ?? value - 1) + 1 || value === '1') &&
  (wordsOf(heading) === ''
    ? Number(values[0]) <= 1 || heading !== ''
    : values.length > 2 && values[0] === '1');

const isFigure = (value) =>
  (isNumber(value) && !/^\d\d?[.-]\d\d[.-]\d{2,4}$|^\d{4}-/.test(value)) || isErrorCell(value);

function holdsFigures(column) {
  const { values, heading } = column;
  if (/^[№#n]\.?$/i.test(heading) || countsRows(column)) return false;
  const figures = values.filter(isFigure);
  return figures.length * 3 >= values.length && figures.some((value) => /[1-9#]/.test(value));
}

/** True when rows that agree in all the columns that name a thing differ in this one. */
function tellsRowsApart(column, table, kind) {
  const naming = table.columns.filter(({ role }) => kind.identity.includes(role));
  if (naming.length === 0) return false;
  const seen = new Map();
  return table.records.some((row) => {
    const key = naming.map((other) => textIn(row, other)).join('\n');
    const value = textIn(row, column);
    if (!kind.keys.some((role) => textIn(row, table.column(role)))) return false;
    if (!seen.has(key)) seen.set(key, value);
    return seen.get(key) !== value;
  });
}

function readByContent(table, kind) {
  const canBe = (role) => kind.roles.includes(role) && !table.column(role);
  for (const column of table.columns.filter(({ role }) => !role)) {
    if (canBe('premisesKind') && mostly(column.values, premisesKindIn)) settle(column, 'premisesKind');
  }
  const apartment = table.column('apartment');
  const isAddress = (value) => partAddress(value).number && /\p{L}{3}.*\d/u.test(partAddress(value).house);
  if (apartment && canBe('address') && mostly(apartment.values, isAddress)) settle(apartment, 'address');
  // Under "Помещение" stands either its number or its kind.
  for (const column of table.columnsOf('apartment'))
    if (canBe('premisesKind') && mostly(column.values, premisesKindIn)) settle(column, 'premisesKind');
  if (table.column('account')) return;
  const bare = table.columns.find(
    ({ role, heading }) => !role && /^(?:номер )?счета?$/.test(wordsOf(heading)),
  );
  if (bare) settle(bare, 'account');
}

function settleRivals(table) {
  for (const role of SINGLE_ROLES) {
    const rivals = table.columnsOf(role);
    const answered = rivals.filter((column) => column.isAnswered);
    const filled = rivals.filter(({ values }) => values.length > 0);
    const left = [answered, filled, rivals.slice(0, 1)].find((some) => some.length > 0) ?? [];
    for (const column of rivals) {
      if (!left.includes(column)) settle(column, 'skip');
      else if (left.length > 1) column.question = 'ask_column';
    }
  }
}

/**
 * Gives the table its `columns`, each `{ index, heading, parts, values, role, question? }`, and the lookups
 * `column(role)` and `columnsOf(role)`. A column that matters and is not understood gets a question.
 */
export function readColumns(table, kind, answers) {
  const isRecord = (row) => filledCells(row).length > 1 && !row.cells.some(isTotalsWord);
  table.records = table.rows.filter((row, at) =>
    at < VALUES_LOOKED_AT ? isRecord(row) : filledCells(row).length > 1,
  );
  table.columns = Array.from({ length: table.width }, (_, index) => {
    const parts = table.parts[index] ?? [];
    const known = table.roles ? { role: table.roles[index] } : kind.identify(parts);
    const column = {
      index,
      parts,
      heading: parts.join(', '),
      values: valuesOf(table.records, index),
      ...known,
    };
    const [role, meter] = answers[index + 1]?.split('.') ?? [];
    return role ? { ...column, role, meter, isAnswered: true } : column;
  });
  table.columnsOf = (role) => table.columns.filter((column) => column.role === role);
  table.column = (role) => table.columns.find((column) => column.role === role);

  readByContent(table, kind);
  for (const column of table.columns.filter(({ role }) => !role)) column.holdsFigures = holdsFigures(column);
  kind.refine?.(table);
  settleRivals(table);
  for (const column of table.columns.filter(({ role, question }) => !role && !question)) {
    const holdsPhones = mostly(column.values, parsePhone);
    const matters = holdsPhones ? kind.roles.includes('phone') : column.holdsFigures;
    if (matters || (column.values.length > 0 && tellsRowsApart(column, table, kind))) doubt(column);
    else settle(column, 'skip');
  }
}

/** The columns as the manager sees them. One with no heading and no values isn't there for them. */
export const describeColumns = ({ columns }) =>
  columns
    .filter(({ heading, values }) => heading || values.length > 0)
    .map(({ index, heading, values, role, meter, question }) => ({
      number: index + 1,
      heading: heading.slice(0, 300),
      samples: [...new Set(values)].slice(0, SAMPLES).map(shortened),
      readAs: question ? null : [role, role !== 'skip' && meter].filter(Boolean).join('.'),
    }));
