import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const ODD_TEXTS = [
  ...['', ' ', '\n', '\0', '\ud800', '🙂', '%', '_', '\\', "'", '"', '<b>', '__proto__', 'constructor'],
  ...['null', '-1', '0', '1e308', 'NaN', '9'.repeat(40), '125,5', '99999999.999', '8 (912) 345-67-89'],
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e308, 5e-324];
const DAYS = [
  '1900-01-01',
  '1969-12-01',
  '2026-12-01',
  '2027-01-01',
  '2027-02-01',
  '2027-02-30',
  '2999-12-01',
  '2999-12-31',
];
const TIMES = ['00:00', '02:30', '23:59'];
const ZONES = ['Z', '+23:59', '-23:59'];

const anyText = fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.string({ unit: 'binary' }));
const scalar = fc.oneof(anyText, fc.constantFrom(...ODD_NUMBERS, true, false, null));
export const junk = fc.oneof({ arbitrary: scalar, weight: 3 }, fc.jsonValue({ maxDepth: 3 }));

const day = fc.constantFrom(...DAYS);
const moment = fc
  .tuple(day, fc.constantFrom(...TIMES), fc.constantFrom(...ZONES))
  .map(([date, time, zone]) => `${date}T${time}:00${zone}`);
const sortValue = fc.oneof(fc.constantFrom(...ODD_NUMBERS), anyText, day);
const cursor = fc
  .tuple(sortValue, sortValue, sortValue)
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

function fittingText(name, { format, pattern = '', maxLength = 5000 }, ids) {
  if (name === 'cursor') return cursor;
  if (name === 'clientId') return fc.uuid();
  if (/(^id|Id|Keys?|^key|^token)$/.test(name)) return fc.constantFrom(...ids);
  if (format === 'date-time') return moment;
  if (pattern.startsWith('^(19')) return day;
  if (pattern.includes(':')) return fc.constantFrom(...TIMES);
  const longest = fc
    .constantFrom('я', '🙂', 'İ', '1', ' a')
    .map((unit) => unit.repeat(maxLength / [...unit].length));
  return fc.oneof(anyText, anyText, longest);
}

/** Values that a schema lets through, from its edges. `ids` are those of real things, mostly of the wrong kind. */
function fitting(name, schema, ids) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => fitting(name, choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const byType = {
    string: () => fittingText(name, schema, ids),
    integer: () => fc.oneof(fc.constantFrom(schema.minimum, schema.maximum), fc.integer({ min: 1, max: 31 })),
    number: () => fc.constantFrom(...ODD_NUMBERS),
    boolean: () => fc.boolean(),
    array: () => fc.array(fitting(name, schema.items, ids), { maxLength: 3 }),
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([key, inner]) => [key, fitting(key, inner, ids)]),
        ),
      ),
  };
  const values = byType[schema.type]();
  return schema.nullable ? fc.option(values) : values;
}

/** One to three `[place, name, value]` for fields `[place, name, schema]`. An undefined value leaves the field out. */
export function changesTo(fields, ids) {
  const change = ([place, name, schema]) =>
    fc
      .oneof(
        { arbitrary: fitting(name, schema, ids), weight: 7 },
        { arbitrary: junk, weight: 2 },
        fc.constant(undefined),
      )
      .map((value) => [place, name, value]);
  return fc.array(fc.oneof(...fields.map(change)), { minLength: 1, maxLength: 3 });
}

export const fieldsOf = (place, schema) =>
  Object.entries(schema?.properties ?? {}).map(([name, inner]) => [place, name, inner]);

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** A valid call, as `callRoute` takes it, with those changes made. */
export function changed(valid, changes) {
  const call = { ...valid, query: { ...valid?.query } };
  if (call.body?.clientId) call.body = { ...call.body, clientId: randomUUID() };
  for (const [place, name, value] of changes) {
    if (place === 'body') call.body = { ...call.body, [name]: value };
    else if (place === 'path') call[name] = asText(value ?? '');
    else if (value === undefined) delete call.query[name];
    else call.query[name] = asText(value);
  }
  return call;
}
