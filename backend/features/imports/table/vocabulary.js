import { anyOf, holding, without, wordsOf } from '../../../platform/tables/words.js';

const RUBLES = 'руб|рубли|рублей|рублях|р|rub|rur|ro?ubles?';
const KOPECKS = 'коп|копейки|копеек|копейках|kop|kope[ck]k?s?|copecks?';
const MEASURES = 'м2|м²|кв м|m2|m²|sq ?m|м3|м³|куб м|m3|m³|квт(?: ?ч(?:ас)?)?|kwh|гкал|gcal';

export const MEASURE = holding(MEASURES);
export const UNIT = holding(`(?:(?:в|in) )?(?:${RUBLES}|${KOPECKS}|${MEASURES})`);
const NAMES_RUBLES = holding(RUBLES);
const NAMES_KOPECKS = holding(KOPECKS);

/** `rubles`, `kopecks` or null. The customary `руб. коп.` is rubles with decimals. */
export function moneyUnitOf(text) {
  const words = wordsOf(text);
  if (NAMES_RUBLES.test(words)) return 'rubles';
  return NAMES_KOPECKS.test(words) ? 'kopecks' : null;
}

/** A heading's words without its unit. */
export const namingWords = (text) => without(wordsOf(text), UNIT);

const NUMBER = '(?:номер|ном|n|no)';
const PREMISES =
  '(?:кв|кварт|квартир[аы]|(?:(?:не)?жило(?:е|го) )?помещени[еяй]|пом|машино ?мест[оа]|м м|кладов(?:ая|ой|ки))';

/** Headings that mean the same in every import. */
export const PLACE_HEADINGS = {
  apartment: anyOf(
    `(?:${NUMBER} )?${PREMISES}(?: (?:или |и )?(?:${NUMBER}|${PREMISES}|офиса?))*`,
    `адрес (?:${NUMBER} )?(?:кв|квартира)`,
    '(?:apartment|apt|flat|premises)(?: ?(?:number|no|num))?',
  ),
  premisesKind: anyOf(
    '(?:тип|вид|назначение|категория) (?:помещения|объекта|недвижимости)|помещение (?:тип|вид)',
    '(?:premises|property) (?:type|kind)',
  ),
  account: anyOf(
    `(?:${NUMBER} )?(?:лиц(?:евой|евого)?(?: сч(?:ета?)?)?|л ?с|л сч(?:ет|ета)?)(?: (?:${NUMBER}|плательщика|абонента))?`,
    '(?:personal )?account(?: ?(?:no|number))?',
  ),
  address: anyOf('адрес(?: помещения| квартиры| объекта| плательщика)?', 'address'),
  house: anyOf(
    `(?:адрес )?(?:${NUMBER} )?(?:дома?|корп(?:уса?)?|строени[ея]|здани[ея]|литера?|улица)`,
    'house|building|street',
  ),
};

export const PERIOD_HEADINGS = {
  month: anyOf(
    '(?:расчетный |отчетный |за )?(?:месяц|период)(?: начислени[яй]| оплаты| расчета| показаний| (?:и )?год)?(?: мм ?гг(?:гг)?)?',
    '(?:billing )?(?:month|period)(?: mm ?yy(?:yy)?)?',
  ),
  year: anyOf('год', 'year'),
};

const PERSON = '(?:собственник|владел|жител|жил[еь]ц|плательщик|абонент|нанимател|арендатор|клиент)\\S*';
export const NAME_HEADING = anyOf(
  `(?:${PERSON} )?(?:фио|ф и о|фамилия(?: имя(?: отчество)?| и о)?|имя|отчество)(?: ${PERSON})*`,
  `(?:наименование )?${PERSON}`,
  '(?:full |first |last |owner |resident )?name|owner|resident|payer',
);

/** Columns that hold no money and no readings, and say nothing of which premises a row is about. */
export const HARMLESS = holding(
  '^(?:n |no |номер )?п ?п$|^id$|^(?:row|line|index)$',
  'примечани\\S*|комментари\\S*|заметк\\S*|отметки|подпись|источник|валюта|currency|notes?|comments?|remarks?|flags|source',
  'этаж|floor|подъезд|entrance|площадь|area|s(?= общ)|комнат\\S*|доля|проживающих|жильцов|зарегистр\\S*|прописан\\S*|чел',
  'тел|телефон\\S*|phone|e ?mail|почта|инн|кпп|бик|снилс|паспорт\\S*|кадастров\\S*|елс|жку id|рождения',
);
