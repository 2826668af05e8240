import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../setup/paths.js';

const eslint = new ESLint({ cwd: ROOT });

/** By a file that need not exist, what it may not import. */
const FORBIDDEN = {
  'rules/new.js': ['../backend/platform/time.js', '../frontend/services/http.js', 'node:fs', 'kysely'],
  'backend/platform/new.js': ['../features/bills/api.js', '../demo/seed.js', '../testing/clock.js'],
  'backend/features/bills/new.js': [
    '../payments/refunds.js',
    '../orders/api.js',
    './index.js',
    '../../server.js',
    '../../testing/clock.js',
    '../../../frontend/services/delivery/backoff.js',
    'fast-check',
  ],
  // Each of these imports the other, or a feature that does.
  'backend/features/payments/new.js': ['../bills/api.js', '../orders/api.js'],
  'backend/features/orders/new.js': ['../requests/api.js'],
  'backend/features/building/new.js': ['../meters/api.js'],
  'backend/features/meters/new.js': ['./board-routes.js'],
  'backend/features/meters/export/new.js': ['../board-routes.js', '../../bills/store.js'],
  'frontend/app/new.js': ['@/services/http', 'axios', '../../backend/platform/time.js', '@/testing/phone'],
  'frontend/components/ui/new.js': ['@/app/_layout', 'expo-haptics', 'react-native-webview'],
  'frontend/hooks/new.js': [
    '@/components/ui/Text',
    '@/services/http',
    '@react-native-community/datetimepicker',
  ],
  'frontend/services/new.js': ['@/hooks/useMe', '@/components/ui/Text', 'expo-secure-store', 'lru-cache'],
  'frontend/services/delivery/new.js': ['../http.js', '../../stores/session.js'],
  'frontend/stores/new.js': ['@/services/me', '@/hooks/useMe'],
  'frontend/styles/new.js': ['@/components/ui/Text', '@/services/me'],
};

const ALLOWED = {
  'backend/features/bills/new.js': [
    '../payments/api.js',
    '../../platform/time.js',
    '@ras/rules/bill',
    'kysely',
  ],
  'frontend/app/new.js': ['@/components/ui/Text', '@/hooks/useMe', '@/services/format', 'expo-image'],
  'frontend/services/device/new.js': ['expo-haptics', '@/stores/session'],
};

async function refusedAmong(filePath, sources) {
  const code = sources.map((source) => `import '${source}';\n`).join('');
  const [{ messages }] = await eslint.lintText(code, { filePath });
  assert.deepEqual(
    messages.filter(({ ruleId }) => ruleId === 'import/no-unresolved'),
    [],
  );
  return sources.filter((_, at) => messages.some(({ line }) => line === at + 1));
}

for (const [file, sources] of Object.entries(FORBIDDEN)) {
  test(`lint refuses each wrong import in ${file}`, async () => {
    assert.deepEqual(await refusedAmong(file, sources), sources);
  });
}

test('lint lets imports run the right way', async () => {
  for (const [file, sources] of Object.entries(ALLOWED))
    assert.deepEqual(await refusedAmong(file, sources), []);
});
