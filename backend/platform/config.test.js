import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { startBuilding } from '../testing/building.js';
import { readConfig } from './config.js';
import { digest } from './secrets.js';

test('the defaults listen on loopback, trust no proxy, take no payments and keep a week of backups', () => {
  const config = readConfig({});
  assert.deepEqual(
    [config.host, config.port, config.trustProxy, config.payments, config.rateLimits],
    ['127.0.0.1', 3000, false, null, true],
  );
  assert.deepEqual([config.backups, config.backupsKept], [true, 7]);
  assert.equal(config.backupDir, path.resolve('data/backups'));
});

test('a value that makes no sense is refused under its name', () => {
  const wrong = {
    PORT: ['-1', '65536', '80.5', '0x50'],
    DATABASE_URL: ['mysql://localhost/ras', 'localhost'],
    RAS_PUBLIC_URL: ['dom.example'],
    RAS_TRUST_PROXY: ['true', '1', 'nginx', '127.0.0.1,', '127.0.0.1/33', '0.0.0.0/0'],
    RAS_RATE_LIMITS: ['false'],
    RAS_SMS_DAILY_CODES: ['0', 'many'],
    RAS_BACKUPS: ['yes'],
    RAS_BACKUPS_KEPT: ['0'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      assert.throws(() => readConfig({ [name]: value }), { message: new RegExp(`^${name} must`) }, value);
    }
  }
});

const PROXIES = [
  ['no proxy is trusted', undefined, '127.0.0.1'],
  ['another proxy is trusted', '127.0.0.9, ::1', '127.0.0.1'],
  ['this proxy is trusted', '127.0.0.1', '127.0.0.3'],
  ["this proxy's range is trusted", '127.0.0.0/31', '127.0.0.3'],
];
for (const [situation, RAS_TRUST_PROXY, client] of PROXIES) {
  test(`when ${situation}, the client's address is ${client}`, async (t) => {
    const { url, newPhone, context } = await startBuilding(t, { env: { RAS_TRUST_PROXY } });
    const phone = newPhone();
    await fetch(new URL('/auth/code', url), {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.2, 127.0.0.3' },
      body: JSON.stringify({ phone }),
    });
    const counted = await context()
      .db.selectFrom('signInCodes')
      .select('addressHash')
      .where('phone', '=', phone)
      .execute();
    assert.deepEqual(counted, [{ addressHash: digest(client) }]);
  });
}
