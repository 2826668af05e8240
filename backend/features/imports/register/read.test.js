import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILDING, readLines } from '../testing.js';

const METERS = 'apartment;area;account;meter;serial;value';
const EMPTY = { ...BUILDING, apartments: [] };

const read = (lines, answers, building = EMPTY) => readLines('register', lines, answers, building);
const metersOf = ({ records }) =>
  records.flatMap(({ meters }) =>
    meters.map(({ type, serial, value, location }) =>
      [type, serial, value, location].filter(Boolean).join(' '),
    ),
  );
const peopleOf = ({ records }) =>
  records.flatMap(({ number, residents }) =>
    residents.map(({ phone, kind, name }) => [number, phone.slice(-2), kind, name].filter(Boolean).join(' ')),
  );

test('a register is read under the headings and words that offices use', async () => {
  const { records, problems } = await read([
    '№ п/п;№ кв.;ФИО;Подъезд;Общая площадь, кв. м;Л/С;Тел.;Тип счётчика;Заводской №;Последние показания;Место установки;Поверка до',
    'Подъезд 1',
    ';2 этаж',
    '1;12.0;Ким;1-й;54,3 м²;="0012";8 900 000-00-12, 9000000112;Эл. энергия (Т2);007;1 250;Щиток;03.2030',
    '2;12;;;;;нет;-;-;-',
    'Итого;;;;54,3',
  ]);
  assert.deepEqual(
    [problems, records.length, records[0].details],
    [[], 1, { entrance: 1, areaM2: 54.3, accountNo: '0012' }],
  );
  assert.deepEqual(peopleOf({ records }), ['12 12 Ким', '12 12 Ким']);
  assert.deepEqual(
    [metersOf({ records }), records[0].meters[0].verifyBy],
    [['electricity_night 007 1250000 Щиток'], '2030-03-01'],
  );
});

test('a bad cell costs that cell, not the apartment', async () => {
  const rows = {
    '12;54;1;7,9E+10': 'exponent phone',
    '12;54;4,08E+19': 'exponent account',
    '12;54;1;123-45-67': 'invalid_value phone',
    '12;54;1;89000000012;гость': 'unknown_status',
    '12;54,321;1': 'invalid_value area',
    '12;54;1;;;вода;7;1': 'invalid_value meter',
    '12;54;1;;;ХВС;7;-1': 'invalid_value value',
    '12;54;1;;;ХВС;7;1;01/02/2026': 'ambiguous_date date',
    '12;54;1;;;ХВС;7;1;20.12.2027': 'future_date date',
    '12;54;02': 'repeated_account',
    '12;54;1;;;ГВС;0055;1': 'repeated_serial',
  };
  for (const [row, problem] of Object.entries(rows)) {
    const { listed, records } = await read([
      'apartment;area;account;phone;kind;meter;serial;value;date',
      '40;70;2;;;ХВС;55;1',
      row,
    ]);
    const found = listed.map(({ line, code, column }) => [line, code, column].join(' ').trim());
    assert.deepEqual([found, records.map(({ number }) => number)], [[`3 ${problem}`], ['40', '12']], row);
  }
});

test('a row whose premises are in doubt links nobody', async () => {
  for (const [row, code] of [
    ['12.янв;54;1', 'invalid_value'],
    ['12 Орлова;54;1', 'invalid_value'],
    [';13;1', 'missing_value'],
    ['40;70;9', 'other_premises'],
    ['40;13;', 'other_premises'],
  ]) {
    const result = await read([
      'apartment;area;account;phone',
      '40;70;2;89000000040',
      `${row};89000000012`,
      ';;;89000000013',
    ]);
    assert.deepEqual([result.problems, peopleOf(result)], [[`3 ${code}`, '4 under_bad_row'], ['40 40']], row);
  }
});

test('phones are found among words, with their names and statuses, also under merged cells', async () => {
  const result = await read([
    '№ помещения (квартиры);ФИО;Статус;Телефон 1;Телефон 2',
    '1;Орлова;Член ТСЖ;8-900-000-00-01 (Анна);89000000002 89000000003',
    ';Орлов;Проживающий;т. 89000000004;',
    ';Ким;Бывший собственник;89000000005;',
    '2;Ли;Собственник;22-33-44, 89000000006;нет данных',
  ]);
  assert.deepEqual(peopleOf(result), [
    '1 01 owner Орлова',
    '1 02 owner Орлова',
    '1 03 owner Орлова',
    '1 04 tenant Орлов',
    '2 06 owner Ли',
  ]);
  assert.deepEqual(
    [result.problems, result.records.map(({ hasAllPhones }) => hasAllPhones)],
    [['5 invalid_value'], [true, false]],
  );
});

