import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRegister } from './read.js';

const TODAY = '2027-01-06';
const METERS = 'apartment;area;account;meter;serial;value';
const STORED = [{ number: '5', entrance: 1, areaM2: 40, accountNo: '005' }];

const read = (...lines) => readRegister(Buffer.from(lines.join('\n')), { apartments: STORED, today: TODAY });
const problemsOf = ({ problems }) =>
  problems.listed.map(({ line, code, column }) => [line, code, column].join(' ').trim());
const valuesOf = ({ records }) => records.flatMap(({ meters }) => meters.map(({ value }) => value));

test('a register is read under the headings and words that offices use', () => {
  const { records, problems, ignoredHeadings } = read(
    '№ п/п;№ кв.;ФИО;Подъезд;Общая площадь, кв. м;Л/С;Тел.;Тип счётчика;Заводской №;Последние показания;Место установки;Поверка до',
    'Подъезд 1',
    ';2 этаж',
    '1;12.0;Ким;1-й;54,3 м²;="0012";8 900 000-00-12, 9000000112;Эл. энергия (Т2);007;1 250;Щиток;01.03.2030',
    '2;12;;;;;нет;-;-;-',
    'Итого;;;;54,3',
  );
  assert.deepEqual([problems.count, ignoredHeadings], [0, ['№ п/п', 'ФИО']]);
  const meter = {
    type: 'electricity_night',
    serial: '007',
    value: 1_250_000,
    date: TODAY,
    location: 'Щиток',
    verifyBy: '2030-03-01',
  };
  const residents = ['+79000000012', '+79000000112'].map((phone) => ({ phone, kind: 'owner' }));
  const apartment = { key: '12', number: '12', entrance: 1, areaM2: 54.3, accountNo: '0012' };
  assert.deepEqual(records, [{ ...apartment, residents, meters: [meter] }]);
});

test('a bad row is reported with its line and column, and gives nothing', () => {
  const rows = {
    '12;54;1;7,9E+10': 'exponent phone',
    '12;54;4,08E+19': 'exponent account',
    '12;54;1;123-45-67': 'invalid_value phone',
    '12;54;1;89000000012;гость': 'invalid_value kind',
    '12.янв;54;1': 'invalid_value apartment',
    '12 Орлова;54;1': 'invalid_value apartment',
    ';54;1': 'missing_value apartment',
    '12;54,321;1': 'invalid_value area',
    '12;54;1;;;вода;7;1': 'invalid_value meter',
    '12;54;1;;;ХВС;;1': 'missing_value serial',
    '12;54;1;;;ХВС;7;': 'missing_value value',
    '12;54;1;;;ХВС;7;-1': 'invalid_value value',
    '12;54;1;;;ХВС;7;1;01/02/2026': 'ambiguous_date date',
  };
  for (const [row, problem] of Object.entries(rows)) {
    const result = read('apartment;area;account;phone;kind;meter;serial;value;date', row, '40;70;2');
    assert.deepEqual(
      [problemsOf(result), result.records.map(({ number }) => number)],
      [[`2 ${problem}`], ['40']],
      row,
    );
  }
});

test('three decimals are a fraction unless the file marks fractions the other way', () => {
  assert.deepEqual(valuesOf(read(METERS, '12;54,3;1;ХВС;1;64,250', '12;;;свет;2;23,456')), [64_250, 23_456]);
  assert.deepEqual(valuesOf(read(METERS, '12;54;1;ХВС;1;64.250', '12;;;свет;2;100.000')), [64_250, 100_000]);
  for (const row of ['12;54.3;1;свет;2;23,456', '12;54,3;1;ХВС;2;1.234']) {
    assert.deepEqual(problemsOf(read(METERS, row)), ['2 ambiguous_reading value'], row);
  }
  const english = read(METERS.replaceAll(';', ','), '12,54,1,electricity,2,"23,456"');
  assert.deepEqual(problemsOf(english), ['2 ambiguous_reading value']);
});

test('rows that disagree are reported, and a disputed meter stays out', () => {
  const result = read(
    METERS,
    '12;54;1;ХВС;A-1;10',
    '12;55;1',
    '12;54;1;ХВС;a1;11',
    '12;54;1;ГВС;2;7',
    '12;;;ГВС;2;7',
  );
  assert.deepEqual(problemsOf(result), ['3 conflicting_values area', '4 conflicting_values value']);
  assert.deepEqual(valuesOf(result), [7000]);
});

test('details are optional, and a warning tells where they differ from the stored ones', () => {
  assert.equal(read('Квартира;Телефон', '005;89000000005').records[0].residents.length, 1);
  assert.deepEqual(read('Квартира;Площадь', '5;41').warnings, [
    { code: 'details_kept', count: 1, apartment: '5' },
  ]);
});

test('a file gives one apartment at most 50 meters and 50 phones', () => {
  const rows = Array.from({ length: 51 }, (_, at) => at).flatMap((at) => [
    `12;;ХВС;S${at};1`,
    `12;${89_000_000_000 + at}`,
  ]);
  const { records, problems } = read('apartment;phone;meter;serial;value', ...rows);
  assert.deepEqual(problems.listed, [
    { line: 102, code: 'too_many_meters', limit: 50 },
    { line: 103, code: 'too_many_phones', limit: 50 },
  ]);
  assert.deepEqual([records[0].meters.length, records[0].residents.length], [50, 50]);
});
