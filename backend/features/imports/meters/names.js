import { METER_KINDS, METER_TYPES, METER_UNITS } from '@ras/rules/meter-kinds';
import { anyOf, holding, keywordOf, without, wordsOf } from '../../../platform/tables/words.js';

const patternsOf = (table, make) =>
  Object.fromEntries(Object.entries(table).map(([key, { words }]) => [key, make(words)]));

const TYPE_WORDS = patternsOf(METER_KINDS, holding);
export const UNIT_WORDS = patternsOf(METER_UNITS, holding);
// The first tariff also answers to plain "electricity", so it is tried last.
const TYPES_IN_TURN = METER_TYPES.toSorted(
  (one, other) => (METER_KINDS[one].tariff === 1) - (METER_KINDS[other].tariff === 1),
);
const NAMES_A_TARIFF = holding('[тt][123]|тариф \\d|tariff \\d|день|ночь|пик|day|night|peak|однотарифный');
const ROOM = holding('кухн\\S+|ванн\\S+|сан ?узел|с у|туалет\\S*|коридор\\S*|стояк|kitchen|bathroom|toilet');
const TARIFF_NUMBERS = Object.fromEntries(
  METER_TYPES.filter((type) => METER_KINDS[type].tariff).map((type) => [
    type,
    anyOf(METER_KINDS[type].tariff),
  ]),
);

const plainWords = (text) =>
  wordsOf(text)
    .replace(/(?<=[а-я]{2})(?=\d)/g, ' ')
    .replace(
      /(?<=^| )(?:электро?(?:снабжени|энерги|счетчик|ичеств)\S*|эл энерги\S+|электро|эл(?! во| энерг))(?= |$)/,
      'электричество',
    )
    .replace(/(?<=^| )(холодн|горяч)\S+(?: вод\S+)?/, '$1ая вода')
    .replace(/(?<=^| )([тt]) (?=[123](?: |$))/, '$1');

export const isElectric = (type) => METER_KINDS[type]?.device === 'electricity';

/**
 * What a heading or a cell says of a meter: its `type`, `unit` and `location`, each if named, and the words that are
 * the `rest`. `isWholeDevice` is true for electricity with no tariff named.
 */
export function meterNamedIn(text) {
  const all = plainWords(text);
  const unit = Object.keys(UNIT_WORDS).find((key) => UNIT_WORDS[key].test(all));
  const words = without(all, ...Object.values(UNIT_WORDS));
  const type = TYPES_IN_TURN.find((key) => TYPE_WORDS[key].test(words));
  const rest = type
    ? without(
        words,
        TYPE_WORDS[type],
        NAMES_A_TARIFF,
        ...(isElectric(type) ? [TYPE_WORDS.electricity_day] : []),
      )
    : words;
  return {
    type,
    unit,
    isWholeDevice: METER_KINDS[type]?.tariff === 1 && !NAMES_A_TARIFF.test(words),
    location: ROOM.exec(rest)?.[0],
    rest: without(rest, ROOM),
  };
}

/** The type that a cell of a tariff column names: `Т2`, `ночь` or `2`. */
export function tariffNamedIn(text) {
  const type = keywordOf(TARIFF_NUMBERS, text) ?? meterNamedIn(text).type;
  return isElectric(type) ? type : undefined;
}
