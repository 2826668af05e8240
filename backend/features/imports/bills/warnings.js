// A month in a flat costs thousands of rubles, so a hundredth of it, or a hundred of them, stands out.
const SUSPICIOUSLY_SMALL_KOP = 300_00;
const SUSPICIOUSLY_LARGE_KOP = 100_000_00;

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

export const billWarnings = (bills, unit) =>
  [hundredfoldWarning(bills, unit), repeatedLinesWarning(bills)].filter(Boolean);
