import { BILL_CATEGORIES } from '@ras/rules/bill';
import { categoryNamedBy } from '@ras/rules/service-names';
import { holding, keywordOf } from '../../../platform/tables/words.js';

// The first that fits wins: the heat that warms the water belongs to the water.
const CATEGORY_WORDS = {
  water: holding(
    '[хx][вb][сc]?|г[вb][сc]?|вод[аыу]|водо\\S+|канализаци\\S+|сток\\S*|подогрев\\S*|полив|water|sewage|sewerage',
  ),
  electricity: holding('электр\\S+|эл ?энерги\\S+|эл во|э ?э|свет|освещение|electricity'),
  heating: holding('отопл\\S*|тепл\\S+|heat(?:ing)?'),
  maintenance: holding(
    'содерж\\S*|сод|ремонт\\S*|(?:кап|тек)\\S*рем\\S*|квартплата|управлени\\S+|уборк\\S+|лифт\\S*|техобслуживание',
    'тех(?:ническое)? обслуживание|maintenance|repairs?|cleaning|lift|elevator',
  ),
  other: holding(
    'тко|тбо|мусор\\S*|отход\\S*|газ|газо\\S+|домофон\\S*|антенн\\S*|радио\\S*|охран\\S*|консьерж\\S*|вахт\\S+|видео\\S+',
    'шлагбаум\\S*|взнос\\S*|фонд|страхов\\S+|интернет|тв|телевидение|найм|наем|одн|сои|благоустройство|парковка',
    'проч(?:ее|ие)|пен[ия]|перерасчет\\S*|корректировк\\S+|gas|waste|intercom|security|parking|penalt(?:y|ies)|others?',
  ),
};

/** The nearest category of a service, or undefined for a name that says nothing known. */
export const categoryOf = (name) => categoryNamedBy(name) ?? keywordOf(CATEGORY_WORDS, name);

/** The specification's own names need no label, so the app shows them in the reader's language. */
export const labelOf = (name) => (BILL_CATEGORIES.includes(name.toLowerCase()) ? '' : name);
