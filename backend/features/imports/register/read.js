import { apartmentKey } from '@ras/rules/apartment';
import { serialKey } from '@ras/rules/meter';
import { readTable } from '../../../platform/tables/index.js';
import { TableRefusal } from '../../../platform/tables/refusal.js';
import { hasWordAfterNumber, isTotalsWord, leadsWithDigits, startsWithNumber } from '../cells.js';
import { problemList, RowProblem } from '../problems.js';
import { REGISTER_LAYOUT } from './layout.js';
import { decimalMarksIn, readRegisterRow } from './rows.js';

const DETAILS = ['entrance', 'area', 'account'];
const MOST_PHONES = 50;
const MOST_METERS = 50;

const meterKey = ({ type, serial }) => `${type} ${serialKey(serial)}`;
const differ = (one, other) => one !== null && other !== null && one !== other;

// Totals, section titles such as "Подъезд 2", and signatures.
function isRemark({ cells, fields, fault }) {
  if (fault?.code === 'other_separator') return false;
  if (startsWithNumber(fields.apartment)) {
    const isAlone = cells.filter(Boolean).length === 1;
    return isTotalsWord(fields.apartment) || (isAlone && hasWordAfterNumber(fields.apartment));
  }
  if (isTotalsWord(fields.apartment || cells.find(Boolean))) return true;
  return !['area', 'account', 'phone', 'serial', 'value'].some((column) => leadsWithDigits(fields[column]));
}

function checkAgainstEarlierRows(entry, { details, residents, meter }, fields) {
  const conflict = (column, otherLine) =>
    new RowProblem('conflicting_values', { column, value: fields[column], otherLine });

  for (const column of DETAILS) {
    const earlier = entry.details[column];
    if (earlier && differ(earlier.value, details[column])) throw conflict(column, earlier.line);
  }
  for (const { phone, kind } of residents) {
    const earlier = entry.residents.get(phone);
    if (earlier && differ(earlier.kind, kind)) throw conflict('kind', earlier.line);
  }
  const earlier = meter && entry.meters.get(meterKey(meter));
  if (earlier && earlier.meter.value !== meter.value) {
    // An import never changes a meter's value later, so neither of the two may go in.
    earlier.isDisputed = true;
    throw conflict('value', earlier.line);
  }
  if (meter && !earlier && entry.meters.size === MOST_METERS) {
    throw new RowProblem('too_many_meters', { limit: MOST_METERS });
  }
  if (
    entry.residents.size + residents.filter(({ phone }) => !entry.residents.has(phone)).length >
    MOST_PHONES
  ) {
    throw new RowProblem('too_many_phones', { limit: MOST_PHONES });
  }
}

function addRow(entries, { line, fields }, row) {
  const key = apartmentKey(row.number);
  const entry = entries.get(key) ?? {
    key,
    number: row.number,
    details: {},
    residents: new Map(),
    meters: new Map(),
  };
  checkAgainstEarlierRows(entry, row, fields);

  entries.set(key, entry);
  for (const column of DETAILS) {
    if (row.details[column] !== null) entry.details[column] ??= { value: row.details[column], line };
  }
  for (const { phone, kind } of row.residents) {
    if (!entry.residents.get(phone)?.kind) entry.residents.set(phone, { kind, line });
  }
  if (row.meter && !entry.meters.has(meterKey(row.meter))) {
    entry.meters.set(meterKey(row.meter), { meter: row.meter, line });
  }
}

const toRecord = ({ key, number, details, residents, meters }, today) => ({
  key,
  number,
  entrance: details.entrance?.value ?? null,
  areaM2: details.area?.value ?? null,
  accountNo: details.account?.value ?? '',
  residents: [...residents].map(([phone, { kind }]) => ({ phone, kind: kind ?? 'owner' })),
  meters: [...meters.values()]
    .filter(({ isDisputed }) => !isDisputed)
    .map(({ meter }) => ({ ...meter, date: meter.date ?? today })),
});

function keptDetailsWarnings(records, known) {
  const differing = records.filter((record) => {
    const stored = known.get(record.key);
    return ['entrance', 'areaM2', 'accountNo'].some(
      (name) => stored && record[name] && record[name] !== stored[name],
    );
  });
  return differing.length > 0
    ? [{ code: 'details_kept', count: differing.length, apartment: differing[0].number }]
    : [];
}

/** One record for each apartment in a register, and what is wrong in it. `apartments` are those stored. */
export function readRegister(bytes, { apartments, today }) {
  const table = readTable(bytes, REGISTER_LAYOUT);
  const known = new Map(apartments.map((apartment) => [apartmentKey(apartment.number), apartment]));
  const problems = problemList();

  const habits = { delimiter: table.delimiter, decimalMarks: new Set() };
  table.forEachRow(({ fields }) => decimalMarksIn(fields).forEach((mark) => habits.decimalMarks.add(mark)));

  const entries = new Map();
  table.forEachRow((row) => {
    if (!isRemark(row)) problems.attempt(row.line, () => addRow(entries, row, readRegisterRow(row, habits)));
  });
  if (entries.size === 0 && problems.summary().count === 0) throw new TableRefusal('no_rows');

  const records = [...entries.values()].map((entry) => toRecord(entry, today));
  return {
    records,
    problems: problems.summary(),
    ignoredHeadings: table.ignoredHeadings,
    warnings: keptDetailsWarnings(records, known),
  };
}
