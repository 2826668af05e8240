import { accountKey, apartmentKey, parseArea } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { readCell, textIn, unreadable, withoutZeroFraction } from '../cells.js';
import { plainNumber } from '../meters/cells.js';
import { RowProblem } from '../problems.js';
import { KEY_ROLES, PLACE_ROLES, placedRows, rowsOfOurHouse } from '../table/places.js';
import { accountOf, isPremises, numberOf, premisesFinder } from '../table/premises.js';
import { identify, refine } from './headings.js';
import { meterReader } from './meters.js';
import { peopleReader } from './people.js';

const MOST_PHONES = 50;
const ENTRANCE = /^(?:подъезд|под\.)? ?№? ?(\d+)(?:-?й)?(?: подъезд)?$/i;
const DETAILS = { entrance: 'entrance', area: 'areaM2', account: 'accountNo' };

function parseEntrance(text) {
  const entrance = Number(ENTRANCE.exec(withoutZeroFraction(text))?.[1]);
  return entrance >= 1 && entrance <= LIMITS.entrance ? entrance : null;
}

const areSame = (column, one, other) =>
  column === 'account' ? accountKey(one) === accountKey(other) : one === other;

function detailsIn(row, table, problems) {
  const cell = (column, text, parse) =>
    text ? problems.attempt(row.line, () => readCell(column, text, parse)) : undefined;
  const textOf = (column) => textIn(row, table.column(column));
  return {
    entrance: cell(
      'entrance',
      textOf('entrance') || (row.continues ? '' : row.section.entrance),
      parseEntrance,
    ),
    area: cell('area', textOf('area'), (text) => parseArea(plainNumber(text))),
    account: cell('account', row.continues ? '' : row.place.account, () => accountOf(row.place)),
  };
}

// Another account, area or entrance under one number is usually other premises, whose people must not be linked here.
function addDetails(entry, row, details) {
  for (const column in DETAILS) {
    const earlier = entry.details[column];
    if (!earlier || details[column] === undefined || areSame(column, earlier.value, details[column]))
      continue;
    if (row.continues) throw unreadable('apartment', '');
    const value = String(details[column]);
    throw new RowProblem('other_premises', {
      column,
      value,
      apartment: entry.number,
      otherLine: earlier.line,
    });
  }
  for (const column in DETAILS)
    if (details[column] !== undefined) entry.details[column] ??= { value: details[column], line: row.line };
}

function addResidents(entry, { residents, isWhole }, problems) {
  entry.hasAllPhones &&= isWhole;
  for (const resident of residents) {
    const earlier = entry.residents.get(resident.phone);
    if (earlier?.kind && resident.kind && earlier.kind !== resident.kind)
      problems.add(resident.line, {
        code: 'conflicting_values',
        column: 'kind',
        value: resident.phone,
        otherLine: earlier.line,
      });
    if (earlier)
      Object.assign(earlier, { kind: earlier.kind ?? resident.kind, name: earlier.name || resident.name });
    else if (entry.residents.size < MOST_PHONES) entry.residents.set(resident.phone, resident);
    else problems.add(resident.line, { code: 'too_many_phones', limit: MOST_PHONES });
  }
}

// Bills and payments find their apartment by its account, so each may have only one holder.
function dropRepeatedAccounts(entries, { apartments }, problems) {
  const holders = new Map();
  const keepsAccount = ({ number, accountNo }) => {
    const stated = entries.get(apartmentKey(number))?.details.account;
    return accountNo && (!stated || areSame('account', stated.value, accountNo));
  };
  for (const { number, accountNo } of apartments.filter(keepsAccount))
    holders.set(accountKey(accountNo), number);

  for (const { key, number, details } of entries.values()) {
    if (!details.account) continue;
    const { value, line } = details.account;
    const holder = holders.get(accountKey(value)) ?? number;
    holders.set(accountKey(value), holder);
    if (apartmentKey(holder) === key) continue;
    problems.add(line, { code: 'repeated_account', value, apartment: holder });
    delete details.account;
  }
}

// "сдана 12" may be a remark on apartment 12, and "гараж 12" other premises.
function oddNumbersWarning(entries, { apartments }) {
  const known = new Set(apartments.map(({ number }) => number));
  const odd = [...entries.values()].filter(({ number }) => !isPremises(number) && !known.has(number));
  return odd.length > 0 ? [{ code: 'odd_numbers', count: odd.length, value: odd[0].number }] : [];
}

const toRecord = ({ details, residents, meters, ...entry }) => ({
  ...entry,
  details: Object.fromEntries(Object.entries(details).map(([column, { value }]) => [DETAILS[column], value])),
  residents: [...residents.values()],
  meters: [...meters.values()].filter(({ isDisputed }) => !isDisputed),
});

function read(table, session, kind) {
  const { problems, building } = session;
  const rows = rowsOfOurHouse(placedRows(table, kind), session).filter((row) => !row.isTotals);
  session.stopIfAsked();
  const [peopleIn, addMeters] = [peopleReader(table, problems), meterReader(table, session)];
  const byAccount = premisesFinder(building.apartments, []);
  const entries = new Map();
  let leftOut = null;

  function entryFor({ line, place }) {
    const isByAccount = !place.text && place.account && !table.column('apartment');
    const number = isByAccount ? byAccount(place).number : numberOf(place);
    const key = apartmentKey(number);
    const hasAllPhones = Boolean(table.column('phone'));
    if (!entries.has(key))
      entries.set(key, {
        line,
        key,
        number,
        hasAllPhones,
        details: {},
        residents: new Map(),
        meters: new Map(),
      });
    return entries.get(key);
  }

  for (const row of rows) {
    let entry;
    const isTaken = problems.attempt(row.line, () => {
      if (row.fault) throw row.fault;
      if (row.continues && leftOut) throw new RowProblem('under_bad_row', { otherLine: leftOut });
      entry = entryFor(row);
      addDetails(entry, row, detailsIn(row, table, problems));
      addResidents(entry, peopleIn(row), problems);
      addMeters(row, entry);
      return true;
    });
    leftOut = isTaken ? null : (row.continues && leftOut) || row.line;
    if (!isTaken && entry) entry.hasAllPhones = false;
  }
  dropRepeatedAccounts(entries, building, problems);
  // The phones of a row that was left out are not phones that the file no longer has.
  for (const { place } of rows.filter((row) => row.fault && row.place.number)) {
    const entry = entries.get(apartmentKey(place.number));
    if (entry) entry.hasAllPhones = false;
  }
  session.warnings.push(...oddNumbersWarning(entries, building));
  return { records: [...entries.values()].map(toRecord) };
}

export const REGISTER = {
  keys: KEY_ROLES,
  data: ['area', 'account', 'phone', 'serial', 'value'],
  identity: [...PLACE_ROLES, 'meter', 'meterTariff', 'serial'],
  identify,
  refine,
  read,
  isRecord: (row, table) => table.columnsOf('phone').some((column) => /\d{3}/.test(textIn(row, column))),
  missing: (table) => [
    ...(KEY_ROLES.some(table.column) ? [] : ['apartment']),
    ...(table.meterGroups.some(({ type }) => !type) && !table.column('meter') ? ['meter'] : []),
  ],
};
