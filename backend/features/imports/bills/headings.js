import { anyOf, holding, keywordOf, without, wordsOf } from '../../../platform/tables/words.js';
import { isMonthName } from '../table/months.js';
import {
  HARMLESS,
  MEASURE,
  NAME_HEADING,
  namingWords,
  PERIOD_HEADINGS,
  PLACE_HEADINGS,
} from '../table/vocabulary.js';
import { categoryOf } from './services.js';

const HEADINGS = {
  ...PLACE_HEADINGS,
  ...PERIOD_HEADINGS,
  category: anyOf(
    'категория(?: услуги)?|(?:(?:вид|виды|тип|наименование|название) )?услуг[аи]?',
    '(?:вид|тип|наименование) (?:начисления|платежа)|статья(?: начисления)?|category|service',
  ),
  label: anyOf('название|наименование|описание|подпись|расшифровка', 'label|description'),
  dueDate: anyOf('срок(?: оплаты| платежа)?|оплат(?:ить|а) до', 'due ?(?:date|by|on)?|pay by'),
};

const OWED = holding(
  'долг\\S*|задолж\\S*|сальдо|остаток|недоплата|debt|arrears|(?:opening|closing|previous) balance|brought forward',
);
const OVERPAID = holding('переплат\\S*|аванс\\S*|предоплат\\S*|overpa\\S+');
const CREDIT_SIDE = holding('кредит|кт|credit');
const DEBIT = holding('долг\\S*|задолж\\S*|дебет|дт');
const OPENING = holding('начал\\S*|нач|вх|вход\\S*|предыдущ\\S*|прошл\\S*|opening|previous|brought forward');
const CLOSING = holding('конец|конечн\\S*|кон|исх|исход\\S*|итого\\S*|closing');
const PENALTY = holding('пен[ия]|penalt(?:y|ies)');

// Words that say what a figure is. The first that fits wins, and the words left over name its service.
const FIGURES = {
  skip: holding('дата|date|^номер|(?<!по |сверх )(?:норматив\\S*|показани\\S+)'),
  paid: holding(
    'оплачено|уплачено|поступ\\S+|внесено|получено|оплаты(?<=сумма оплаты)|^оплат[аы](?=$| за| в)|платежи|paid|payments',
  ),
  benefit: holding(
    'льгот\\S*(?<!(?:учетом|без) льгот\\S*)|субсиди\\S+|скидк\\S+|benefits?|discounts?|subsid\\S+',
    'возврат\\S*|снижени\\S+|снято|вычет\\S*|(?<!плюс )минус(?! плюс)',
  ),
  total: holding(
    'итого?|всего|итоговая|общая(?= сумма)|к оплате|(?<=сумма )(?:по )?(?:счета|счету|квитанции)|total|due',
  ),
  tariff: holding('(?<!по )тариф|цена|ставка|tariff|rate|price'),
  volume: holding('объем\\S*|кол во|количество|расход|потреблени\\S+|volume|quantity|qty'),
  unit: holding('ед(?: изм\\S*)?|единица(?: измерения)?|units?'),
  amount: holding('сумма|начисл\\S*|стоимость|amount|sum|charges?|charged'),
};
const FILLER = holding(
  'за|по|на|в|с|г|года?|месяц|период|тарифу|строки|текущий|услуг[иа]?|услугам|том|числе|жку|жкх|ндс|без|учетом|bill|grand|\\d+',
);
// Figures that may lie within another column's, or come on top of it.
const PART = holding('^ндс|в т ч|в том числе|из них|справочно');
const ABOUT_PREMISES = holding(
  'общая|общ|жилая|отапливаемая|кол во|количество|число|всего|номер|помещения|квартиры|s',
);
export const ADJUSTMENT = holding(
  'перерасчет\\S*|корректировк\\S+|доначислени\\S+|пен[ия]|recalculation|adjustment|penalt(?:y|ies)',
);

const subjectOf = (words, ...patterns) =>
  without(words, ...patterns, FILLER)
    .split(' ')
    .filter((word) => !isMonthName(word) || word.length < 4)
    .join(' ');

