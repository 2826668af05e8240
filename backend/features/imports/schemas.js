import { COLUMN_ROLES, METER_COLUMN_ROLES } from '@ras/rules/imports';
import { LIMITS } from '@ras/rules/limits';
import { METER_TYPES } from '@ras/rules/meter-kinds';
import { many, string, whole } from '../../platform/http/answers.js';
import { date, editing, flag, month, object, oneOf, orNull, text } from '../../platform/http/schemas.js';
import { billChanges } from '../bills/api.js';

const optional = (schema, names) => Object.fromEntries(names.split(' ').map((name) => [`${name}?`, schema]));
const explained = (schema, description) => ({ ...schema, description });

function columnsAnswer(kind) {
  const ofMeters = METER_COLUMN_ROLES.filter(
    (role) => COLUMN_ROLES[kind].includes('meter') && COLUMN_ROLES[kind].includes(role),
  );
  const roles = [...COLUMN_ROLES[kind], ...ofMeters.map((role) => `${role}\\.(?:${METER_TYPES.join('|')})`)];
  const pattern = `^(?:[1-9]\\d{0,2}:(?:${roles.join('|')})(?:,|$))*$`;
  return explained({ ...text(8000), pattern }, 'What columns are read as, by their number: `3:skip,4:total`');
}

const unit = oneOf(['rubles', 'kopecks']);
const future = explained(oneOf(['keep', 'skip']), 'What to do with the rows of a month that has not come');
const fileName = explained(text(LIMITS.link), 'Names the file in the list of those that can be taken back');

const OWN_QUERY = {
  register: { 'keepPhones?': explained(flag, 'Leaves linked the phones that the file no longer has') },
  bills: {
    'unit?': unit,
    'month?': month,
    'future?': future,
    'add?': explained(flag, 'Adds the lines to bills that exist; `replace` wins'),
    'benefit?': explained(oneOf(['subtract', 'add', 'skip']), 'What to do with rows that name a benefit'),
    'statedOn?': explained(date, 'The day as of which the file states the debts'),
    'fileName?': fileName,
  },
  readings: { 'month?': month, 'future?': future },
  payments: { 'unit?': unit, 'fileName?': fileName },
};

export const importQuery = (kind) => ({
  ...editing,
  'dryRun?': flag,
  'replace?': flag,
  'sheet?': text(LIMITS.name),
  'columns?': columnsAnswer(kind),
  'house?': explained(text(LIMITS.link), 'Our house as the file spells it, or `*` for all'),
  ...OWN_QUERY[kind],
});

const finding = object({
  code: string,
  message: string,
  ...optional(
    whole,
    'line otherLine limit count found limitKop statedKop sumKop storedKop totalKop typicalKop',
  ),
  ...optional(string, 'column value apartment month meter phone from to whole decimal'),
  ...optional(string, 'reading previous current next suggestion'),
  'lines?': many(whole),
  'changes?': billChanges,
});
const groups = many(object({ code: string, 'column?': string, count: whole, items: many(finding) }));

const layout = object({
  columns: many(object({ number: whole, heading: string, samples: many(string), readAs: orNull(string) })),
  sheet: orNull(string),
  sheets: many(string),
  house: orNull(string),
  houses: many(string),
  unit: orNull(string),
  month: orNull(string),
  'benefit?': string,
  isRemembered: flag,
});

const months = { firstMonth: orNull(string), lastMonth: orNull(string) };
const OWN_FACTS = {
  register: {},
  bills: {
    totalKop: whole,
    ...months,
    unit: string,
    unitAssumed: flag,
    statedBalances: whole,
    carriedKop: whole,
  },
  readings: months,
  payments: { totalKop: whole, unit: string },
};

export const importReport = ({ name, counts }) =>
  object({
    ...Object.fromEntries(counts.map((count) => [count, whole])),
    ...OWN_FACTS[name],
    layout,
    ignoredHeadings: many(string),
    warnings: many(finding),
    errors: many(finding),
    errorCount: whole,
    errorGroups: groups,
    changeGroups: groups,
    noteGroups: groups,
    version: explained(string, 'Send it with the import, to be refused if the preview no longer holds'),
  });
