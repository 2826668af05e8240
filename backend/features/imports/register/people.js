import { LIMITS } from '@ras/rules/limits';
import { findPhones, parsePhone } from '@ras/rules/phone';
import { holding, keywordOf, wordsOf } from '../../../platform/tables/words.js';
import { isErrorCell, textIn, unreadable } from '../cells.js';

export const FORMER = holding(
  'бывш\\S+|прежн\\S+|продал\\S*|выбыл\\S*|выписан\\S*|умер\\S*|съехал\\S*|former',
);
const KIND_WORDS = {
  tenant: holding(
    'не собств\\S*|нанимател\\S+|найм|наем|аренд\\S+|квартирант\\S*|съемщи\\S+|жилец|житель\\S*|прожива\\S+',
    'член семьи|родственни\\S+|зарегистрирован\\S*|прописан\\S*|tenant|renter|resident',
  ),
  owner: holding('(?:со)?собств\\S*|владел\\S+|член (?:тсж|тсн|жск|правления)|председатель|хозя\\S+|owner'),
};
const LEAVING_DAY = holding('(?:выбыти|выписк|прекращени|продаж)\\S+');
const WRITTEN_NUMBER = /\d[.,]\d+[eеEЕ][+-]\d+|\+?\(?\d[\d ().\u2010-\u2015-]*\d/g;

/** "Собственник, проживает" is an owner, and "член семьи собственника" is not. */
export function residentKindIn(text) {
  const words = wordsOf(text);
  return keywordOf(KIND_WORDS, words.split(' ')[0]) ?? keywordOf(KIND_WORDS, words);
}

// Numbers in a cell stand among names and remarks, and sometimes with only spaces between them.
function phonesIn(text, report) {
  if (isErrorCell(text)) report(text);
  return (text.replace(/(?<=\d{10})[.,]0+$/, '').match(WRITTEN_NUMBER) ?? []).flatMap((written) => {
    const whole = parsePhone(written);
    if (whole) return whole;
    const digits = written.replace(/\D/g, '').length;
    const found = findPhones(written).map(({ phone }) => phone);
    if (found.length * 11 === digits) return found;
    const pieces = written.split(' ').map(parsePhone).filter(Boolean);
    if (pieces.length < written.split(' ').length) report(written);
    return pieces;
  });
}

/** What a row says, outside its status, of someone who has left: in a note, beside a phone, or by a day of leaving. */
function leavingIn(row, columns) {
  for (const column of columns) {
    const text = textIn(row, column);
    if (text && LEAVING_DAY.test(wordsOf(column.heading))) return `${column.heading}: ${text}`;
    // A surname may begin like any word, so only the remarks after a name are heeded.
    if (!/\p{L}/u.test(text)) continue;
    const remarks = text.split(/[(,;]|\d+/).slice(column.role === 'name' ? 1 : 0);
    if (remarks.some((remark) => FORMER.test(wordsOf(remark).split(' ')[0]))) return text;
  }
  return undefined;
}

/** Makes the reading of a row's people. It gives `{ residents, isWhole }`, and lists each bad cell. */
export function peopleReader(table, problems) {
  const [phones, names] = ['phone', 'name'].map(table.columnsOf);
  const remarked = [...phones, ...names, ...table.columnsOf('skip')];

  return (row) => {
    const { line } = row;
    let isWhole = true;
    function report(value) {
      isWhole = false;
      problems.add(line, unreadable('phone', value));
    }

    const status = textIn(row, table.column('kind'));
    if (FORMER.test(wordsOf(status))) return { residents: [], isWhole };
    const residents = phones.flatMap((column) => {
      const own = names.filter(({ person }) => person === column.person);
      const written = own
        .map((name) => textIn(row, name))
        .filter(Boolean)
        .join(' ');
      return phonesIn(textIn(row, column), report).map((phone) => ({
        line,
        phone,
        kind: column.person ?? residentKindIn(status),
        name: isErrorCell(written) ? '' : written.slice(0, LIMITS.name),
      }));
    });
    const leaving = residents.length > 0 && leavingIn(row, remarked);
    if (leaving) {
      problems.add(line, { code: 'maybe_former', value: leaving });
      return { residents: [], isWhole: false };
    }
    if (!status || residentKindIn(status) || residents.length === 0) return { residents, isWhole };
    problems.add(line, { code: 'unknown_status', value: status });
    return { residents: residents.map((resident) => ({ ...resident, kindIfNew: 'tenant' })), isWhole };
  };
}
