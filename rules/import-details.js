import { formatShort, parseReading } from './reading.js';

const READINGS = ['reading', 'previous', 'current', 'next', 'suggestion'];

/**
 * What a message's placeholders are filled with. `shown` turns a `role`, `hint`, `money`, `month`, `premises`,
 * `meter`, `phone`, `decimal` or a changed `field` into the reader's words.
 */
export function messageDetails(problem, shown) {
  const { column, columns, month, apartment, meter, phone, lines, from, to, value } = problem;
  const sums = Object.keys(problem).filter((name) => name.endsWith('Kop'));
  const readings = READINGS.filter((name) => problem[name]);
  const ifGiven = (given, show) => (given === undefined || given === null ? '' : show(given));
  return {
    ...problem,
    ...Object.fromEntries(sums.map((name) => [name.replace(/Kop$/, ''), shown.money(problem[name])])),
    ...Object.fromEntries(
      readings.map((name) => [name, shown.decimal(formatShort(parseReading(problem[name])))]),
    ),
    column: ifGiven(column, shown.role),
    hint: ifGiven(column, shown.hint),
    columns: columns?.map(shown.role).join(', '),
    month: ifGiven(month, shown.month),
    apartment: ifGiven(apartment, shown.premises),
    meter: meter ? shown.meter(meter) : value,
    phone: ifGiven(phone, shown.phone),
    lines: lines?.join(', '),
    from: ifGiven(from, (text) => shown.field(column, text)),
    to: ifGiven(to, (text) => shown.field(column, text)),
  };
}
