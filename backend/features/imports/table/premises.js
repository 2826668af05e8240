import { accountKey, apartmentKey, parseApartmentNumber, premisesOf } from '@ras/rules/apartment';
import { LIMITS } from '@ras/rules/limits';
import { groupBy } from '@ras/rules/lists';
import { monthByName, parseDate } from '@ras/rules/written-date';
import { holding, without, wordsOf } from '../../../platform/tables/words.js';
import { readCode, unreadable, withoutZeroFraction } from '../cells.js';
import { RowProblem } from '../problems.js';

const WORD_AFTER_NUMBER = /\d(?:-?й)?[ (]+(?!бис|лит|ком|корп)\p{L}{3}/iu;
const DAY_AND_MONTH = /^\d\d?[-. ](\p{L}+)\.?$/u;
const PLAIN_NUMBER = /^(?:\p{L}{1,2}-?)?\d|^[IVXL]+$/u;
const NAMED_END =
  /^(.*?)[ ,]*(?<!\p{L})((?:кв|квартира|пом|помещение|оф|офис|м\/м|машино-?место|клад|кладовая|apt)(?!\p{L}).*)$/iu;
const DASHED_END = /^(.*\d\p{L}?) ?[-,] ?(\d+ ?\p{L}?)$/u;
const ADDRESS_FILLER = holding('г|город|ул|улица|д|дом|к|корп|корпус|стр|строение|\\d{6}');

const KIND_WORDS = {
  apartment: holding('кв|квартир\\S*|жил(?:ое|ые|ых|ого)|apartments?|flats?'),
  parking: holding(
    'машино ?мест\\S*|м м|паркинг\\S*|парков(?:к|оч)\\S*|(?:авто)?стоянк\\S*|гараж\\S*|parking',
  ),
  storeroom: holding('клад|кладов\\S*|келлер\\S*|storerooms?'),
  commercial: holding('нежил\\S*|коммерческ\\S*|офис\\S*|н п|non residential|offices?'),
};

/** The one kind of premises that a heading, a title or a cell speaks of, or null. */
export function kindNamedIn(text) {
  const words = wordsOf(text).replace(/кв м(?= |$)/, '');
  const kinds = Object.keys(KIND_WORDS).filter((kind) => KIND_WORDS[kind].test(words));
  // A parking place is non-residential too.
  const exact =
    kinds.length === 2 && !kinds.includes('apartment')
      ? kinds.filter((kind) => kind !== 'commercial')
      : kinds;
  return exact.length === 1 ? exact[0] : null;
}

/** Null also for what a spreadsheet makes of a number: 12/1 becomes 12.янв, and 12 may become 1,2E+01. */
export function numberIn(text, kind) {
  const stored = parseApartmentNumber(withoutZeroFraction(text), kind);
  const number = stored && premisesOf(stored).number;
  if (!stored || /^\d{1,4}$/.test(number)) return stored;
  const isDate =
    monthByName(DAY_AND_MONTH.exec(number.toLowerCase())?.[1] ?? '') > 0 || parseDate(number).date;
  return isDate || WORD_AFTER_NUMBER.test(number) || /[^\p{L}\d ./()№-]/u.test(number) ? null : stored;
}

/** True for a text that names premises even with nothing beside it, unlike `Подъезд 2`. */
export function isPremises(text) {
  const number = numberIn(text);
  return Boolean(number) && PLAIN_NUMBER.test(premisesOf(number).number);
}

/** Parts an address that ends in the apartment, as `ул. Мира, д. 5, кв. 12` or `МИРА 5-12`. */
export function partAddress(address) {
  const short = address.slice(0, LIMITS.name);
  const [, house = short, number = ''] = NAMED_END.exec(short) ?? DASHED_END.exec(short) ?? [];
  return { house, number };
}

/** Equal for two spellings of one house. */
export const houseKey = (house) =>
  without(wordsOf(house).replace(/(?<=\d)(?=\p{L})|(?<=\p{L})(?=\d)/gu, ' '), ADDRESS_FILLER);

/** The number of a row's premises, or a thrown RowProblem. */
export function numberOf({ number, text, kindText, kind }) {
  if (!kind) throw unreadable('premisesKind', kindText);
  if (!number) throw unreadable('apartment', text);
  return number;
}

export const accountOf = (place) => readCode('account', place.account, LIMITS.accountNo);

/**
 * Makes the lookup of a row's `place` among the building's premises. It gives one, or throws a RowProblem.
 * A seller's account finds the premises too but, where a `month` is given, only before the buyer's first.
 */
export function premisesFinder(apartments, rows) {
  const byKey = new Map(apartments.map((apartment) => [apartmentKey(apartment.number), apartment]));
  const keyed = apartments.map((apartment) => ({ ...apartment, account: accountKey(apartment.accountNo) }));
  const closed = apartments.flatMap(({ formerAccounts = [], ...apartment }) =>
    formerAccounts.map(({ account, fromMonth }) => [account, [{ ...apartment, closedFrom: fromMonth }]]),
  );
  const byAccount = new Map([...closed, ...groupBy(keyed, 'account')]);
  const bare = (number) => apartmentKey(premisesOf(number).number);
  const accountsOfNumber = new Map();
  let usesOurAccounts = false;
  for (const { number, account } of new Set(rows.map((row) => row.place))) {
    if (!number || !account) continue;
    const key = apartmentKey(number);
    usesOurAccounts ||= accountKey(byKey.get(key)?.accountNo ?? '') === accountKey(account);
    accountsOfNumber.set(key, (accountsOfNumber.get(key) ?? new Set()).add(accountKey(account)));
  }

  function byAccountAlone(value, holders) {
    if (holders.length === 1) return holders[0];
    throw new RowProblem(holders.length > 1 ? 'shared_account' : 'unknown_account', { value });
  }

  function find(place) {
    const account = accountOf(place);
    const holders = account ? (byAccount.get(accountKey(account)) ?? []) : [];
    if (!place.text && account) return byAccountAlone(account, holders);

    const number = numberOf(place);
    const named = byKey.get(apartmentKey(number));
    const holder = holders.find(({ id }) => id === named?.id);
    if (holder) return holder;
    // The account tells parking place 3 from apartment 3 where the file calls both "3".
    const namesake = holders.find((other) => bare(other.number) === bare(number));
    if (namesake) return namesake;
    if (!named) throw new RowProblem('unknown_apartment', { apartment: number, value: number });
    const isStrange = usesOurAccounts && account && named.accountNo;
    if (holders.length > 0 || isStrange || accountsOfNumber.get(apartmentKey(number))?.size > 1)
      throw new RowProblem('account_mismatch', { apartment: named.number, value: account });
    return named;
  }

  const found = new Map();
  return (place, month) => {
    const premises = found.get(place) ?? found.set(place, find(place)).get(place);
    if (!(month >= premises.closedFrom)) return premises;
    const about = { apartment: premises.number, value: place.account, month: premises.closedFrom };
    throw new RowProblem('closed_account', about);
  };
}
