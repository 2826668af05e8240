import assert from 'node:assert/strict';
import AjvCompiler from '@fastify/ajv-compiler';

const compile = AjvCompiler()(
  {},
  { customOptions: { coerceTypes: false, removeAdditional: false, strict: false } },
);
const validators = new Map();
let operations;

/** From now on, this process holds each JSON answer against what the server at `url` publishes. */
export async function watchAnswers(url) {
  const { paths } = await (await fetch(new URL('/openapi.json', url))).json();
  operations = Object.entries(paths)
    // As in the router, a fixed word wins over a parameter.
    .sort(([one], [other]) => one.split('{').length - other.split('{').length)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { responses }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        pattern: new RegExp(`^${method} ${path.replace(/\{\w+\}/g, '[^/]*')}$`, 'i'),
        schema: responses[200].content?.['application/json']?.schema,
      })),
    );
}

export function assertAsDeclared(method, { pathname }, body) {
  const { name, schema } = operations?.find(({ pattern }) => pattern.test(`${method} ${pathname}`)) ?? {};
  if (!schema) return;
  if (!validators.has(name)) validators.set(name, compile({ schema }));
  const validate = validators.get(name);
  if (validate(body)) return;
  const [{ instancePath, message }] = validate.errors;
  assert.fail(`The answer of ${name} is not as declared: ${instancePath} ${message}`);
}
