import { availableParallelism } from 'node:os';
import { steps } from './checks/steps.js';
import { ensureInstalled } from './setup/install.js';

const FAILURE_CHARACTERS = 6000;

const words = process.argv.slice(2);
const firstArgument = words.findIndex((word) => !Object.hasOwn(steps, word));
const named = firstArgument === -1 ? words : words.slice(0, firstArgument);
const args = words.slice(named.length);
if (args.length > 0 && named.length !== 1) {
  console.error(`Usage: npm test -- [STEP…], or one STEP and its arguments.`);
  console.error(`Steps: ${Object.keys(steps).join(', ')}`);
  process.exit(2);
}

const skipped = named.length === 0 && !process.env.TEST_DATABASE_URL ? ['postgres'] : [];
const chosen = named.length > 0 ? named : Object.keys(steps).filter((name) => !skipped.includes(name));
const results = [];

async function runStep(name) {
  // Steps that run side by side print when they end, so that their lines don't mix.
  const held = [];
  const onOutput = chosen.length > 1 ? (chunk) => held.push(Buffer.from(chunk)) : undefined;
  const startedAt = performance.now();
  let passed = true;
  console.log(`▶ ${name}`);
  try {
    await steps[name]({ args, onOutput });
  } catch (error) {
    passed = false;
    held.push(Buffer.from(`${error.message}\n`));
  }
  const line = `${passed ? '✔' : '✖'} ${name} (${Math.round((performance.now() - startedAt) / 1000)} s)`;
  const output = Buffer.concat(held).toString();
  console.log(`${output}${line}\n`);
  results.push({ passed, line, output });
}

await ensureInstalled();

const waiting = [...chosen];
const lanes = Math.max(2, Math.floor(availableParallelism() / 2));
await Promise.all(
  Array.from({ length: lanes }, async () => {
    while (waiting.length > 0) await runStep(waiting.shift());
  }),
);

if (chosen.length > 1) {
  // A CI service may keep only the end of the log.
  for (const { output } of results.filter(({ passed }) => !passed))
    console.log(output.slice(-FAILURE_CHARACTERS));
  for (const { line } of results) console.log(line);
}
for (const name of skipped) console.log(`- ${name} (skipped: TEST_DATABASE_URL is not set)`);
const failed = results.filter(({ passed }) => !passed).length;
console.log(`Steps: ${results.length - failed} passed, ${failed} failed, ${skipped.length} skipped`);
process.exitCode = failed > 0 ? 1 : 0;
