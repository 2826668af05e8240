import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { ensureChromium } from '../setup/chromium.js';
import { filesIn } from '../setup/files.js';
import { FRONTEND, ROOT } from '../setup/paths.js';
import { ensurePhoneBundles } from '../setup/phone-bundles.js';
import { run, tool } from '../setup/programs.js';
import { ensureWebBuild } from '../setup/web-build.js';

const WORKERS = Math.max(2, Math.floor(availableParallelism() / 2));

const testsIn = (folder, ending = '.test.js') =>
  filesIn(join(ROOT, folder))
    .filter((file) => file.endsWith(ending))
    .map((file) => relative(ROOT, file));

function nodeTests(allFiles, { args, onOutput }, env) {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const wanted = args.filter((arg) => !arg.startsWith('-'));
  const files = allFiles.filter((file) => wanted.length === 0 || wanted.some((part) => file.includes(part)));
  if (files.length === 0) throw new Error(`No test file matches ${wanted.join(' or ')}`);
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${WORKERS}`, ...flags];
  return run([process.execPath, ...options, ...files], { env, onOutput });
}

let webBuild;
const withWebBuild = (step) => async (options) => {
  await (webBuild ??= ensureWebBuild({ onOutput: options.onOutput }));
  await step(options);
};

/** The slowest come first, so that the quick ones fill the gaps. */
export const steps = {
  browser: withWebBuild(async ({ args, onOutput }) => {
    await ensureChromium({ onOutput });
    await run(tool('@playwright/test', 'test', ...args), { onOutput });
  }),

  lint: ({ args, onOutput }) => run(tool('eslint', '--max-warnings=0', ...args), { onOutput }),

  format: ({ args, onOutput }) =>
    run(tool('prettier', '--check', ...(args.length ? args : ['.'])), { onOutput }),

  rules: (options) =>
    nodeTests(
      [...testsIn('rules'), ...testsIn('scripts/lint'), ...testsIn('frontend', '.node.test.js')],
      options,
    ),

  server: withWebBuild((options) => nodeTests(testsIn('backend'), options, { TEST_DATABASE_URL: undefined })),

  outbox: (options) => nodeTests(testsIn('e2e/outbox-model'), options),

  postgres: withWebBuild((options) => {
    if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL database.');
    return nodeTests(testsIn('backend'), options);
  }),

  app: ({ args, onOutput }) =>
    run(tool('jest', `--maxWorkers=${WORKERS}`, ...args), { cwd: FRONTEND, onOutput }),

  bundles: withWebBuild(async (options) => {
    await ensurePhoneBundles({ onOutput: options.onOutput });
    await nodeTests(
      ['scripts/checks/bundles.test.js', ...testsIn('scripts/checks', 'phone.test.js')],
      options,
    );
  }),

  plugins: (options) => nodeTests(['scripts/checks/plugins.test.js'], options),

  package: withWebBuild((options) =>
    nodeTests(['scripts/checks/package.test.js', ...testsIn('deploy')], options),
  ),
};
