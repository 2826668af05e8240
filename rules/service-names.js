import { foldText } from './text.js';

const HOUSING = '(?:жилья|дома|(?:жилого )?помещения|(?:общего )?имущества)';

const CATEGORY_NAMES = Object.entries({
  maintenance: `maintenance|содержание(?: и (?:текущий )?ремонт)?(?: ${HOUSING})?`,
  electricity: 'electricity|электроэнергия|электричество|электроснабжение|эл ?энергия|эл во|э э|свет',
  water: 'water(?: supply)?|вода|водоснабжение',
  heating: 'heating|heat|отопление|теплоснабжение|тепло|тепловая энергия',
  other: 'others?|проч(?:ее|ие)(?: услуги| начисления)?|другое|иное|разное',
}).map(([category, names]) => [category, new RegExp(`^(?:${names})$`)]);

const wordsOfName = (name) => foldText(name.replace(/[.,:;/()«»"-]/g, ' '));

/** The category of a name that says no more than the category does, such as `Содержание жилья`. */
export const categoryNamedBy = (name) =>
  CATEGORY_NAMES.find(([, names]) => names.test(wordsOfName(name)))?.[0];

/** Equal for two spellings of a bill line's label. Empty for one that only repeats the category. */
export const labelKey = ({ category, label }) =>
  categoryNamedBy(label) === category ? '' : wordsOfName(label);
