import { apartmentKey, parseApartmentNumber, premisesOf } from './apartment.js';
import { idsOf } from './lists.js';

// `apartments` are the building's, as `{ id, number }`, in the order in which people count.

const SEPARATOR = /[,;\n]|\sи\s/;
const RANGE = /^(?:с )?(.*?\d) ?(?:[-‐‑–—−]|\.\.|по) ?(\d+)$/i;
const SHORTEST_RANGE = 3;

/** 12 and 12а both count as 12, among premises of their own kind. */
function countedAs(stored) {
  const { kind, number } = premisesOf(stored);
  return { kind, count: parseInt(number, 10) };
}

function inRange(text, counted) {
  const [, first, last] = RANGE.exec(text) ?? [];
  const start = first && parseApartmentNumber(first);
  if (!start) return [];
  const { kind, count: from } = countedAs(start);
  const found = counted.filter((one) => one.kind === kind && one.count >= from && one.count <= Number(last));
  // An end that is nobody's number is more likely a slip than a wish.
  return [from, Number(last)].every((end) => found.some(({ count }) => count === end)) ? found : [];
}

/** Reads `1, 5, 9–13`. Gives the `ids` in the building's order, and the parts that name nothing as `unknown`. */
export function readApartmentList(text, apartments) {
  const parts = text
    .replace(/(\d) +(?=\d)/g, '$1,')
    .split(SEPARATOR)
    .map((part) => part.replace(/\s+/g, ' ').trim().replace(/\.$/, ''))
    .filter(Boolean);
  const byKey = new Map(apartments.map((one) => [apartmentKey(one.number), one]));
  const counted = apartments.map(({ id, number }) => ({ id, ...countedAs(number) }));
  const chosen = new Set();
  const unknown = [];
  for (const part of new Set(parts)) {
    const named = byKey.get(apartmentKey(part));
    const found = named ? [named] : inRange(part, counted);
    if (found.length === 0) unknown.push(part);
    found.forEach(({ id }) => chosen.add(id));
  }
  return { ids: idsOf(apartments).filter((id) => chosen.has(id)), unknown };
}

/** The shortest plain text that `readApartmentList` reads as these apartments and no others. */
export function writeApartmentList(ids, apartments) {
  const chosen = new Set(ids);
  const counted = apartments.map((one) => ({ ...one, ...countedAs(one.number) }));
  const isFlat = ({ kind }) => kind === 'apartment';
  const leftOut = new Set(
    counted.filter((one) => isFlat(one) && !chosen.has(one.id)).map(({ count }) => count),
  );
  const runs = [];
  for (const one of counted.filter(({ id }) => chosen.has(id))) {
    const fits = isFlat(one) && one.count >= 0 && !leftOut.has(one.count);
    const run = runs.at(-1);
    const step = one.count - run?.members.at(-1).count;
    if (fits && run?.fits && (step === 0 || step === 1)) run.members.push(one);
    else runs.push({ fits, members: [one] });
  }
  return runs
    .flatMap(({ members }) => {
      const [from, to] = [members[0].count, members.at(-1).count];
      return to - from + 1 >= SHORTEST_RANGE ? `${from}–${to}` : members.map(({ number }) => number);
    })
    .join(', ');
}
