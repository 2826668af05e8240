import AjvCompiler from '@fastify/ajv-compiler';
import { Refusal, malformed } from '../refusal.js';

const compilers = AjvCompiler();
const compileForUrl = compilers({}, { customOptions: {} });
// JSON has types of its own. Coercing them would turn a null amount into 0.
const compileForJson = compilers({}, { customOptions: { coerceTypes: false } });

export const compileValidator = (route) =>
  (route.httpPart === 'body' ? compileForJson : compileForUrl)(route);

export function schemaRefusal([{ instancePath, keyword, message, params }]) {
  const field = instancePath.split('/')[1] ?? params.missingProperty;
  const sentence = `${instancePath.slice(1) || 'The request'} ${message}.`;
  if (keyword === 'maxLength') return new Refusal(400, 'too_long', sentence, { field, limit: params.limit });
  return malformed(sentence, { field });
}

/** PostgreSQL can't store a NUL. Walks without recursion, since the sender chooses the depth. */
export function refuseNul(input) {
  const pending = [input];
  while (pending.length > 0) {
    const value = pending.pop();
    if (typeof value === 'string') {
      if (value.includes('\0')) throw malformed('Text may not hold a NUL character.');
    } else if (value && typeof value === 'object') {
      for (const inner of Object.values(value)) pending.push(inner);
    }
  }
}

/** For input that comes by another way than a route. The check throws a Refusal. */
export function checkerOf(schema) {
  const validate = compileForJson({ schema });
  return (input) => {
    if (!validate(input)) throw schemaRefusal(validate.errors);
    refuseNul(input);
  };
}
