import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { readLines, workbook } from '../testing.js';

const read = (file, answers) => readLines('register', Buffer.from(file), answers);
const areasOf = ({ records }) => records.map(({ number, details }) => `${number} ${details.areaM2}`);
const problemsOf = async (file) => (await read(file)).problems;

test('a table reads the same however it was saved', async () => {
  const clean = 'Квартира;Площадь\n12а;1,5\n40;2\n';
  const files = {
    'Windows-1251': iconv.encode(clean, 'windows-1251'),
    'Unicode text': iconv.encode(clean.replaceAll(';', '\t'), 'utf-16le', { addBOM: true }),
    'byte-order mark': `\ufeff${clean}`,
    'mixed line ends': 'Квартира;Площадь\r\n12а;1,5\r40;2',
    'commas with quotes and spaces': 'flat, area\n12а, "1,5"\n"40" , 2\n',
    pipes: 'flat|area\n12а|1,5\n40|2\n',
    'a separator line': 'sep=~\nflat~area\n12а~1,5\n40~2\n',
    'titles full of commas': `ТСЖ «Дом», ул. Мира, д. 5, корп. 1\n;\nАдрес:;ул. Мира\n${clean}\n;\n  \n`,
    'other order, case and columns': '№;ПЛОЩАДЬ ;ФИО;квартира;\n1;1,5;Орлова;12а;\n2;2;Ким;40;\n',
    'units and repeated headings': 'flat;area\n;м2\n12а;1,5\nFlat;Area\n;м2\n40;2\n',
    'numbered columns': 'flat;area;note;x\n1;2;3;4\n12а;1,5\n40;2\n',
    'cells kept as text': `flat;area\n="12а";\u200e1,5\u00a0\n'40;2\n`,
    'a workbook with a margin and a cover': await workbook({
      Обложка: [['Реестр'], ['Составил', 'Ким']],
      Дом: [[null], [null, 'Квартира', 'Площадь'], [null, '12а', 1.5], [null, 40, 2]],
    }),
  };
  for (const [form, file] of Object.entries(files))
    assert.deepEqual(areasOf(await read(file)), ['12а 1.5', '40 2'], form);
});

test('a workbook with several tables asks for the sheet', async () => {
  const sheet = (area) => [
    ['Квартира', 'Площадь'],
    [1, area],
  ];
  const file = await workbook({ Старый: sheet(30), Новый: sheet(31) });
  assert.deepEqual((await read(file)).questions, ['ask_sheet']);
  assert.deepEqual(areasOf(await read(file, { sheet: 'Новый' })), ['1 31']);
});

test('a number cut by its decimal comma is a fault wherever its other half lands', async () => {
  for (const file of [
    'flat,area\n1,84,50',
    'flat,area,note\n1,84,50',
    'flat,area,floor\n1,84,50,',
    'flat,area,floor\n1,84,50\n2,90',
  ])
    assert.deepEqual(await problemsOf(file), ['2 split_number'], file);
  assert.deepEqual(await problemsOf('flat,area,floor\n1,84,5\n2,90,6'), []);
});

test('extra cells and rows with another separator are faults', async () => {
  assert.deepEqual(await problemsOf('flat;area\n1;2;3\n1,2026-12,water,3\n1\t2026-12\twater\t3\n1;2;;'), [
    '2 too_many_cells',
    '3 other_separator',
    '4 other_separator',
  ]);
});

test('a file with no table, a second one or stray quotes is refused with the cause', async () => {
  for (const [file, code, details = {}] of [
    ['\n;;\n', 'no_rows'],
    ['flat;area\n', 'no_rows'],
    ['Dear neighbours!\n', 'no_table'],
    ['flat;area\n1;2\nflat;phone\n3;4\n', 'second_table', { line: 3 }],
    ['flat;area;note\n1;10\n2;20;"open\n3;30\n', 'broken_quotes', { line: 3 }],
    ['flat;area;note\n1;10;"\n2;20;"\n3;30\n', 'broken_quotes', { line: 2 }],
  ]) {
    await assert.rejects(read(file), { code, details }, file);
  }
});

test('a table with unknown headings, or none, is read once its columns are pointed out', async () => {
  for (const file of ['Объект;Метраж\n5;31,5\n9;40', '5;31,5\n9;40']) {
    assert.ok((await read(file)).questions.includes('missing_columns'));
    assert.deepEqual(areasOf(await read(file, { columns: { 1: 'apartment', 2: 'area' } })), [
      '5 31.5',
      '9 40',
    ]);
  }
});
