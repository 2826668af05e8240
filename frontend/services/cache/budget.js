// AsyncStorage on Android holds 6 MB in all, and can't read back a row of about 2 MB.
const CACHE_BYTES = 2_800_000;
const ROW_BYTES = 1_500_000;

const byteLength = (text) => new TextEncoder().encode(text).length;

function withoutLastPage(data) {
  if (!(data.pages?.length > 1)) return null;
  return { pages: data.pages.slice(0, -1), pageParams: data.pageParams.slice(0, -1) };
}

/** A long list is cut to the pages that fit. Gives null for data that can't be made to fit. */
export function serializeRow(row) {
  const text = JSON.stringify(row);
  const bytes = byteLength(text);
  if (bytes <= ROW_BYTES) return { text, bytes };
  const data = withoutLastPage(row.data);
  return data && serializeRow({ ...row, data });
}

/** Keeps the highest priorities, and among equals the newest, within the budget. */
export function chooseRows(rows) {
  let room = CACHE_BYTES;
  return [...rows]
    .sort((a, b) => b.priority - a.priority || b.updatedAt - a.updatedAt)
    .filter((row) => {
      // A restored row is measured only now, so that the start doesn't wait for it.
      row.bytes ??= byteLength(row.text);
      if (row.bytes > room) return false;
      room -= row.bytes;
      return true;
    });
}
