import iconv from 'iconv-lite';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { emptyData } from '../backend/testing/empty-data.js';
import { clockAt, ras, serve } from '../backend/testing/server-process.js';
import { chooseFile } from './support/imports.js';
import { test as base, expect, expectAccessible, signInThroughScreens } from './support/index.js';
import { button, field, press, shown } from './support/locators.js';
import { enterReading, meterCard } from './support/meters.js';

const MANAGER = '+79010000001';
const RESIDENT = '+79010000005';
const ADDRESS = 'https://dom.example/app/';
const REGISTER = [
  'Список квартир;;;;;;;;;',
  ';;;;;;;;;',
  'Квартира;Подъезд;Площадь;Лицевой счёт;Телефон;Статус;Счётчик;Серийный номер;Показание;Дата',
  'кв. 5;1;47,6;000705;8 (901) 000-00-05;Собственник;ХВС;00912001;88,25;21.12.2026',
  '031;3;80,1;000731;;;;;;',
].join('\r\n');

async function readQrCode(svg) {
  const side = 400;
  const pixels = await sharp(Buffer.from(svg))
    .resize(side, side)
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), side, side)?.data;
}

// Nothing is arranged through the API here: the server starts with no one in it.
const test = base.extend({
  building: async ({ now }, provide) => {
    const data = await emptyData({ postgres: false });
    const env = { ...data.env, ...clockAt(now), RAS_PUBLIC_URL: 'https://dom.example' };
    const server = await serve(env);
    await provide({ ...server, env });
    await server.stop();
    await data.remove();
  },
});

test('an empty server, `ras add-manager` and an Excel-saved register lead to the poster and an accepted reading through the screens alone', async ({
  building,
  openApp,
}) => {
  expect((await ras(['add-manager', MANAGER], building.env)).code).toBe(0);

  const office = await openApp(null, { permissions: ['clipboard-read', 'clipboard-write'] });
  await signInThroughScreens(office, building, MANAGER);
  await press(office, 'Start from a file');
  await chooseFile(office, iconv.encode(REGISTER, 'windows-1251'));
  await expect(office.getByRole('group', { name: 'New meters: 1' })).toBeVisible();
  await button(office, 'Import 2 apartments').click();
  await expect(office.getByText('The register is imported')).toBeVisible();
  await expectAccessible(office);

  await office.visit('/staff');
  await press(office, 'Enter the contacts');
  await field(office, 'Name').fill('ТСЖ <Берёзка>');
  await field(office, 'Emergency phone').fill('8 495 123-45-67');
  await press(office, 'Save');
  await expect(shown(office, 'Saved')).toBeVisible();
  await press(office, 'Back');
  await press(office, 'Open the poster');
  await expect(office.getByText('Yet to sign in: 2')).toBeVisible();
  await expect(office.getByText('Codes are not being texted.')).toBeVisible();
  await expectAccessible(office);

  await press(office, 'Print the poster');
  const poster = office.frameLocator('#print');
  await expect(poster.locator('body')).toContainText(/ТСЖ <Берёзка>.*Emergency phone: \+7 495 123-45-67/s);
  await expect(poster.locator('li')).toHaveCount(3);
  expect(await readQrCode(await poster.locator('figure').innerHTML())).toBe(ADDRESS);
  await press(office, 'Copy the text');
  await expect(office.getByText('The text is copied.')).toBeVisible();
  expect(await office.evaluate(() => navigator.clipboard.readText())).toContain(
    `1. Open this link: ${ADDRESS}`,
  );

  const home = await openApp(null);
  await signInThroughScreens(home, building, RESIDENT);
  await home.getByRole('tab', { name: /Meters/ }).click();
  await meterCard(home, 'Cold water').click();
  await expect(shown(home, 'Last reading, 21 December 2026').locator('+ *')).toHaveText('88.250 m³');
  await enterReading(home, '92');
  await expect(shown(home, 'Accepted').first()).toBeVisible();
  await expect(office.getByText('Yet to sign in: 1')).toBeVisible();
});
