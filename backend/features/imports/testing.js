import writeExcelFile from 'write-excel-file/node';
import { readImport } from './read.js';

export const BUILDING = {
  today: '2027-01-27',
  period: '2027-01-01',
  apartments: [
    ['12', '000012'],
    ['12а', '000013'],
    ['40', '000040'],
    ['7б', ''],
    ['м/м 12', '000912'],
  ].map(([number, accountNo]) => ({ id: number, number, accountNo })),
};

/** Reads lines of text, or a file's bytes, with no server. `problems` are `LINE code`, and so are the `questions`. */
export async function readLines(kind, file, answers = {}, building = BUILDING) {
  const bytes = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  try {
    const read = await readImport(kind, bytes, { building, answers });
    const listed = read.problems.listed.toSorted((one, other) => one.line - other.line);
    return { ...read, listed, problems: listed.map(({ line, code }) => `${line} ${code}`) };
  } catch (error) {
    if (error.code !== 'needs_choice') throw error;
    return { questions: error.details.questions.map(({ code, number }) => [code, number].join(' ').trim()) };
  }
}

const asCell = (value) => {
  if (value instanceof Date) return { value, type: Date, format: 'dd.mm.yyyy' };
  return value === null || typeof value === 'object' ? value : { value };
};

/** A workbook of `{ sheet name: rows }`, whose cells are text, numbers, dates or null. */
export const workbook = (sheets) =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(asCell)) })),
  ).toBuffer();
