/** Maps each value of a field to the rows that have it, in their order. */
export function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    const key = row[field];
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** The first item with each key, leaving out the keys that are `known` already. */
export function distinctBy(items, keyOf, known = []) {
  const seen = new Set(known);
  return items.filter((item) => {
    const key = keyOf(item);
    if (seen.has(key)) return false;
    seen.add(key);
    return true;
  });
}

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export const idsOf = (rows) => rows.map(({ id }) => id);
