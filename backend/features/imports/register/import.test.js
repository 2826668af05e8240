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

const codesOf = (groups) =>
  groups.flatMap(({ items }) => items.map(({ line, code }) => `${line} ${code}`)).sort();

test('importing again adds what is new, fills what is empty and leaves a removed link removed', async (t) => {
  const { manager } = await startBuilding(t);
  const first = await send(manager, PLAIN.replace('80.1,000731', '80.1.1,7E+10'));
  assert.deepEqual([first.imported, codesOf(first.errorGroups)], [3, ['5 exponent', '5 invalid_value']]);
  const [home] = (await manager.get('/apartments')).items;
  const tenant = home.residents.find(({ kind }) => kind === 'tenant');
  await manager.delete(`/apartments/${home.id}/residents/${tenant.userId}`);

  const later = `${PLAIN.replaceAll(',00912', ',912').replaceAll(',000705', ',705')}\n31,,,,89010000031,tenant,ГВС,77,0,2027-01-10`;
  const preview = await send(manager, later, '?dryRun=true');
  assert.deepEqual([countsOf(preview), codesOf(preview.noteGroups)], [[1, 2, 0, 1, 1], ['3 phone_unlinked']]);
  assert.deepEqual(await send(manager, later), preview);
  assert.deepEqual(await storedBuilding(manager), [
    BUILDING[0].replace(' +79010000105 tenant', ''),
    BUILDING[1],
    `${BUILDING[2]} +79010000031 tenant hot_water 77 0.000 2027-01-10`,
  ]);
});

test('what differs is listed, and changed only on confirmation', async (t) => {
  const { manager } = await startBuilding(t);
  await send(manager, PLAIN);
  const mend = (text) => text.replace('88.250', '99.000').replace('80.1', '81').replace('0000006', '0000007');

  const listed = await send(manager, mend(PLAIN));
  assert.deepEqual(codesOf(listed.changeGroups), ['2 meter_changed', '4 phone_gone', '5 detail_changed']);
  assert.match(
    listed.changeGroups[0].items[0].message,
    /Apartment 5, Cold water, Reading: was 88.25, now 99\./,
  );
  const both = BUILDING.with(1, BUILDING[1].replace('owner', 'owner +79010000007 owner'));
  assert.deepEqual([listed.changed, await storedBuilding(manager)], [3, both]);

  assert.equal((await send(manager, mend(PLAIN), '?replace=true&keepPhones=true')).replaced, 2);
  assert.equal((await send(manager, mend(PLAIN), '?replace=true')).replaced, 1);
  assert.deepEqual(await storedBuilding(manager), BUILDING.map(mend));
});

test('a meter with readings is never changed, and a retired one does not return', async (t) => {
  const { manager } = await startBuilding(t, { now: '2027-01-20T09:00:00Z' });
  await send(manager, PLAIN);
  const [home] = (await manager.get('/apartments')).items;
  const [, hot] = (await manager.get(`/apartments/${home.id}/meters`)).items;
  await manager.upload('/imports/readings', 'Кв.;ХВС\n5;90');
  await manager.delete(`/meters/${hot.id}`);
  const before = await storedBuilding(manager);

  const report = await send(manager, PLAIN.replace('88.250', '80.000'), '?replace=true');
  assert.deepEqual(codesOf([...report.noteGroups, ...report.errorGroups]), [
    '2 meter_has_readings',
    '3 meter_retired',
  ]);
  assert.deepEqual(await storedBuilding(manager), before);
});

test('a list of parking places under bare numbers links nobody to the apartments', async (t) => {
  const { manager } = await startBuilding(t);
  await send(manager, PLAIN);
  const report = await send(
    manager,
    'Номер;Площадь;Л/с;Телефон\n5;13,2;;89010000999\n31;;900031;89010000998',
  );
  assert.deepEqual(codesOf(report.noteGroups), ['2 maybe_other_premises', '3 maybe_other_premises']);
  assert.deepEqual(await storedBuilding(manager), BUILDING);
});
