import { parseAmount } from '@ras/rules/money';

const COMMON = ['date', 'skip', 'skip', 'skip', 'operation', 'account', 'name', 'address'];
const ROLES = [...COMMON, 'month', 'payment', 'skip', 'skip'];
const TIME = /^\d\d?[:-]\d\d(?:[:-]\d\d)?(?: [AP]M)?$/i;
// A spreadsheet takes "=3" for a formula, and saves it as 3.
const COUNT = /^=?\d+$/;
const MOST_COMMISSION = 0.2;

const kopecksOf = (text = '') => parseAmount(text, 'rubles').kopecks;

/** Where the amount paid stands: before the amount transferred and the commission, which add up to it. */
function paidAt(cells) {
  const places = cells.map((_, at) => at).slice(COMMON.length, -2);
  const fitting = places.filter((at) => {
    const [paid, transferred, commission] = cells.slice(at, at + 3).map((cell) => kopecksOf(cell || '0'));
    return paid > 0 && paid === transferred + commission && commission <= paid * MOST_COMMISSION;
  });
  // Some registers also carry meter values, and those add up too.
  return fitting.find((at) => cells.slice(at, at + 3).every((cell) => /[.,]\d\d$/.test(cell))) ?? fitting[0];
}

/** Brings the rows to one shape, and takes out the last line's `control`: the count and the sum paid. */
function reshape(records) {
  const isControl = ({ cells }) => COUNT.test(cells[0]) && !TIME.test(cells[1]);
  const controls = records
    .filter(isControl)
    .map(({ cells }) => [Number(cells[0].replace('=', '')), kopecksOf(cells[1])]);
  const rows = records
    .filter((row) => !isControl(row))
    .map(({ line, cells }) => {
      const at = paidAt(cells);
      const period = at === COMMON.length ? '' : (cells[COMMON.length] ?? '');
      return {
        line,
        cells: [...cells.slice(0, COMMON.length), period, ...(at ? cells.slice(at, at + 3) : [])],
      };
    });
  const sum = (at) => controls.reduce((total, control) => total + control[at], 0);
  return { rows, control: controls.length > 0 && sum(1) >= 0 ? { count: sum(0), statedKop: sum(1) } : null };
}

/** The layout of Sberbank's daily register, if the row is one of its payments. Its later fields vary. */
export function sberbankLayout({ cells }) {
  // A first row with one bad cell is still a payment, not a title.
  const signs = [/^\d[\d./-]{4,9}$/.test(cells[0]), TIME.test(cells[1]), paidAt(cells)];
  if (cells.length <= COMMON.length || signs.filter(Boolean).length < 2) return null;
  // Where the amounts can't be told, the manager is asked about the columns that follow.
  return paidAt(cells)
    ? { roles: ROLES, reshape }
    : { roles: [...COMMON, ...Array(cells.length - COMMON.length)] };
}
