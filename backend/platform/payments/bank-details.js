import { BANK_FIELDS, bankProblems, tidyBank } from '@ras/rules/bank';
import { string } from '../http/answers.js';
import { object, orNull, text } from '../http/schemas.js';
import { Refusal } from '../refusal.js';

const typed = text(400);

export const bankBody = orNull(
  object(Object.fromEntries(BANK_FIELDS.map((field) => [field === 'kpp' ? 'kpp?' : field, typed]))),
);
export const bankAnswer = orNull(object(Object.fromEntries(BANK_FIELDS.map((field) => [field, string]))));

/** The association's bank details as their column holds them. Null clears them. */
export function storedBank(bank) {
  if (bank === null) return null;
  const tidy = tidyBank(bank);
  const problems = bankProblems(tidy);
  const wrong = Object.keys(problems);
  if (wrong.length === 0) return JSON.stringify(tidy);
  throw new Refusal(422, 'invalid_bank', `Check these bank details: ${wrong.join(', ')}.`, { problems });
}
