import { LIMITS } from '@ras/rules/limits';

/** JSON Schema pieces for routes and socket frames. A name that ends in `?` is optional. */
export function object(fields) {
  const entries = Object.entries(fields);
  return {
    type: 'object',
    additionalProperties: false,
    properties: Object.fromEntries(entries.map(([name, schema]) => [name.replace(/\?$/, ''), schema])),
    required: entries.map(([name]) => name).filter((name) => !name.endsWith('?')),
  };
}

export const text = (maxLength) => ({ type: 'string', maxLength });
export const filledText = (maxLength) => ({ type: 'string', maxLength, pattern: '\\S' });
export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = (values) => ({ type: 'string', enum: values });
export const listOf = (items, maxItems) => ({ type: 'array', items, maxItems });
export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...new Set([...schema.enum, null])] }),
});

export const flag = { type: 'boolean' };
export const id = text(64);
export const uuid = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };
export const date = { type: 'string', format: 'date', pattern: '^(19|2\\d)' };
export const month = { type: 'string', pattern: '^(19|2\\d)\\d\\d-(0[1-9]|1[0-2])-01$' };
/** Any offset is taken, so store `instant(Date.parse(value))`. */
export const dateTime = {
  type: 'string',
  format: 'date-time',
  pattern: '^(19|2\\d)\\d\\d-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$',
};
/** What a form sends beside its fields: see `writeOnce` and `refuseIfMovedOn`. */
export const repeatable = { 'clientId?': uuid };
export const editing = { ...repeatable, 'version?': text(64) };
export const seq = integer(0, Number.MAX_SAFE_INTEGER);

/** The query of a list; spread it beside the list's own filters. */
export const paging = (usual = 20) => ({
  'limit?': { ...integer(1, LIMITS.pageSize), default: usual },
  'cursor?': text(600),
});
