import { parseMonth } from '@ras/rules/written-date';
import { anyOf, keywordOf } from '../../../platform/tables/words.js';
import { APARTMENT_HEADING, startsWithNumber } from '../cells.js';

const REQUIRED = ['apartment', 'month', 'category', 'amount'];

const HOUSING = '(?:жилья|дома|(?:жилого )?помещения|(?:общего )?имущества)';
const ELECTRICITY = 'electricity|электроэнергия|электричество|электроснабжение|эл ?энергия|эл во|э э|свет';
const WATER = 'water(?: supply)?|вода|водоснабжение';
const HEATING = 'heating|heat|отопление|теплоснабжение|тепло|тепловая энергия';
const COMMON_AREAS = '(?: (?:на )?(?:одн|сои))';

const CATEGORY_NAMES = {
  maintenance: anyOf('maintenance', `содержание(?: и (?:текущий )?ремонт)?(?: ${HOUSING})?`),
  electricity: anyOf(ELECTRICITY),
  water: anyOf(WATER),
  heating: anyOf(HEATING),
  other: anyOf('others?', 'проч(?:ее|ие)(?: услуги| начисления)?', 'другое', 'иное', 'разное'),
};

// These say more than the category does, so their words stay on the bill as the line's label.
const SERVICE_NAMES = {
  maintenance: anyOf('текущий ремонт', 'тех(?:ническое)? ?обслуживание', 'квартплата'),
  electricity: anyOf(`(?:${ELECTRICITY})(?: (?:день|ночь|day|night|[тt][123]))?${COMMON_AREAS}?`),
  water: anyOf(
    `(?:хвс|гвс|(?:хол(?:одн(?:ая|ое))?|гор(?:яч(?:ая|ее))?|cold|hot) (?:${WATER}))${COMMON_AREAS}?`,
    'вода (?:холодная|горячая)',
    'водоотведение|канализация|водоснабжение и водоотведение',
  ),
  heating: anyOf(`(?:${HEATING})${COMMON_AREAS}`),
};

/** `{ category, label }`, or null for a name that isn't known. */
export function parseCategory(text) {
  const category = keywordOf(CATEGORY_NAMES, text);
  if (category) return { category, label: '' };
  const service = keywordOf(SERVICE_NAMES, text);
  return service ? { category: service, label: text } : null;
}

export const BILL_LAYOUT = {
  required: REQUIRED,
  expected: REQUIRED,
  columns: {
    apartment: { heading: APARTMENT_HEADING },
    month: {
      heading: anyOf(
        '(?:расчетный |отчетный )?(?:месяц|период)(?: начислени[яй]| оплаты| (?:и )?год)?(?: мм ?гг(?:гг)?)?',
        '(?:billing )?(?:month|period)(?: mm ?yy(?:yy)?)?',
      ),
    },
    year: { heading: anyOf('год', 'year') },
    category: {
      heading: anyOf('категория(?: услуги)?', 'category'),
      fallback: anyOf(
        '(?:(?:вид|тип|наименование|название) )?услуг[аи]?',
        '(?:вид|тип) (?:начисления|платежа)|статья(?: начисления)?',
        'service',
      ),
    },
    amount: {
      isDecimal: true,
      standIn: 'total',
      heading: anyOf(
        '(?:сумма(?: начислени[яй]| строки)?|начислено|начисление|стоимость)(?: за .+)?',
        'amount|sum|charge',
      ),
      // The empty name is a heading that holds only a unit, as when rubles and kopecks have a column each.
      rival: anyOf('(?:сумма|начислено|amount|sum)(?! (?:долга|задолженности|оплаты|paid)) .+', ''),
    },
    total: {
      isDecimal: true,
      heading: anyOf(
        '(?:итого?|всего)(?: (?:к оплате|по счету|по квитанции|начислено|счета|за месяц))?',
        '(?:сумма )?к оплате|сумма (?:по )?(?:счета|счету|квитанции)|(?:общая|итоговая) сумма',
        '(?:bill |grand )?total(?: amount| due)?',
      ),
    },
    label: {
      isText: true,
      heading: anyOf('название|наименование|описание|подпись|расшифровка', 'label|description'),
      // Beside a category column, a service column names the line.
      fallback: anyOf('(?:наименование |название )?услуг[аи]', 'service'),
    },
    dueDate: {
      heading: anyOf('срок(?: оплаты| платежа)?|оплат(?:ить|а) до', 'due(?: ?date| by| on)?|pay by'),
    },
  },
  withoutHeader: {
    order: [...REQUIRED, 'total', 'label', 'dueDate'],
    isRecord: ({ apartment, month, category, amount }) =>
      startsWithNumber(apartment) &&
      Boolean(parseCategory(category) ?? (parseMonth(month).date && (category || amount))),
  },
};
