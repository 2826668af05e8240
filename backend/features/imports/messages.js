import { formatRubles } from '@ras/rules/money';

const LONGEST_QUOTE = 60;
const SAVE_AS_CSV = 'In Excel choose File, Save As, and the type CSV.';

const NAMES = {
  dueDate: 'due date',
  verifyBy: 'verification date',
  value: 'meter value',
  meter: 'meter type',
};
const DATE_HINT = 'Write it like 20.12.2026.';
const AMOUNT_HINT = 'Write one number, in digits.';
const HINTS = {
  apartment: 'Write one apartment number, like 12 or 12а.',
  month: 'Write it like 12.2026.',
  category:
    'Use maintenance, electricity, water, heating or other, and put any further name in a label column.',
  amount: AMOUNT_HINT,
  total: AMOUNT_HINT,
  dueDate: DATE_HINT,
  entrance: 'Write its number, like 2.',
  area: 'Write square metres with at most two decimals, like 54.3.',
  phone: 'Write a Russian number, like +7 912 345-67-89.',
  kind: 'Use owner or tenant.',
  meter: 'Use cold water, hot water, electricity day or electricity night.',
  value: 'Write a number with at most three decimals, like 120.5.',
  date: DATE_HINT,
  verifyBy: DATE_HINT,
};

const name = (column) => NAMES[column] ?? column;
const cell = ({ column, value }) => `The ${name(column)} "${value}"`;
const sum = (kopecks) => `${kopecks} kopecks (${formatRubles(kopecks, 'en')})`;
const bill = ({ apartment, month }) => `The bill of apartment ${apartment} for ${month.slice(0, 7)}`;
const change = (d) =>
  `${bill(d)} is stored with a total of ${sum(d.storedKop)}, and differs in the file, with ${sum(d.totalKop)}.`;

const MESSAGES = {
  not_csv: () => `This is not a CSV file; XLSX and XLS workbooks can't be read. ${SAVE_AS_CSV}`,
  no_rows: () => 'The file has no rows to import. Export it again, and check that it holds the table.',
  no_table: (d) =>
    `No table was found. Start it with a row of headings: ${d.columns.join(', ')}. ${SAVE_AS_CSV}`,
  missing_columns: (d) => `The headings lack these columns: ${d.columns.join(', ')}. Add or rename them.`,
  ambiguous_columns: (d) =>
    `Both "${d.first}" and "${d.second}" could be the ${name(d.column)} column. Remove or rename one.`,
  second_table: () => 'A table with other headings starts here. Save each table as its own file.',
  broken_quotes: () => 'A quotation mark opens a cell and is not closed at its end. Remove or close it.',
  unit_unclear: (d) =>
    `"${d.value}" looks like rubles, but amounts are kopecks unless the header says rubles. Name the column "Amount, rubles", or write whole kopecks.`,
  too_complex: () => 'The file takes too much time or memory to read. Split it into smaller files.',

  missing_value: (d) => `The ${name(d.column)} is empty. Fill it in on each row that needs it.`,
  invalid_value: (d) => `${cell(d)} can't be read. ${HINTS[d.column]}`,
  exponent: (d) =>
    `${cell(d)} is in exponent form, which loses digits. Format the column as text and enter it in full.`,
  ambiguous_date: (d) => `${cell(d)} may have the day or the month first. Write it with dots, day first.`,
  ambiguous_amount: (d) =>
    `${cell(d)} may hold thousands or decimals. Write it with no thousands separator and at most two decimals.`,
  ambiguous_reading: (d) => `${cell(d)} may hold thousands or decimals. Write ${d.whole} or ${d.decimal}.`,
  too_precise: (d) => `${cell(d)} has parts of a kopeck. Round it to two decimals.`,
  too_large: (d) => `${cell(d)} is over the limit of ${formatRubles(d.limitKop, 'en')}. Check the cell.`,
  too_long: (d) => `${cell(d)} is over the limit of ${d.limit} characters. Shorten it.`,
  looks_like_kopecks: (d) => `${cell(d)} is in kopecks, but the header says rubles. Write it in rubles.`,
  split_number: (d) =>
    `${cell(d)} is cut in two by its comma. Put it in quotes, or separate cells with semicolons.`,
  too_many_cells: (d) =>
    `"${d.value}" lies past the last column. Remove it, or put quotes around text that holds the separator.`,
  other_separator: (d) => `"${d.value}" is one cell. Separate its values as the other rows do.`,
  conflicting_values: (d) =>
    `${cell(d)} differs from the one on line ${d.otherLine}. Keep the right one in both places.`,

  unknown_apartment: (d) =>
    `There is no apartment "${d.value}". Check the number, or import the register first.`,
  too_many_lines: (d) => `A bill may have at most ${d.limit} lines.`,
  wrong_total: (d) =>
    `${bill(d)} states a total of ${sum(d.statedKop)}, but its lines (${d.lines.join(', ')}) add up to ${sum(d.sumKop)}.`,
  bill_held_back: (d) =>
    `${bill(d)} is held back, since line ${d.otherLine} may belong to it. Mend that line.`,
  bill_changed: (d) => `${change(d)} Confirm to replace it.`,
  bill_paid: (d) => `${change(d)} It is paid, so it stays. Put the difference on the next bill.`,
  payment_pending: (d) => `${change(d)} A payment is under way, so it stays. Try again in 15 minutes.`,

  too_many_meters: (d) => `A file may give an apartment at most ${d.limit} meters.`,
  too_many_phones: (d) => `A file may give an apartment at most ${d.limit} phones.`,

  amounts_look_small: (d) =>
    `A typical bill comes to ${formatRubles(d.typicalKop, 'en')}, which looks a hundred times too small. If the amounts are rubles, say so in the header.`,
  amounts_look_large: (d) =>
    `A typical bill comes to ${formatRubles(d.typicalKop, 'en')}, which looks a hundred times too large. If the amounts are kopecks, say so in the header.`,
  repeated_lines: (d) =>
    `Bills that hold the same line twice: ${d.count}, the first for apartment ${d.apartment}. Both lines are charged.`,
  details_kept: (d) =>
    `Apartments whose entrance, area or account differ from the stored ones: ${d.count}, the first being ${d.apartment}. The stored ones stay.`,
};

export const PROBLEM_CODES = Object.keys(MESSAGES);

/** Cuts the file's own text to a length that fits a message. */
export const shortened = (text) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

/** A refusal, a row's problem or a warning, with its English message. The app translates by `code`. */
export function described(problem) {
  const details = Object.fromEntries(
    Object.entries(problem).map(([key, value]) => [
      key,
      typeof value === 'string' ? shortened(value) : value,
    ]),
  );
  const place = details.line ? `Line ${details.line}: ` : '';
  return { ...details, message: place + MESSAGES[problem.code](details) };
}
