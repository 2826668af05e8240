import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { startBuilding } from '../../../testing/building.js';

const PLAIN = [
  'apartment,entrance,area,account,phone,kind,meter,serial,value,date',
  '5,1,47.6,000705,+79010000005,owner,cold_water,00912001,88.250,2026-11-21',
  '5,1,47.6,000705,+79010000105,tenant,hot_water,00912002,41.500,2026-11-21',
  '5а,1,29,000706,+79010000006,owner,electricity_day,M-204,10320,2026-11-23',
  '31,3,80.1,000731,,,,,,',
].join('\n');

const EXCEL = iconv.encode(
  [
    'Список квартир;;;;;;;;;',
    ';;;;;;;;;',
    'Квартира;Подъезд;Площадь;Лицевой счёт;Телефон;Статус;Счётчик;Серийный номер;Показание;Дата',
    'кв. 5;1;47,6;000705;8 (901) 000-00-05;Собственник;ХВС;00912001;88,25;21.11.2026',
    'кв. 5;1;47,6;000705;+7 901 000 01 05;наниматель;ГВС;00912002;41,5;21.11.2026',
    '5а;1;29;000706;79010000006;собственник;Электроэнергия день;M-204;10 320;23.11.2026',
    '031;3;80,1;000731;;;;;;',
  ].join('\r\n'),
  'windows-1251',
);

const BUILDING = [
  '5 1 47.6 000705 +79010000005 owner +79010000105 tenant cold_water 00912001 88.250 2026-11-21 hot_water 00912002 41.500 2026-11-21',
  '5а 1 29 000706 +79010000006 owner electricity_day M-204 10320.000 2026-11-23',
  '31 3 80.1 000731',
];

const send = (manager, file, query = '') => manager.upload(`/imports/register${query}`, file);
const countsOf = ({ imported, unchanged, newApartments, newLinks, newMeters }) => [
  imported,
  unchanged,
  newApartments,
  newLinks,
  newMeters,
];

async function storedBuilding(manager) {
  const lineOf = async ({ id, number, entrance, areaM2, accountNo, residents }) => {
    const meters = (await manager.get(`/apartments/${id}/meters`)).items;
    const people = residents.map(({ phone, kind }) => `${phone} ${kind}`).sort();
    const dials = meters
      .map(({ type, serial, lastValue, lastAt }) => `${type} ${serial} ${lastValue} ${lastAt}`)
      .sort();
    return [number, entrance, areaM2, accountNo, ...people, ...dials].join(' ');
  };
  return Promise.all((await manager.get('/apartments')).items.map(lineOf));
}

for (const [form, file, other] of [
  ['plain', PLAIN, EXCEL],
  ['Excel', EXCEL, PLAIN],
]) {
  test(`the ${form} register previews and imports the building, and its other form adds nothing`, async (t) => {
    const { manager } = await startBuilding(t);
    const preview = await send(manager, file, '?dryRun=true');
    assert.deepEqual([countsOf(preview), preview.errors], [[3, 0, 3, 3, 3], []]);
    assert.deepEqual(await storedBuilding(manager), []);

    assert.deepEqual(await send(manager, file), preview);
    assert.deepEqual(countsOf(await send(manager, other)), [0, 3, 0, 0, 0]);
    assert.deepEqual(await storedBuilding(manager), BUILDING);
  });
}

test("importing again adds what is new, and leaves values, links' starts and removed links alone", async (t) => {
  const { manager } = await startBuilding(t);
  await send(manager, PLAIN);
  const [home] = (await manager.get('/apartments')).items;
  const [owner, tenant] = ['owner', 'tenant'].map((kind) =>
    home.residents.find((resident) => resident.kind === kind),
  );
  await manager.delete(`/apartments/${home.id}/residents/${tenant.userId}`);

  const later = `${PLAIN.replace('88.250', '99.000')}\n31,,,,89010000031,tenant,ГВС,77,0,2027-01-10\n32,,,,12345,,,,,`;
  const preview = await send(manager, later, '?dryRun=true');
  assert.deepEqual(countsOf(preview), [1, 2, 0, 1, 1]);
  assert.match(preview.errors[0].message, /^Line 7: The phone "12345"/);
  assert.deepEqual(await send(manager, later), preview);

  assert.deepEqual(await storedBuilding(manager), [
    BUILDING[0].replace(' +79010000105 tenant', ''),
    BUILDING[1],
    `${BUILDING[2]} +79010000031 tenant hot_water 77 0.000 2027-01-10`,
  ]);
  assert.deepEqual((await manager.get(`/apartments/${home.id}`)).residents, [owner]);
});
