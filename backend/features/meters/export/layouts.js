// A layout takes `meterRow`s, a list for each apartment, and gives the table to write.
// Its rows are made only as they are taken, since making them all at once would hold up other requests.
import { METER_KINDS, METER_TYPES } from '@ras/rules/meter-kinds';

const COLUMNS = {
  entrance: { kind: 'whole', width: 10 },
  apartment: { kind: 'text', width: 11 },
  account: { kind: 'text', width: 16 },
  type: { kind: 'text', width: 24 },
  serial: { kind: 'text', width: 18 },
  location: { kind: 'text', width: 18 },
  previous: { kind: 'thousandths', width: 16 },
  current: { kind: 'thousandths', width: 16 },
  use: { kind: 'thousandths', width: 16 },
  date: { kind: 'date', width: 12 },
  source: { kind: 'text', width: 20 },
  flags: { kind: 'text', width: 60 },
  unit: { kind: 'text', width: 10 },
  average: { kind: 'thousandths', width: 16 },
  missed: { kind: 'whole', width: 16 },
  month: { kind: 'text', width: 10 },
};

const columnOf = (name, heading) => ({ ...COLUMNS[name], heading });
const plainColumns = (names, words) => names.map((name) => columnOf(name, words.headings[name]));

function* lazily(items, rowOf) {
  for (const item of items) yield rowOf(item);
}

const rowAMeter = (names) => (homes, words) => ({
  columns: plainColumns(names, words),
  rows: lazily(homes.flat(), (meter) => names.map((name) => meter[name])),
});

/** An apartment's meters by the name of their columns. A second one of a kind is numbered. */
function byColumnName(meters) {
  const seen = {};
  return new Map(
    meters.map((meter) => {
      seen[meter.type] = (seen[meter.type] ?? 0) + 1;
      return [seen[meter.type] > 1 ? `${meter.type} ${seen[meter.type]}` : meter.type, meter];
    }),
  );
}

function rowAnApartment(homes, words) {
  const named = homes.map(byColumnName);
  const kinds = new Map();
  for (const meters of named) for (const [name, { kind }] of meters) kinds.set(name, kind);
  const place = (kind) => METER_TYPES.indexOf(kind);
  const cells = [...kinds]
    .sort(([a, ofA], [b, ofB]) => place(ofA) - place(ofB) || (a < b ? -1 : 1))
    .flatMap(([name, kind]) => {
      const unit = Object.keys(METER_KINDS[kind].units).length > 1 ? ['unit'] : [];
      return ['serial', 'previous', 'current', 'use', ...unit, 'average', 'missed'].map((field) => [
        name,
        field,
      ]);
    });

  return {
    columns: [
      ...plainColumns(['apartment', 'account'], words),
      ...cells.map(([name, field]) => columnOf(field, `${name}: ${words.headings[field].toLowerCase()}`)),
      ...plainColumns(['flags', 'month'], words),
    ],
    rows: lazily(named, (meters) => {
      const [{ apartment, account, month }] = meters.values();
      const flags = [...meters].flatMap(([name, meter]) => (meter.flags ? `${name}: ${meter.flags}` : []));
      const values = cells.map(([name, field]) => meters.get(name)?.[field] ?? null);
      return [apartment, account, ...values, flags.join('; ') || null, month];
    }),
  };
}

const WHOSE = ['apartment', 'account', 'type', 'serial'];

export const EXPORT_LAYOUTS = {
  meters: rowAMeter([
    ...WHOSE,
    ...['previous', 'current', 'use', 'date', 'source', 'flags', 'unit', 'average', 'missed', 'month'],
  ]),
  apartments: rowAnApartment,
};

export const roundSheetLayout = rowAMeter(['entrance', ...WHOSE, 'location', 'previous', 'current', 'month']);
