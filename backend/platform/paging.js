import { malformed } from './refusal.js';

const isCursorValue = (value, type) =>
  type === 'string' ? typeof value === 'string' && !value.includes('\0') : Number.isSafeInteger(value);

/** The values that `pageOf` put in a cursor, checked against `types` ('string' or 'integer'), or null. */
export function readCursor(cursor, types) {
  if (!cursor) return null;
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (types.every((type, index) => isCursorValue(values[index], type))) return values;
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw malformed('The cursor is not one that this list gave.');
}

/** Makes a list from up to `limit + 1` rows; `positionOf(row)` gives the values that the list is sorted by. */
export function pageOf(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  const more = rows.length > limit;
  return {
    items,
    next: more ? Buffer.from(JSON.stringify(positionOf(items.at(-1)))).toString('base64url') : null,
  };
}

// PostgreSQL would give a number its column's type, and fail on one that a narrow column can't hold.
const asParameter = (eb, value) => (typeof value === 'number' ? eb.cast(eb.val(value), 'bigint') : value);

/**
 * Runs a query one page at a time, in the order of `by`: `{ column: type }`, unique taken together.
 * A column may name its table (`bills.month`); the query must select it under its own name.
 */
export async function selectPage(query, { limit, cursor }, by, direction = 'asc') {
  const columns = Object.keys(by);
  const after = readCursor(cursor, Object.values(by));
  const rest = after
    ? query.where((eb) =>
        eb(
          eb.refTuple(...columns),
          direction === 'asc' ? '>' : '<',
          eb.tuple(...after.slice(0, columns.length).map((value) => asParameter(eb, value))),
        ),
      )
    : query;
  const ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), rest);
  const rows = await ordered.limit(limit + 1).execute();
  return pageOf(rows, limit, (row) => columns.map((column) => row[column.split('.').at(-1)]));
}