test('premises of one number stay apart, however the file tells their kind', async () => {
  for (const lines of [
    ['Номер помещения;Тип помещения;Телефон', '3;Квартира;89000000001', '3;Машино-место;89000000002'],
    ['Номер;Тип;Телефон', '3;квартира;89000000001', '3;м/м;89000000002'],
    ['Тип;Помещение;Телефон', 'Квартира;3;89000000001', 'Машино-место;2;', ';3;89000000002'],
    ['Помещение;Телефон', 'кв. 3;89000000001', 'машино-место 3;89000000002'],
    ['Квартира;Телефон', '3;89000000001', 'Паркинг', '3;89000000002'],
  ]) {
    assert.deepEqual(peopleOf(await read(lines)), ['3 01', 'м/м 3 02'], lines.join('\n'));
  }
  assert.deepEqual(peopleOf(await read(['Реестр кладовых', 'Помещение;Телефон', '3;89000000001'])), [
    'клад. 3 01',
  ]);
});

test('two houses, or an unknown column that tells premises apart, are a question', async () => {
  const rows = ['5;1;89000000001', '5 к.2;1;89000000002'];
  assert.deepEqual((await read(['Дом;Квартира;Телефон', ...rows])).questions, ['ask_house']);
  assert.deepEqual(
    (await read(['Квартира;Телефон', 'Дом 5', '1;89000000001', 'Дом 7', '1;89000000002'])).questions,
    ['ask_house'],
  );
  for (const lines of [
    ['Дом 5', 'Квартира;Телефон', '1;89000000001', 'Дом 7', '1;89000000002'],
    ['Корпус;Квартира;Телефон', ';1;89000000001', '2;1;89000000002'],
  ]) {
    assert.deepEqual((await read(lines)).questions, ['ask_house'], lines[0]);
  }
  assert.deepEqual((await read(['Секция;Квартира;Телефон', ...rows])).questions, ['ask_column 1']);
  assert.deepEqual(peopleOf(await read(['Дом;Квартира;Телефон', ...rows], { house: '5' })), ['1 01']);
  assert.equal((await read(['Дом;Квартира;Площадь', '5;1;40', '7;2;40'], { house: '*' })).records.length, 2);
});

test('meters may have a row or a group of columns each, and the current value wins over the previous', async () => {
  const water = ['cold_water 11 120500', 'hot_water 22 64250'];
  const power = ['electricity_day 33 5000000', 'electricity_night 33 2000000'];
  for (const [expected, ...lines] of [
    [
      water,
      'Кв.;ХВС;;;ГВС;;',
      ';Номер счётчика;Предыдущие;Текущие;Номер счётчика;Предыдущие;Текущие',
      '1;11;116;120,5;22;60;64,25',
      '2;;;;;;',
    ],
    [water, 'Кв.;№ счётчика ХВС;Показания;№ счётчика ГВС;Показания', '1;11;120,5;22;64,25'],
    [
      water,
      'Кв.;Счётчик;Заводской номер;Показания;',
      ';;;предыдущие;текущие',
      '1;ХВС;11;116;120,5',
      ';ГВС;22;60;64,25',
    ],
    [['cold_water 1000 кухня', 'cold_water 2000 санузел'], 'Кв.;ХВС кухня;ХВС санузел', '1;1;2'],
    [power, 'Кв.;Электроэнергия;;', ';Номер;День;Ночь', '1;33;5000;2000'],
    [power, 'Кв.;Счётчик;Тариф;Серийный номер;Показание', '1;Электроснабжение;Т1;33;5000', ';;Т2;;2000'],
    [
      ['cold_water 11 1000 кухня', 'heat 44 2000', 'gas 55 3000'],
      METERS,
      '1;;;ИПУ ХВС кухня;11;1',
      '1;;;Отопление;44;2',
      '1;;;Газ;55;3',
    ],
  ]) {
    const result = await read(lines);
    assert.deepEqual(
      [result.questions ?? metersOf(result), result.problems],
      [expected, []],
      lines.join('\n'),
    );
  }
  assert.deepEqual((await read(['Кв.;ХВС ноябрь;ХВС декабрь', '1;116;120'])).questions, [
    'ask_column 2',
    'ask_column 3',
  ]);
  assert.deepEqual(metersOf(await read(['Кв.;Стояк А', '1;12'], { columns: { 2: 'value.hot_water' } })), [
    'hot_water 12000',
  ]);
});

