import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { readTable } from './index.js';
import { anyOf } from './words.js';

const LAYOUT = {
  required: ['flat', 'sum'],
  expected: ['flat', 'sum'],
  columns: {
    flat: { heading: anyOf('flat|квартира') },
    sum: { heading: anyOf('sum|сумма'), rival: anyOf('сумма .+'), isDecimal: true },
    note: { heading: anyOf('note|заметка'), isText: true },
  },
};

function rowsOf(file) {
  const rows = [];
  readTable(Buffer.from(file), LAYOUT).forEachRow((row) => rows.push(row));
  return rows;
}

const valuesOf = (file) => rowsOf(file).map(({ fields }) => [fields.flat, fields.sum]);
const faultsOf = (file) => rowsOf(file).map(({ fault }) => fault && [fault.code, fault.value]);
const assertRefused = (file, code, details = {}) => assert.throws(() => rowsOf(file), { code, details });

test('a table reads the same however it was saved', () => {
  const clean = 'Квартира;Сумма\n12а;1,5\n40;2\n';
  const files = {
    'Windows-1251': iconv.encode(clean, 'windows-1251'),
    'Unicode text': iconv.encode(clean.replaceAll(';', '\t'), 'utf-16le', { addBOM: true }),
    'byte-order mark': `\ufeff${clean}`,
    'mixed line ends': 'Квартира;Сумма\r\n12а;1,5\r40;2',
    'commas with quotes and spaces': 'flat, sum\n12а, "1,5"\n"40" , 2\n',
    pipes: 'flat|sum\n12а|1,5\n40|2\n',
    'a separator line': 'sep=~\nflat~sum\n12а~1,5\n40~2\n',
    'titles full of commas': `ТСЖ «Дом», ул. Мира, д. 5, корп. 1\n;\n${clean}\n;\n  \n`,
    'other order, case and columns': '№;СУММА ;ФИО;квартира;\n1;1,5;Орлова;12а;\n2;2;Ким;40;\n',
    'units and repeated headings': 'flat;sum\n;руб.\n12а;1,5\nFlat;Sum\n;руб.\n40;2\n',
    'numbered columns': 'flat;sum;note;x\n1;2;3;4\n12а;1,5\n40;2\n',
    'cells kept as text': `flat;sum\n="12а";\u200e1,5\u00a0\n'40;2\n`,
  };
  const expected = [
    ['12а', '1,5'],
    ['40', '2'],
  ];
  for (const [form, file] of Object.entries(files)) assert.deepEqual(valuesOf(file), expected, form);
});

test('line numbers count titles, empty rows and line breaks inside quotes', () => {
  const rows = rowsOf('Title\r\n\r\nflat;"sum,\r\nруб.";note\r\n1;10;"one\r\ntwo\nthree"\r\n\r\n2;20\r\n');
  const expected = [
    [5, 'one two three'],
    [9, ''],
  ];
  assert.deepEqual(
    rows.map(({ line, fields }) => [line, fields.note]),
    expected,
  );
});

test('headings keep their units, and unknown ones are listed', () => {
  const table = readTable(Buffer.from('flat;ФИО;Сумма\n;;руб.\n1;Ким;2\n'), LAYOUT);
  assert.equal(table.headings.sum, 'Сумма, руб.');
  assert.deepEqual(table.ignoredHeadings, ['ФИО']);
});

test('a number cut by its decimal comma is a fault wherever its other half lands', () => {
  for (const file of ['flat,sum\n1,840,50', 'flat,sum,note\n1,840,50', 'flat,sum,floor\n1,840,50,']) {
    assert.deepEqual(faultsOf(file), [['split_number', '840,50']], file);
  }
  assert.deepEqual(faultsOf('flat,sum,floor\n1,840,50\n2,900'), [['split_number', '840,50'], null]);
  assert.deepEqual(faultsOf('flat,sum,floor\n1,840,5\n2,900,6'), [null, null]);
});

test('extra cells and rows with another separator are faults', () => {
  assert.deepEqual(faultsOf('flat;sum\n1;2;3\n1,2026-12,water,3\n1\t2026-12\twater\t3\n1;2;;'), [
    ['too_many_cells', '3'],
    ['other_separator', '1,2026-12,water,3'],
    ['other_separator', '1 2026-12 water 3'],
    null,
  ]);
});

test('stray quotes never swallow rows unnoticed', () => {
  assertRefused('flat;sum;note\n1;10\n2;20;"open\n3;30\n', 'broken_quotes', { line: 3 });
  assertRefused('flat;sum;note\n1;10;"\n2;20;"\n3;30\n', 'broken_quotes', { line: 2 });
});

test('a file whose columns are in doubt is refused with the cause', () => {
  assertRefused('\n;;\n', 'no_rows');
  assertRefused('Dear neighbours!\n', 'no_table', { columns: ['flat', 'sum'] });
  assertRefused('Title\nflat;note\n1;2\n', 'missing_columns', { line: 2, columns: ['sum'] });
  assertRefused('flat;sum\n1;2\nflat;sum, rub\n3;4\n', 'second_table', { line: 3 });
  const clash = { line: 1, column: 'sum', first: 'Сумма', second: 'Сумма с НДС' };
  assertRefused('flat;Сумма;Сумма с НДС\n1;2;3\n', 'ambiguous_columns', clash);
});

test('workbooks are refused', async () => {
  assertRefused(await writeExcelFile([[{ value: 'flat' }, { value: 'sum' }]]).toBuffer(), 'not_csv');
  assertRefused(Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]), 'not_csv');
});
