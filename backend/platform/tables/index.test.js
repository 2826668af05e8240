import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_UNPACKED_BYTES } from '@ras/rules/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { openSheets } from './index.js';

const rowsOf = async (file) => (await openSheets(Buffer.from(file)))[0].ways[0].allRows();
const cellsOf = async (file) => (await rowsOf(file)).map(({ cells }) => cells);
const workbookOf = (...rows) => writeExcelFile(rows).toBuffer();

async function changed(change) {
  const parts = unzipSync(await workbookOf([{ value: 'Квартира' }, { value: 7 }]));
  change(parts);
  return zipSync(parts);
}

const withCell = (xml) =>
  changed((parts) => {
    const sheet = 'xl/worksheets/sheet1.xml';
    parts[sheet] = strToU8(strFromU8(parts[sheet]).replace(/<c r="B1".*?<\/c>/, xml));
  });

test('line numbers count empty rows and line breaks inside quotes', async () => {
  assert.deepEqual(await rowsOf('a\r\n\r\n1;"one\r\ntwo"\r\n;\r\n2;"Дом" ООО;"a;""b"" c"\r\n'), [
    { line: 1, cells: ['a'] },
    { line: 3, cells: ['1', 'one two'] },
    { line: 6, cells: ['2', '"Дом" ООО', 'a;"b" c'] },
  ]);
});

test("a workbook's cells become text that can be read only one way", async () => {
  const numbers = [12, 0.1 + 0.2, 1.234, 40703810900000000000].map((value) => ({ value }));
  const date = { value: new Date('2026-12-01T00:00:00Z'), type: Date, format: 'mmm-yy' };
  assert.deepEqual(await rowsOf(await workbookOf([null], [...numbers, null, date, { value: ' 007 ' }])), [
    { line: 2, cells: ['12', '0.3', '1.2340', '4.07038109e+19', '', '01.12.2026', '007'] },
  ]);
});

test('a formula that failed or was never computed does not pass for an empty cell', async () => {
  for (const [xml, text] of [
    ['<c r="B1" t="e"><f>X</f><v>#REF!</v></c>', '#REF!'],
    ['<c r="B1"><f>3+4</f><v></v></c>', '#FORMULA'],
    ['<c r="B1"><f>3+4</f><v>7</v></c>', '7'],
    ['<c r="B1" t="str"><f>""</f><v></v></c>', undefined],
  ]) {
    assert.equal((await cellsOf(await withCell(xml)))[0][1], text);
  }
});

test('a strings part named in another case is found', async () => {
  const file = await changed((parts) => {
    parts['xl/SharedStrings.xml'] = parts['xl/sharedStrings.xml'];
    delete parts['xl/sharedStrings.xml'];
  });
  assert.deepEqual(await cellsOf(file), [['Квартира', '7']]);
});

test('what is not a readable table is refused with its cause', async () => {
  const whole = await workbookOf([{ value: 'a' }]);
  for (const [code, file] of [
    ['old_workbook', Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)])],
    ['old_workbook', '<html><table><tr><td>12'],
    ['not_a_table', '%PDF-1.7'],
    ['not_a_table', zipSync({ 'content.xml': strToU8('<a/>') })],
    ['damaged_workbook', whole.subarray(0, whole.length - 200)],
    [
      'unpacks_too_large',
      await changed((parts) => (parts['xl/big.xml'] = new Uint8Array(MOST_UNPACKED_BYTES))),
    ],
  ]) {
    await assert.rejects(rowsOf(file), { code });
  }
});
