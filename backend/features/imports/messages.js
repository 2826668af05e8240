import { premisesOf } from '@ras/rules/apartment';
import { messageDetails } from '@ras/rules/import-details';
import { HINTS, MESSAGES, ROLE_NAMES } from '@ras/rules/import-messages';
import { kindName } from '@ras/rules/meter';
import { formatRubles } from '@ras/rules/money';
import { Refusal } from '../../platform/refusal.js';

const LONGEST_QUOTE = 60;
const QUOTES = ['value', 'heading', 'from', 'to'];

const SHOWN = {
  role: (role) => ROLE_NAMES[role],
  hint: (role) => HINTS[role] ?? '',
  money: (kopecks) => `${kopecks} kopecks (${formatRubles(kopecks, 'en')})`,
  month: (month) => month.slice(0, 7),
  premises: (number) => (premisesOf(number).kind === 'apartment' ? `Apartment ${number}` : number),
  meter: (type) => kindName(type, 'en'),
  phone: String,
  decimal: String,
  field: (_role, text) => text,
};

/** Cuts the file's own text to a length that fits a message. */
export const shortened = (text) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

/** A refusal, a question, a problem or a change, with its English message. The app translates by `code`. */
export function described(problem) {
  const quotes = QUOTES.filter((name) => problem[name]).map((name) => [name, shortened(problem[name])]);
  const brief = { ...problem, ...Object.fromEntries(quotes) };
  const details = messageDetails(brief, SHOWN);
  const text = MESSAGES[problem.code].replace(/{{(\w+)}}/g, (_, name) => details[name]).trim();
  return { ...brief, message: problem.line ? `Line ${problem.line}: ${text}` : text };
}

/** The answer to a file that is refused whole. */
export function refusalOf({ code, details }) {
  if (code === 'needs_choice') {
    const questions = details.questions.map(described);
    return new Refusal(422, code, questions.map(({ message }) => message).join(' '), {
      ...details,
      questions,
    });
  }
  const { message, code: _code, ...quoted } = described({ code, ...details });
  return new Refusal(422, code, message, quoted);
}
