import { hash } from 'node:crypto';
import { accountKey } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { sumOf } from '@ras/rules/lists';
import { memoize } from '@ras/rules/support/memoize';
import { parseDate } from '@ras/rules/written-date';
import { anyOf, holding, keywordOf, wordsOf } from '../../../platform/tables/words.js';
import { plainCode, readCode, readDate, textIn, unreadable } from '../cells.js';
import { RowProblem } from '../problems.js';
import { amountReader } from '../table/amounts.js';
import { settle } from '../table/columns.js';
import { monthInCell } from '../table/months.js';
import { KEY_ROLES, placedRows, rowsOfOurHouse } from '../table/places.js';
import { accountOf, premisesFinder } from '../table/premises.js';
import { HARMLESS, NAME_HEADING, namingWords, PERIOD_HEADINGS, PLACE_HEADINGS } from '../table/vocabulary.js';
import { sberbankLayout } from './sberbank.js';

const OF_PAYMENT = '(?: (?:платежа|оплаты|операции|перевода|транзакции|документа|чека))';
const UNDONE = holding(
  '^(?:отмен\\S+|отклон\\S+|отказ\\S*|возвра[тщ]\\S*|сторн\\S+|аннулир\\S+|ошибка|не (?:исполнен|проведен|оплачен)\\S*)',
  '^(?:cancell?ed|declined|failed|refund(?:ed)?|reversed)',
);
const LONGEST_OPERATION = 64;
const HEADINGS = {
  ...PLACE_HEADINGS,
  month: PERIOD_HEADINGS.month,
  name: NAME_HEADING,
  date: anyOf(`дата(?: и время| время)?${OF_PAYMENT}?`, '(?:payment )?date|paid (?:on|at)'),
  payment: anyOf(
    `сумма${OF_PAYMENT}?|оплачено|уплачено|оплата|платеж|принято|приход|поступление`,
    '(?:amount|sum)(?: paid)?|paid',
  ),
  operation: anyOf(
    `(?:(?:уникальный )?(?:номер|код|идентификатор|id|n) ?)?${OF_PAYMENT.replace(' ', '')}|операция|суип|уин|уип|rrn`,
    '(?:operation|transaction|payment)(?: (?:id|no|number))?|reference',
  ),
  skip: holding(
    'время|time|комисси\\S+|перечисл\\S+|зачисл\\S+|отделени\\S+|кассир\\S*|канал|терминал\\S*|назначение|банк|реестра|поручени\\S+|commission|fee',
  ),
};

function identify(parts) {
  const words = namingWords(parts.join(' '));
  const role = words && (keywordOf(HEADINGS, words) ?? (HARMLESS.test(words) && 'skip'));
  return role ? { role } : null;
}

function refine(table) {
  const credited = table.columns.find(({ heading }) => /^дата/i.test(heading));
  if (credited && !table.column('date')) settle(credited, 'date');
  const dates = table.columnsOf('date');
  const paid = dates.find(({ heading }) => /платеж|оплат|pa[iy]/.test(wordsOf(heading))) ?? dates[0];
  for (const column of dates) if (column !== paid) settle(column, 'skip');
}

// Banks here write the day first, also between hyphens.
const parseBankDate = (text) => parseDate(text.replace(/^(\d\d?)-(\d\d?)-(?=\d{2,4})/, '$1.$2.'));

/** The same payments, however they were saved, are one loaded file, so that taking it back once removes them. */
function loadIdOf(records) {
  const facts = records.map(({ paidOn, amountKop, accountNo, apartmentId, operationId = '' }) =>
    [paidOn, amountKop, apartmentId ?? accountKey(accountNo), accountKey(operationId)].join('|'),
  );
  return hash('sha256', facts.sort().join('\n')).slice(0, 32);
}

function read(table, session, kind) {
  const { problems, building, warnings } = session;
  const amounts = amountReader(table, table.columnsOf('payment'), 'rubles', session);
  session.stopIfAsked();
  const find = premisesFinder(building.apartments, []);
  const unread = table.columnsOf('skip').filter(({ heading }) => heading);

  const monthIn = memoize((text) => monthInCell(plainCode(text)).date);

  function readPayment(row) {
    const { line, place, fault } = row;
    const text = (role) => textIn(row, table.column(role));
    if (fault) throw fault;
    const amount = amounts.read(row, table.column('payment'));
    if (!amount) throw unreadable('payment', '');
    if (amount.kopecks <= 0) throw new RowProblem('not_a_payment', { value: text('payment') });
    const status = unread.map((column) => textIn(row, column)).find((cell) => UNDONE.test(wordsOf(cell)));
    if (status) throw new RowProblem('undone_payment', { value: status });
    // Each payment names its own payer, so an empty account is never the one above.
    const accountNo = row.continues && !text('account') ? '' : accountOf(place);
    const isNamed = !accountNo && !row.continues && place.number && !table.column('account');
    return {
      line,
      accountNo,
      apartmentId: isNamed ? find(place).id : undefined,
      paidOn: readDate('date', text('date'), parseBankDate),
      amountKop: amount.kopecks,
      operationId: readCode('operation', text('operation'), LONGEST_OPERATION) || undefined,
      month: monthIn(text('month')),
      payer: [...table.columnsOf('name').map((column) => textIn(row, column)), text('address')]
        .filter(Boolean)
        .join(', ')
        .slice(0, LIMITS.name),
    };
  }

  const placed = placedRows(table, kind).filter((row) => !row.isTotals);
  // An account is the same in any house, and banks spell one address in many ways.
  const rows = table.column('account') ? placed : rowsOfOurHouse(placed, session);
  session.stopIfAsked();
  const last = rows.at(-1);
  const isBareSum =
    rows.length > 1 &&
    !textIn(last, table.column('date')) &&
    !textIn(last, table.column('account')) &&
    last.continues;
  const records = rows
    .slice(0, isBareSum ? -1 : undefined)
    .flatMap((row) => problems.attempt(row.line, () => readPayment(row)) ?? []);
  const totalKop = sumOf(records, 'amountKop');
  const { control } = table;
  if (control && (control.count !== records.length || control.statedKop !== totalKop))
    warnings.push({ code: 'control_differs', ...control, sumKop: totalKop, found: records.length });
  // Sberbank's field for the period may hold anything, so only a column headed as one is held to it.
  const periods = table.roles ? [] : rows.map((row) => textIn(row, table.column('month')));
  const unclear = periods.filter((text) => text && !monthIn(text));
  if (unclear.length > 0) warnings.push({ code: 'unread_periods', count: unclear.length, value: unclear[0] });
  return { records, loadId: loadIdOf(records), facts: { totalKop, unit: amounts.unit } };
}

export const PAYMENTS = {
  keys: KEY_ROLES,
  data: ['payment'],
  identity: [],
  identify,
  refine,
  read,
  withoutHeadings: sberbankLayout,
  missing: (table) => [
    ...(KEY_ROLES.some(table.column) ? [] : ['account']),
    ...['date', 'payment'].filter((role) => !table.column(role)),
  ],
};