/** What a heading or a row's name says of a balance: `debt`, `credit`, `due`, `dueCredit`, or undefined. */
export function balanceRoleOf(words) {
  const isOverpaid = (OVERPAID.test(words) || CREDIT_SIDE.test(words)) && !DEBIT.test(words);
  if (!OWED.test(words) && !OVERPAID.test(words)) return undefined;
  // A penalty on a debt is a charge, while a debt of penalties is a debt.
  if (PENALTY.test(words.split(' ')[0])) return undefined;
  if (CLOSING.test(words) && !OPENING.test(words)) return isOverpaid ? 'dueCredit' : 'due';
  if (/к оплате/.test(words)) return 'due';
  return isOverpaid ? 'credit' : 'debt';
}

export const figureRoleOf = (words) => Object.keys(FIGURES).find((role) => FIGURES[role].test(words));

/** True for «Начислено за месяц» or «Общая сумма», which name no service. */
export const namesOnlyAFigure = (words) =>
  ['total', 'amount'].includes(figureRoleOf(words)) && !subjectOf(words, FIGURES.total, FIGURES.amount);

const BALANCE_SIGN = /\+|(?<=[(«"] ?)[-\u2010-\u2015\u2212]/g;
const BALANCE_SIDE = /долг|задолж|переплат|аванс/gi;

/** True for «Переплата (+) / долг (−)», under which a debt is written with a minus. */
function writesDebtNegative(heading) {
  const [signs, sides] = [BALANCE_SIGN, BALANCE_SIDE].map((pattern) => [...heading.matchAll(pattern)]);
  if (signs.length === 0 || sides.length === 0) return false;
  const [side] = (signs.length === 1 && sides.findLast(({ index }) => index < signs[0].index)) || sides[0];
  const namesOnlyOneSide = sides.length === 1 && signs[0][0] === '+';
  return !namesOnlyOneSide && /^[дз]/i.test(side) !== (signs[0][0] === '+');
}

/** What a column's figures are multiplied by. */
export const signOfColumn = ({ role, isDebtNegative }) =>
  isDebtNegative && ['debt', 'due'].includes(role) ? -1 : 1;

export const withoutUnit = (heading) => heading.replace(/[, (]+(?:в )?(?:руб|коп|₽|rub)[\p{L}. ]*\)?$/iu, '');

// The heading's own words for a line: those of its parts that say more than "charged".
function lineNameOf(parts) {
  const naming = parts.filter((part) => subjectOf(namingWords(part), FIGURES.amount, FIGURES.total, PART));
  return naming.map(withoutUnit).join(': ');
}

/** A column's role. For figures, `subject` is the words for their service and `name` the line's name. */
export function identify(parts) {
  const heading = parts.join(' ');
  const words = namingWords(heading);
  if (!words) return null;
  const plain = keywordOf(HEADINGS, words) ?? (parts.length > 1 && keywordOf(PLACE_HEADINGS, parts.at(-1)));
  if (plain) return { role: plain };

  const name = lineNameOf(parts);
  const service = categoryOf(words);
  const balance = balanceRoleOf(words);
  if (balance)
    return {
      role: balance,
      subject: service ? words : '',
      isDebtNegative: writesDebtNegative(heading),
      isUndated: !OPENING.test(words) && !CLOSING.test(words),
    };
  const isHarmless = HARMLESS.test(words) && !without(words, HARMLESS, ABOUT_PREMISES);
  if (isHarmless || NAME_HEADING.test(words)) return { role: 'skip' };
  if (/^№ ?\p{L}/u.test(heading) && !/^счета?$/.test(words)) return { role: 'skip' };
  if (PART.test(words) || (service && /^оплата /.test(words))) return { name, subject: words };

  const role = figureRoleOf(words) ?? (service && (MEASURE.test(wordsOf(heading)) ? 'volume' : 'amount'));
  if (!role) return { name };
  const subject = subjectOf(words, ...Object.values(FIGURES));
  const figure = { role, subject, name, isPayable: /к оплате|due/.test(words) && !/начисл/.test(words) };
  if (role !== 'amount' || !subject || service) return figure;
  // "Сумма" beside unknown words may be anything, while all that stands under "Начислено" is a charge.
  return parts.length > 1 && /^начисл/.test(wordsOf(parts[0])) ? figure : { name, subject };
}
