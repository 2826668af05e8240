import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import serveFiles from '@fastify/static';
import { expect, test } from '@playwright/test';
import Fastify from 'fastify';
import { ROOT, WEB_BUILD } from '../scripts/setup/paths.js';

async function release(folder, name) {
  const page = await readFile(join(WEB_BUILD, 'index.html'), 'utf8');
  await writeFile(join(folder, 'index.html'), page.replace('<html', `<html data-release="${name}"`));
  await promisify(execFile)(process.execPath, [join(ROOT, 'scripts/build-service-worker.js'), folder]);
}

test('an open app moves to a new release by itself, but not while a field holds text', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('app');
  await cp(WEB_BUILD, folder, { recursive: true });
  await release(folder, 'old');
  const host = Fastify({ forceCloseConnections: true }).register(serveFiles, {
    root: folder,
    prefix: '/app/',
  });
  const url = await host.listen({ port: 0, host: '127.0.0.1' });
  page.on('close', () => host.close());

  await page.clock.install();
  await page.goto(`${url}/app/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('textbox').fill('912');
  const typed = await page.getByRole('textbox').inputValue();

  await release(folder, 'new');
  await page.evaluate(() => {
    window.dispatchEvent(new Event('online'));
    return new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', () => resolve()),
    );
  });
  await page.clock.runFor('00:30');
  await expect(page.locator('html')).toHaveAttribute('data-release', 'old');
  await expect(page.getByRole('textbox')).toHaveValue(typed);

  await page.getByRole('textbox').clear();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'new');
  await expect(page.getByRole('textbox')).toBeVisible();
});
