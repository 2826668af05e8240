import assert from 'node:assert/strict';
import { test } from 'node:test';
import { devicesOf, kindName, shownType, tariffName, unitName } from './meter.js';
import { METER_KINDS, METER_TYPES, METER_UNITS } from './meter-kinds.js';

const kindsNamed = (words) =>
  METER_TYPES.filter((type) => new RegExp(`^(?:${METER_KINDS[type].words})$`).test(words));

test('each kind is known by its own names alone, and refers to kinds and units that exist', () => {
  for (const [type, { name, nameAlone, confusedWith, units, season }] of Object.entries(METER_KINDS)) {
    for (const text of [name, nameAlone].flatMap((names) => Object.values(names ?? {}))) {
      assert.deepEqual(kindsNamed(text.toLowerCase().replace(/[, -]+/g, ' ')), [type], text);
    }
    for (const other of confusedWith) assert.ok(METER_KINDS[other].confusedWith.includes(type));
    for (const unit of Object.keys(units)) assert.ok(METER_UNITS[unit]);
    assert.equal(season?.length ?? 12, 12);
  }
});

test('the tariffs of a device stand together, and two devices are told apart by their serials', () => {
  const meter = (type, serial) => ({ id: `${type} ${serial}`, type, serial });
  const [water, day, lone, night] = [
    meter('cold_water', '1'),
    meter('electricity_day', '007'),
    meter('electricity_day', '8'),
    meter('electricity_night', '7'),
  ];
  const all = [water, day, lone, night];
  assert.deepEqual(devicesOf(all), [[water], [day, night], [lone]]);
  assert.deepEqual(devicesOf([lone, night]), [[lone, night]]);
  assert.deepEqual(
    all.map((one) => tariffName(shownType(one, all), 'ru')),
    [null, 'Т1', null, 'Т2'],
  );
});

test('an unknown kind has no name and no unit, and breaks nothing', () => {
  const steam = { id: '1', type: 'steam', serial: '1' };
  assert.deepEqual([kindName(shownType(steam, [steam]), 'ru'), unitName(steam, 'ru')], [undefined, '']);
  assert.deepEqual(devicesOf([steam]), [[steam]]);
});
