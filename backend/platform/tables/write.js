import { inThread } from '../threads.js';
import { inTurns } from '../turns.js';

const FORMATS = new URL('./write-formats.js', import.meta.url);
const CELLS_A_TURN = 5000;

export const TABLE_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export const TABLE_FORMATS = Object.keys(TABLE_TYPES);

/**
 * A table as the bytes of a `csv` or `xlsx` file, written in a thread of its own. A column is
 * `{ heading, kind, width }`, and a row is a list of cells, with null for an empty one. The kinds are `text`,
 * `whole`, `date` (2027-01-15), `kopecks` and `thousandths`.
 */
async function writeTable(format, { sheet, columns, rows }) {
  // Handing a thread many small values takes long in one go, and a few long texts no time.
  const parts = [];
  for await (const some of inTurns(rows, Math.ceil(CELLS_A_TURN / columns.length)))
    parts.push(JSON.stringify(some));
  const bytes = await inThread(FORMATS, 'tableBytes', { format, sheet, columns, parts });
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** A route's answer with the table as a download. `name` is plain ASCII, without the extension. */
export async function sendTable(reply, { name, format }, table) {
  const content = await writeTable(format, table);
  reply.type(TABLE_TYPES[format]).header('content-disposition', `attachment; filename="${name}.${format}"`);
  return content;
}
