import { readFile } from 'node:fs/promises';
import { COLUMN_ROLES } from '@ras/rules/imports';
import { openSheets } from '../../platform/tables/index.js';
import { TableRefusal } from '../../platform/tables/refusal.js';
import { BILLS } from './bills/read.js';
import { refusalOf } from './messages.js';
import { PAYMENTS } from './payments/read.js';
import { problemList } from './problems.js';
import { READINGS } from './readings/read.js';
import { REGISTER } from './register/read.js';
import { describeColumns, headingsKey, readColumns } from './table/columns.js';
import { findTables, readTable } from './table/find.js';

/**
 * Each kind has:
 * - `identify(parts)`: what a heading means, as `{ role, ... }`, or null; `refine(table)` then looks at the whole.
 * - `withoutHeadings(row)`: the `roles` of a table that starts with this record, where its layout is fixed.
 * - Lists of roles: `keys` say whose a row is, `data` make it more than a title, and `identity` tell rows apart.
 * - `missing(table)`: the roles that it can't do without, and `read(table, session)`: `{ records, facts, loadId? }`.
 */
const KINDS = { register: REGISTER, bills: BILLS, readings: READINGS, payments: PAYMENTS };

function startSession(building, given) {
  const questions = [];
  const layout = { sheet: null, sheets: [], columns: [], unit: null, month: null, house: null, houses: [] };
  return {
    building,
    given,
    answers: given,
    layout,
    problems: problemList(),
    warnings: [],
    ask: (code, details) => questions.push({ code, ...details }),
    stopIfAsked() {
      if (questions.length > 0) throw new TableRefusal('needs_choice', { questions, layout });
    },
  };
}

function chooseSheet(starts, remembered, session) {
  if (starts.length === 1) return starts[0];
  const keys = starts.map(({ parts }) => headingsKey(parts));
  // Sheets with the same headings are usually months, so last time's choice says nothing of this one.
  const isLastChoice = ({ sheet }, at) =>
    remembered[keys[at]]?.sheet === sheet && keys.filter((key) => key === keys[at]).length === 1;
  const lastChoices = starts.filter(isLastChoice);
  const name = session.given.sheet ?? (lastChoices.length === 1 ? lastChoices[0].sheet : null);
  const start = starts.find(({ sheet }) => sheet === name);
  Object.assign(session.layout, { sheets: starts.map(({ sheet }) => sheet), sheet: start?.sheet ?? null });
  if (!start) session.ask('ask_sheet', { options: session.layout.sheets });
  session.stopIfAsked();
  return start;
}

/**
 * Reads a file for a `building` of `{ apartments, today, period }`, or throws a TableRefusal. `answers` are the
 * manager's, and `remembered` those given before, by `headingsKey`.
 */
export async function readImport(name, bytes, { building, answers = {}, remembered = {} }) {
  const kind = { ...KINDS[name], roles: COLUMN_ROLES[name] };
  const session = startSession(building, answers);
  const { layout, problems, warnings } = session;
  const table = await readTable(
    chooseSheet(findTables(await openSheets(bytes), kind), remembered, session),
    kind,
  );
  if (table.rows.length === 0) throw new TableRefusal('no_rows');

  const headings = headingsKey(table.parts);
  const earlier = remembered[headings];
  session.answers = { ...earlier, ...answers, columns: { ...earlier?.columns, ...answers.columns } };
  readColumns(table, kind, session.answers.columns);
  Object.assign(layout, { columns: describeColumns(table), isRemembered: Boolean(earlier) });
  for (const { question, index, heading, values } of table.columns)
    if (question) session.ask(question, { number: index + 1, heading: heading || `${values[0]}…` });
  const missing = kind.missing(table);
  if (missing.length > 0) session.ask('missing_columns', { columns: missing });
  session.stopIfAsked();

  const { records, facts, loadId } = kind.read(table, session, kind);
  session.stopIfAsked();
  if (records.length + problems.state.count === 0) throw new TableRefusal('no_rows');

  const { columns, unit, house, benefit } = session.answers;
  const lasting = { columns, unit, house, benefit, sheet: layout.sheet ?? undefined };
  const hasAnswers = Object.keys(columns).length > 0 || unit || house || benefit || layout.sheet;
  const toRemember = headings && hasAnswers ? { headings, answers: lasting } : null;
  return { records, facts, loadId, layout, warnings, problems: problems.state, toRemember };
}

// The server's thread unpacks one batch at a time, and each is short enough not to hold up other requests.
function inBatches(records, { mostRecords, mostRows }) {
  const batches = [];
  const rowsIn = ({ lines = [], residents = [], meters = [] }) =>
    lines.length + residents.length + meters.length;
  for (let start = 0, end = 0; start < records.length; start = end) {
    const limit = Math.min(records.length, start + mostRecords);
    for (let rows = 0; end < limit && rows < mostRows; end += 1) rows += rowsIn(records[end]);
    batches.push(JSON.stringify(records.slice(start, end)));
  }
  return batches;
}

/** What the reading thread runs. */
export async function readUpload({ name, path, batchSize, ...options }) {
  try {
    const { records, ...rest } = await readImport(name, await readFile(path), options);
    return { ...rest, batches: inBatches(records, batchSize) };
  } catch (error) {
    throw error instanceof TableRefusal ? refusalOf(error) : error;
  }
}
