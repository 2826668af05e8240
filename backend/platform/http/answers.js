import { OLDEST_APP_BUILD } from '@ras/rules/release';
import buildStringify from 'fast-json-stringify';
import { object, orNull } from './schemas.js';

// Pieces for a route's `returns`, beside those of schemas.js.
export const string = { type: 'string' };
export const whole = { type: 'integer' };
export const number = { type: 'number' };
export const moment = { type: 'string', description: 'An instant in UTC, as 2027-01-15T09:30:00.000Z' };
export const many = (items) => ({ type: 'array', items });
export const page = (item, more) => object({ items: many(item), next: orNull(string), ...more });
export const mapOf = (values) => ({ type: 'object', additionalProperties: values });
export const anyObject = mapOf(true);
export const nothing = object({});
/** An answer that is not JSON. */
export const file = (...mimeTypes) => ({
  content: Object.fromEntries(mimeTypes.map((type) => [type, { schema: { ...string, format: 'binary' } }])),
});

export const failure = object({
  error: { ...object({ code: string, message: string }), additionalProperties: true },
});

// The serialiser would write a null number as 0, and would fail on a remembered answer from before a field was added.
function lenient({ required: _required, properties, items, additionalProperties, ...schema }) {
  return {
    ...schema,
    nullable: true,
    ...(items && { items: lenient(items) }),
    ...(properties && {
      properties: Object.fromEntries(
        Object.entries(properties).map(([name, inner]) => [name, lenient(inner)]),
      ),
    }),
    ...(additionalProperties && {
      additionalProperties: additionalProperties === true || lenient(additionalProperties),
    }),
  };
}

const serializers = new WeakMap();

/** Gives a function that writes as JSON only what `schema` declares. It is compiled when first used. */
export const serializerOf = (schema) => (value) => {
  if (!serializers.has(schema)) serializers.set(schema, buildStringify(lenient(schema)));
  return serializers.get(schema)(value);
};

export const compileSerializer = ({ schema }) => serializerOf(schema);

/** What every answer carries. By these the app tells our server from a proxy that answers in its place. */
export const stampAnswer = (reply) =>
  reply
    .header('x-server-time', Date.now())
    .header('x-oldest-app-build', OLDEST_APP_BUILD)
    .header('cache-control', 'no-store')
    .header('x-content-type-options', 'nosniff');
