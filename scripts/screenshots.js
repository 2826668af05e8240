import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { pickRecords, startDemo } from '../e2e/screens/sample.js';
import { settle } from '../e2e/screens/tour.js';
import { openPage } from '../e2e/support/app.js';
import { chromiumLaunchOptions, ensureChromium } from './setup/chromium.js';
import { ROOT } from './setup/paths.js';
import { ensureWebBuild } from './setup/web-build.js';

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
const DESK = { viewport: { width: 1200, height: 760 } };
const USUAL_USE = 3.142;

async function typeReading(page, meter) {
  await page.getByRole('textbox').first().focus();
  await page.keyboard.type((Number(meter.lastValue) + USUAL_USE).toFixed(meter.decimalDigits));
}

async function shoot(host, { name, person, prepare, ...options }) {
  const page = await openPage(host, person, { locale: 'ru-RU', serviceWorkers: 'block', ...options });
  await page.waitForLoadState('networkidle');
  await settle(page);
  await prepare?.(page);
  const file = join(FOLDER, `${name}.png`);
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 10 })
    .toFile(file);
  await page.context().close();
  console.log(file);
}

await ensureWebBuild();
await ensureChromium();
await mkdir(FOLDER, { recursive: true });
const demo = await startDemo(120);
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const { resident, manager } = demo.people;
  const { meter } = await pickRecords(demo.people);
  const onPhone = { person: resident, ...PHONE };
  const pictures = [
    { name: 'home', path: '/', ...onPhone },
    { name: 'news', path: '/news', ...onPhone },
    { name: 'meters', path: '/meters', ...onPhone },
    { name: 'reading', path: `/meters/${meter.id}`, prepare: (page) => typeReading(page, meter), ...onPhone },
    { name: 'readings-board', path: '/staff/readings', person: manager, ...DESK },
  ];
  const host = { browser, serverUrl: demo.url, onError: console.error };
  for (const picture of pictures) await shoot(host, picture);
} finally {
  await browser.close();
  await demo.close();
}
