import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { formatReading, parseReading } from '@ras/rules/reading';
import sharp from 'sharp';
import { dialPhoto } from '../backend/demo/dial-photo.js';
import { startDemo } from '../e2e/screens/sample.js';
import { settle } from '../e2e/screens/tour.js';
import { openPage } from '../e2e/support/app.js';
import { button, press } from '../e2e/support/locators.js';
import { chromiumLaunchOptions, ensureChromium } from './setup/chromium.js';
import { ROOT } from './setup/paths.js';
import { ensureWebBuild } from './setup/web-build.js';

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };
const DESK = { viewport: { width: 1200, height: 760 } };
const USUAL_USE = 4318;

const nextValue = (meter) => parseReading(meter.lastValue) + USUAL_USE;

/** Sends the apartment's first reading, and gives the meter that comes next. */
async function startReadings(resident) {
  const [first, second] = (await resident.get(`/apartments/${resident.apartment.id}/meters`)).items;
  const value = formatReading(nextValue(first));
  await resident.post(`/meters/${first.id}/readings`, { clientId: randomUUID(), value });
  return second;
}

async function fillReading(page, meter) {
  await page.getByRole('textbox').first().focus();
  await page.keyboard.type(formatReading(nextValue(meter)));
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Выбрать фото');
  const buffer = await dialPhoto(meter, nextValue(meter));
  await (await chooser).setFiles({ name: 'meter.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Убрать фото').waitFor();
}

const showSuspicious = (page) => page.getByRole('radio', { name: 'Проверить' }).click();

async function shoot(host, { name, person, prepare, ...options }) {
  const page = await openPage(host, person, {
    locale: 'ru-RU',
    timezoneId: 'Europe/Moscow',
    serviceWorkers: 'block',
    ...options,
  });
  await page.waitForLoadState('networkidle');
  await settle(page);
  await prepare?.(page);
  await settle(page);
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
  const meter = await startReadings(resident);
  const onPhone = { person: resident, ...PHONE };
  const pictures = [
    { name: 'home', path: '/', ...onPhone },
    { name: 'news', path: '/news', ...onPhone },
    { name: 'meters', path: '/meters', ...onPhone },
    { name: 'reading', path: `/meters/${meter.id}`, prepare: (page) => fillReading(page, meter), ...onPhone },
    { name: 'readings-board', path: '/staff/readings', person: manager, prepare: showSuspicious, ...DESK },
  ];
  const host = { browser, serverUrl: demo.url, onError: console.error };
  for (const picture of pictures) await shoot(host, picture);
} finally {
  await browser.close();
  await demo.close();
}
