import { MAX_KOPECKS, parseAmount } from '@ras/rules/money';
import { moneyUnitOf } from '../../../platform/tables/headings.js';
import { TableRefusal } from '../../../platform/tables/refusal.js';
import { unreadable } from '../cells.js';
import { RowProblem } from '../problems.js';

const MENTIONS_RUBLES = /₽|(?<!\p{L})(?:руб(?:лях|лей|ли)?|rub(?:les)?)(?!\p{L})/iu;
const CURRENCY_CELL = /^(?:₽|руб(?:ль|ли)?\.?|ru[br])$/i;

/** Reads the amount and total columns in the unit that their headings name. */
export function amountReader({ headings, titles }) {
  const named = { amount: moneyUnitOf(headings.amount), total: moneyUnitOf(headings.total) };
  const units = { amount: named.amount ?? named.total, total: named.total ?? named.amount };

  const rublesTitle = !units.amount && titles.find(({ text }) => MENTIONS_RUBLES.test(text));
  if (rublesTitle)
    throw new TableRefusal('unit_unclear', { line: rublesTitle.line, value: rublesTitle.text });

  function problemFor(problem, column, value) {
    if (problem === 'invalid' || problem === 'exponent') return unreadable(column, value);
    if (problem === 'too_large') return new RowProblem(problem, { column, value, limitKop: MAX_KOPECKS });
    return new RowProblem(problem === 'ambiguous' ? 'ambiguous_amount' : problem, { column, value });
  }

  return {
    unit: units.amount ?? 'kopecks',
    isUnitAssumed: !units.amount,

    /** Kopecks or a RowProblem for each cell. It sees bad rows too, since they also tell the unit. */
    read({ line, cells, fields, fault }, column) {
      const currency = !units[column] && cells.find((cell) => CURRENCY_CELL.test(cell));
      if (currency) throw new TableRefusal('unit_unclear', { line, value: currency });

      const isSplit = fault?.code === 'split_number' && fault.column === column;
      const value = isSplit ? fault.value : fields[column];
      const { kopecks, problem } = parseAmount(value, units[column]);
      // One fraction among kopecks means that the round amounts may be rubles too, so none can be trusted.
      if (problem === 'looks_like_rubles') throw new TableRefusal('unit_unclear', { line, value });
      if (problem === 'ambiguous' && !units[column])
        throw new TableRefusal('ambiguous_amount', { line, column, value });
      return problem ? problemFor(problem, column, value) : kopecks;
    },

    peek: (fields, column) => parseAmount(fields[column], units[column]).kopecks,
  };
}
