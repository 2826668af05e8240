import { SUSPICIOUSLY_LARGE_KOP, SUSPICIOUSLY_SMALL_KOP } from '../table/amounts.js';

const lineKey = ({ category, amountKop, label }) => `${category} ${amountKop} ${label}`;

function hundredfoldWarning(bills, unit) {
  const totals = Float64Array.from(bills, ({ totalKop }) => Math.abs(totalKop))
    .filter(Boolean)
    .sort();
  const typicalKop = totals[Math.floor(totals.length / 2)];
  if (unit === 'kopecks' && typicalKop < SUSPICIOUSLY_SMALL_KOP)
    return { code: 'amounts_look_small', typicalKop };
  if (unit === 'rubles' && typicalKop > SUSPICIOUSLY_LARGE_KOP)
    return { code: 'amounts_look_large', typicalKop };
  return null;
}

// Two equal charges may be right, but a block of rows pasted twice looks the same.
function repeatedLinesWarning(bills) {
  const repeating = bills.filter(({ lines }) => {
    const charges = lines.filter(({ amountKop }) => amountKop !== 0);
    return new Set(charges.map(lineKey)).size < charges.length;
  });
  if (repeating.length === 0) return null;
  return { code: 'repeated_lines', count: repeating.length, apartment: repeating[0].apartment };
}

// The specification says that its own table is in kopecks. Of any other, nothing does.
const isSpecified = ({ roles, columnsOf, column }) =>
  Boolean(roles) ||
  (column('category') && columnsOf('amount').every(({ heading }) => /^[a-z ]+$/i.test(heading)));

/** Warns of what looks odd. Where the unit was only inferred and the bills look a hundredfold off, it asks. */
export function billWarnings(bills, table, { unit, source }, session) {
  const hundredfold = hundredfoldWarning(bills, unit);
  const isInferred = source === 'fractions' || (source === 'usual' && !isSpecified(table));
  if (hundredfold && isInferred) session.ask('ask_unit');
  return [hundredfold, repeatedLinesWarning(bills)].filter(Boolean);
}
