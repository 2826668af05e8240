/** How much XML a workbook may unpack to. */
export const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;

const PLACE = ['apartment', 'premisesKind', 'account', 'address', 'house'];
const METER = ['meter', 'meterTariff', 'serial', 'value', 'date'];

/** What a column can be read as, in each import. */
export const COLUMN_ROLES = {
  register: [
    'skip',
    ...PLACE,
    ...['entrance', 'area', 'phone', 'name', 'kind'],
    ...METER,
    ...['previous', 'unit', 'location', 'verifyBy'],
  ],
  bills: [
    'skip',
    ...['amount', 'benefit', 'total', 'debt', 'credit', 'paid', 'due', 'dueCredit'],
    ...PLACE,
    ...['month', 'year', 'category', 'label', 'volume', 'unit', 'tariff', 'dueDate'],
  ],
  readings: ['skip', ...PLACE, ...METER, 'month', 'year', 'location'],
  payments: ['skip', 'date', 'payment', ...PLACE, 'operation', 'month', 'name'],
};

export const IMPORT_KINDS = Object.keys(COLUMN_ROLES);

/** Roles of a column that may belong to one kind of meter, as in `value.cold_water`. */
export const METER_COLUMN_ROLES = ['serial', 'value', 'previous', 'date', 'unit', 'location', 'verifyBy'];

/** `{ 3: 'skip', 4: 'value.gas' }` as the query's `3:skip,4:value.gas`. Columns count from 1. */
export const columnsQuery = (columns) =>
  Object.entries(columns)
    .map((pair) => pair.join(':'))
    .join();

export const columnsOfQuery = (query = '') =>
  Object.fromEntries(query.split(',').flatMap((pair) => (pair ? [pair.split(':')] : [])));
