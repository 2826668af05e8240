import { anyOf, holding, keywordOf, wordsOf } from '../../../platform/tables/words.js';
import { groupMeterColumns, identifyMeterColumn } from '../meters/columns.js';
import { mostly, settle } from '../table/columns.js';
import { HARMLESS, NAME_HEADING, namingWords, PLACE_HEADINGS } from '../table/vocabulary.js';
import { FORMER, residentKindIn } from './people.js';

const HEADINGS = {
  ...PLACE_HEADINGS,
  entrance: anyOf('(?:номер )?подъезда?|под|парадная', 'entrance'),
  area: anyOf(
    '(?:(?:помещение|квартира) )?(?:общая |общ )?(?:площадь|пл|s)(?: общая| общ)?(?: квартиры| помещения)?',
    '(?:total )?area',
  ),
  kind: anyOf(
    'статус(?: жителя| жильца)?|(?:тип|вид) (?:жителя|жильца)|роль|собственник наниматель',
    'kind|status|role',
  ),
  name: NAME_HEADING,
};
const PHONE = holding('тел|телефон\\S*|моб|мобильн\\S+|сотов\\S+|контакты?|(?:tele)?phones?|mobile|tel');
const OUTSIDER = holding(
  'сосед\\S*|экстренн\\S+|риелтор\\S*|риэлтор\\S*|агент\\S*|застройщик\\S*|neighbou?r|emergency',
);
const TENANT = holding('(?:нанимател|арендатор|квартирант)\\S*|tenants?');

/** A column's role. `person` is `tenant` where the heading says whose name or phone it holds. */
export function identify(parts) {
  const words = namingWords(parts.join(' '));
  if (!words) return null;
  const person = TENANT.test(words) ? 'tenant' : undefined;
  // Whoever is linked reads the apartment's bills and chat, so the manager is asked about others' phones.
  if (PHONE.test(words) && (FORMER.test(words) || OUTSIDER.test(words))) return null;
  if (PHONE.test(words)) return { role: 'phone', person };
  const role = keywordOf(HEADINGS, words);
  if (role) return { role, person };
  const ofMeter = identifyMeterColumn(parts);
  if (ofMeter) return ofMeter;
  const lowest = parts.length > 1 && keywordOf(HEADINGS, namingWords(parts.at(-1)));
  if (lowest) return { role: lowest, person };
  return HARMLESS.test(words) || /поверк|дата|право|документ/.test(words) ? { role: 'skip' } : null;
}

export function refine(table) {
  for (const column of table.columns) {
    const isOpen = !column.role || column.role === 'name';
    const saysKind = (value) => wordsOf(value).split(' ').length < 4 && residentKindIn(value);
    if (isOpen && !table.column('kind') && mostly(column.values, saysKind)) settle(column, 'kind');
  }
  const numbered = table.columns.find(({ heading }) => /^(?:номер|number)$/.test(wordsOf(heading)));
  if (numbered && !['apartment', 'address'].some(table.column)) settle(numbered, 'apartment');
  groupMeterColumns(table);
}
