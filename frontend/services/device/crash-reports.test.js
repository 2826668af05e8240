jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const SECRETS = /79123456789|secret-token|течёт кран/;

async function start(dsn) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  await require('./crash-reports').reportCrash(new Error('boom'));
  return require('@sentry/react-native');
}

const filters = async () => (await start('https://key@sentry.invalid/1')).init.mock.calls[0][0];

test('with no DSN Sentry is never started', async () => {
  const Sentry = await start('');
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('with a DSN a crash is reported', async () => {
  const Sentry = await start('https://key@sentry.invalid/1');
  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('boom'));
});

test('only requests leave breadcrumbs, without their queries', async () => {
  const { beforeBreadcrumb } = await filters();
  expect(beforeBreadcrumb({ category: 'console', message: 'течёт кран' })).toBeNull();
  expect(beforeBreadcrumb({ category: 'ui.click', message: '+79123456789' })).toBeNull();
  const request = { method: 'GET', status_code: 200, url: '/apartments?q=79123456789', body: 'течёт кран' };
  expect(beforeBreadcrumb({ category: 'xhr', data: request }).data).toEqual({
    method: 'GET',
    status_code: 200,
    url: '/apartments',
  });
});

test('a report keeps the kind of error and its stack, and nothing that a person typed', async () => {
  const { beforeSend } = await filters();
  const frames = [{ filename: 'app:///index.bundle', function: 'send', lineno: 7 }];
  const report = beforeSend({
    message: 'течёт кран',
    user: { id: '+79123456789' },
    request: { url: '/app/news?q=течёт кран', headers: { Authorization: 'Bearer secret-token' } },
    extra: { config: { token: 'secret-token' } },
    contexts: { device: { model: 'A12', name: '+79123456789' } },
    breadcrumbs: [{ category: 'console', message: 'течёт кран' }],
    exception: {
      values: [{ type: 'SyntaxError', value: '"течёт кран" is not JSON', stacktrace: { frames } }],
    },
  });
  expect(JSON.stringify(report)).not.toMatch(SECRETS);
  expect(report.exception.values).toEqual([{ type: 'SyntaxError', stacktrace: { frames } }]);
});
