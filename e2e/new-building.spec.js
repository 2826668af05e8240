import iconv from 'iconv-lite';
import { emptyData } from '../backend/testing/empty-data.js';
import { clockAt, ras, serve } from '../backend/testing/server-process.js';
import { chooseFile } from './support/imports.js';
import { test as base, expect, expectAccessible, signInThroughScreens } from './support/index.js';
import { button, shown } from './support/locators.js';
import { enterReading, meterCard } from './support/meters.js';

const MANAGER = '+79010000001';
const RESIDENT = '+79010000005';
const REGISTER = [
  'Список квартир;;;;;;;;;',
  ';;;;;;;;;',
  'Квартира;Подъезд;Площадь;Лицевой счёт;Телефон;Статус;Счётчик;Серийный номер;Показание;Дата',
  'кв. 5;1;47,6;000705;8 (901) 000-00-05;Собственник;ХВС;00912001;88,25;21.12.2026',
  '031;3;80,1;000731;;;;;;',
].join('\r\n');

// Nothing is arranged through the API here: the server starts with no one in it.
const test = base.extend({
  building: async ({ now }, provide) => {
    const data = await emptyData({ postgres: false });
    const env = { ...data.env, ...clockAt(now) };
    const server = await serve(env);
    await provide({ ...server, env });
    await server.stop();
    await data.remove();
  },
});

test('an empty server, `ras add-manager` and an Excel-saved register lead to an accepted reading through the screens alone', async ({
  building,
  openApp,
}) => {
  expect((await ras(['add-manager', MANAGER], building.env)).code).toBe(0);

  const office = await openApp(null);
  await signInThroughScreens(office, building, MANAGER);
  await button(office, /^Import register/).click();
  await chooseFile(office, iconv.encode(REGISTER, 'windows-1251'));
  await expect(office.getByRole('group', { name: 'New meters: 1' })).toBeVisible();
  await button(office, 'Import 2 apartments').click();
  await expect(office.getByText('The register is imported')).toBeVisible();
  await expectAccessible(office);

  const home = await openApp(null);
  await signInThroughScreens(home, building, RESIDENT);
  await home.getByRole('tab', { name: /Meters/ }).click();
  await meterCard(home, 'Cold water').click();
  await expect(home.getByText(/^Previous: 88\.25/)).toBeVisible();
  await enterReading(home, '92');
  await expect(shown(home, 'Accepted').first()).toBeVisible();
});
