import Papa from 'papaparse';

const decimal = (places) => ({
  csv: (value) => (value / 10 ** places).toFixed(places).replace('.', ','),
  xlsx: (value) => ({ value: value / 10 ** places, type: Number, format: (0).toFixed(places) }),
});

const KINDS = {
  text: { csv: (text) => text, xlsx: (value) => ({ value, type: String, format: '@' }) },
  whole: decimal(0),
  kopecks: decimal(2),
  thousandths: decimal(3),
  date: {
    csv: (date) => date.split('-').reverse().join('.'),
    xlsx: (date) => ({ value: new Date(date), type: Date, format: 'dd.mm.yyyy' }),
  },
};

// What Excel would run, except a negative amount, which must stay a number.
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;
const BYTE_ORDER_MARK = '\ufeff';

const cellsOf = ({ columns, rows }, format) =>
  rows.map((row) =>
    columns.map(({ kind }, at) => ((row[at] ?? null) === null ? null : KINDS[kind][format](row[at]))),
  );

// Russian Excel splits on semicolons, and takes a file for UTF-8 only when it starts with the mark.
function csv(table) {
  const lines = [table.columns.map(({ heading }) => heading), ...cellsOf(table, 'csv')];
  return Buffer.from(
    `${BYTE_ORDER_MARK}${Papa.unparse(lines, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`,
  );
}

async function xlsx(table) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const { sheet, columns } = table;
  const headings = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold', wrap: true }));
  const layout = { sheet, stickyRowsCount: 1, columns: columns.map(({ width }) => ({ width })) };
  return writeExcelFile([headings, ...cellsOf(table, 'xlsx')], layout).toBuffer();
}

/** Each of the `parts` is some rows as JSON. */
export const tableBytes = ({ format, parts, ...table }) =>
  ({ csv, xlsx })[format]({ ...table, rows: parts.flatMap((part) => JSON.parse(part)) });
