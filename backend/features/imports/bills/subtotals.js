import { groupBy, sumOf } from '@ras/rules/lists';
import { memoize } from '@ras/rules/support/memoize';
import { holding, wordsOf } from '../../../platform/tables/words.js';
import { ADJUSTMENT, namesOnlyAFigure } from './headings.js';
import { categoryOf } from './services.js';

const WITHIN_ANOTHER = holding('^(?:в т ч|в том числе|из них|справочно)');
const SUM = holding('итого?|всего|(?:sub)?total');
const GROUP = holding('коммунальн\\S+|жилищн\\S+|жку|жкх|utilities');

function kindOfName(name) {
  const words = wordsOf(name);
  if (WITHIN_ANOTHER.test(words)) return 'part';
  if (namesOnlyAFigure(words)) return 'total';
  if (SUM.test(words) && !categoryOf(words)) return 'sum';
  return SUM.test(words) || GROUP.test(words) ? 'group' : undefined;
}

/** True when the row equals at least `fewest` rows that stand just above it, or just below. */
function sumsNeighbours(rows, at, fewest) {
  return [rows.slice(0, at).reverse(), rows.slice(at + 1)].some((side) => {
    let sumKop = 0;
    return side.some(
      ({ kopecks }, passed) => (sumKop += kopecks) === rows[at].kopecks && passed + 1 >= fewest,
    );
  });
}

/**
 * Makes the step that rids a bill of the rows that would charge twice: «в т.ч.» under a service, and sums of other
 * rows. A row that names no service and sums nothing is given back among the `totals`, which must then add up.
 */
export function subtotalSifter() {
  const kindOf = memoize(kindOfName);
  return (lines) => {
    const totals = [];
    if (!lines.some(({ label }) => kindOf(label))) return { lines, totals };
    const rows = [...groupBy(lines, 'line')]
      .map(([line, own]) => ({ line, own, kind: kindOf(own[0].label), kopecks: sumOf(own, 'amountKop') }))
      .filter(({ kind }, at) => at === 0 || kind !== 'part');
    const hasServices = rows.some(
      ({ kind, own }) => kind !== 'total' && !ADJUSTMENT.test(wordsOf(own[0].label)),
    );
    // The smallest goes first, since a larger sum may hold it.
    const suspects = rows.filter(({ kind }) => kind && kind !== 'part');
    for (const suspect of suspects.sort((one, other) => one.kopecks - other.kopecks)) {
      const { kind, line, kopecks } = suspect;
      const at = rows.indexOf(suspect);
      const isSum = sumsNeighbours(rows, at, kind === 'sum' ? 1 : 2);
      const isTotal = !isSum && kind === 'total' && hasServices;
      if (isTotal) totals.push({ role: 'total', line, kopecks });
      if (isSum || isTotal) rows.splice(at, 1);
    }
    return { lines: rows.flatMap(({ own }) => own), totals };
  };
}