test('three decimals are a fraction unless the file or the meter speaks against it', async () => {
  const valuesOf = async (...rows) =>
    (await read([METERS, ...rows])).records[0].meters.map(({ value }) => value);
  assert.deepEqual(await valuesOf('12;54,3;1;ХВС;1;64,250', '12;;;свет;2;23,456'), [64_250, 23_456]);
  assert.deepEqual(await valuesOf('12;54;1;ХВС;1;64.250', '12;;;свет;2;100.000'), [64_250, 100_000]);
  assert.deepEqual(await valuesOf('12;54,3;1;свет;1;23,400', '12;;;ночь;1;9100,000'), [23_400, 9_100_000]);
  assert.deepEqual(await valuesOf('12;54,3;1;свет;1;23,4000'), [23_400]);
  for (const lines of [
    [METERS, '12;54.3;1;свет;2;23,456'],
    [METERS, '12;54,3;1;свет;2;23,400'],
    [METERS, '12;54;1;свет;2;23.400'],
    [METERS, '12;54,3;1;свет;2;23,400', '12;;;ХВС;1;120,5'],
    [METERS, '12;54,3;1;ХВС;2;1.234'],
    [METERS.replaceAll(';', ','), '12,54,1,electricity,2,"23,456"'],
  ]) {
    assert.deepEqual((await read(lines)).problems, ['2 ambiguous_reading'], lines[1]);
  }
});

test('a meter with two values stays out', async () => {
  const result = await read([
    METERS,
    '12;54;1;ХВС;A-1;10',
    '12;54;1;ХВС;a1;11',
    '12;54;1;ГВС;2;7',
    '12;;;ГВС;2;7',
  ]);
  assert.deepEqual([result.problems, metersOf(result)], [['3 two_values'], ['hot_water 2 7000']]);
});

test('a file gives one apartment at most 50 meters and 50 phones', async () => {
  const rows = Array.from({ length: 51 }, (_, at) => [
    `12;;ХВС;S${at};1`,
    `12;${89_000_000_000 + at}`,
  ]).flat();
  const { records, problems } = await read(['apartment;phone;meter;serial;value', ...rows]);
  assert.deepEqual(problems, ['102 too_many_meters', '103 too_many_phones']);
  assert.deepEqual([records[0].meters.length, records[0].residents.length], [50, 50]);
});

test('someone who has left, or never lived here, is not linked unasked', async () => {
  const result = await read([
    'Кв.;ФИО;Телефон;Дата выбытия;Примечание',
    '1;Ким;89000000001;01.02.2020;',
    '2;Ли;89000000002;;продал в 2020',
    '3;Пак;89000000003 (бывший собственник);;',
    '4;Цой (умер);89000000004;;',
    '5;Умеров А.;89000000005;;купил у прежнего собственника',
  ]);
  assert.deepEqual(peopleOf(result), ['5 05 Умеров А.']);
  assert.deepEqual(
    result.problems,
    [2, 3, 4, 5].map((line) => `${line} maybe_former`),
  );
  for (const heading of ['Телефон прежнего собственника', 'Телефон соседа'])
    assert.deepEqual((await read([`Кв.;Телефон;${heading}`, '1;89000000001;89000000002'])).questions, [
      'ask_column 3',
    ]);
});

test('a word before a number would make new premises, so the preview tells of it', async () => {
  const table = ['Кв.;Площадь', '1;30', 'сдана 2;31', 'м/м 3;13', 'А-4;40', 'гараж 5;20'];
  assert.deepEqual((await read(table)).warnings, [{ code: 'odd_numbers', count: 2, value: 'сдана 2' }]);
  const known = { ...BUILDING, apartments: [{ id: 'g', number: 'гараж 5', accountNo: '' }] };
  assert.equal((await read(table, {}, known)).warnings[0].count, 1);
});
