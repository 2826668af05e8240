// All that differs between kinds of meter. A new kind is one more row here.

export const METER_UNITS = {
  m3: { name: { ru: 'м³', en: 'm³' }, words: 'м3|м³|куб(?: м)?|m3|m³' },
  kwh: { name: { ru: 'кВт·ч', en: 'kWh' }, words: 'квт ?ч(?:ас)?|kwh' },
  gcal: { name: { ru: 'Гкал', en: 'Gcal' }, words: 'гкал|gcal' },
  mwh: { name: { ru: 'МВт·ч', en: 'MWh' }, words: 'мвт ?ч(?:ас)?|mwh' },
  gj: { name: { ru: 'ГДж', en: 'GJ' }, words: 'гдж|gj' },
};

const POWER = '(?:electricity|электроэнергия|электричество|электросчетчик|эл ?энергия|эл во|э ?э|свет)';
const tariffWords = (number, names) =>
  `(?:${POWER} )?(?:(?:[тt]|тариф |tariff )${number}(?: (?:${names}))?|(?:${names})(?: [тt]${number})?)`;

const VOLUME = { m3: { per: 1, dial: [5, 3] } };
const ELECTRIC = { device: 'electricity', units: { kwh: { per: 1, dial: [6, 1] } } };

/**
 * - `units`: the first is the usual one. Each has its commonest `dial` (whole and decimal digits), and how
 *   many of it make one of the first (`per`).
 * - `use`: a month in a flat, in the first unit: a `common` figure, one that few families pass (`most`), and
 *   a step too small to ask about (`slack`).
 * - `season`: each month's use from January on, as a share of a month of `use`.
 * - `device`, `tariff`: kinds that are the tariffs of one device, and the number that its display shows.
 * - `words`: a pattern for what a file may call it, in lower case, with е for ё and spaces for punctuation.
 */
export const METER_KINDS = {
  cold_water: {
    name: { ru: 'Холодная вода', en: 'Cold water' },
    look: { icon: 'water', tone: 'info' },
    units: VOLUME,
    use: { common: 6, most: 24, slack: 1.5 },
    confusedWith: ['hot_water'],
    // ХВС is often typed with the Latin letters that look the same.
    words: 'cold(?: water)?|[хx][вb][сc]?|хол(?:одная)?(?: вода)?|вода холодная|холодное водоснабжение',
  },
  hot_water: {
    name: { ru: 'Горячая вода', en: 'Hot water' },
    look: { icon: 'water', tone: 'danger' },
    units: VOLUME,
    use: { common: 4, most: 17, slack: 1.5 },
    confusedWith: ['cold_water'],
    words: 'hot(?: water)?|г[вb][сc]?|гор(?:ячая)?(?: вода)?|вода горячая|горячее водоснабжение',
  },
  electricity_day: {
    ...ELECTRIC,
    tariff: 1,
    name: { ru: 'Электричество, день', en: 'Electricity, day' },
    nameAlone: { ru: 'Электричество', en: 'Electricity' },
    look: { icon: 'flash', tone: 'warning' },
    use: { common: 160, most: 650, slack: 30 },
    confusedWith: ['electricity_night', 'electricity_half_peak'],
    words: `${POWER}|${tariffWords(1, 'день|day|пик|peak|однотарифный')}`,
  },
  electricity_night: {
    ...ELECTRIC,
    tariff: 2,
    name: { ru: 'Электричество, ночь', en: 'Electricity, night' },
    look: { icon: 'moon', tone: 'neutral' },
    use: { common: 60, most: 300, slack: 15 },
    confusedWith: ['electricity_day', 'electricity_half_peak'],
    words: tariffWords(2, 'ночь|night'),
  },
  electricity_half_peak: {
    ...ELECTRIC,
    tariff: 3,
    name: { ru: 'Электричество, полупик', en: 'Electricity, half-peak' },
    look: { icon: 'partly-sunny', tone: 'warning' },
    use: { common: 75, most: 320, slack: 15 },
    confusedWith: ['electricity_day', 'electricity_night'],
    words: tariffWords(3, 'полу ?пик|half ?peak'),
  },
  heat: {
    name: { ru: 'Отопление', en: 'Heating' },
    look: { icon: 'thermometer', tone: 'danger' },
    units: {
      gcal: { per: 1, dial: [5, 3] },
      mwh: { per: 1.163, dial: [5, 3] },
      kwh: { per: 1163, dial: [7, 0] },
      gj: { per: 4.187, dial: [5, 3] },
    },
    use: { common: 1, most: 2.8, slack: 0.2 },
    season: [1.35, 1.25, 1, 0.65, 0.15, 0, 0, 0, 0.1, 0.6, 0.95, 1.2],
    confusedWith: [],
    words: 'heat(?:ing)?|отопление|отопл|тепло|теплосчетчик|тепловая энергия|теплоэнергия|теплоснабжение',
  },
  gas: {
    name: { ru: 'Газ', en: 'Gas' },
    look: { icon: 'flame', tone: 'warning' },
    units: VOLUME,
    use: { common: 14, most: 75, slack: 3 },
    confusedWith: [],
    words: 'gas|(?:природный )?газ|газоснабжение|газовый(?: счетчик)?',
  },
};

export const METER_TYPES = Object.keys(METER_KINDS);

/** A meter's unit. One that a first-release server listed names none. */
export const unitOf = ({ type, unit }) => unit ?? Object.keys(METER_KINDS[type]?.units ?? {})[0];

/** The digits of the commonest dial of a kind, for a meter whose own are not given. */
export function usualDial(type, unit) {
  const [wholeDigits, decimalDigits] = METER_KINDS[type].units[unitOf({ type, unit })].dial;
  return { wholeDigits, decimalDigits };
}
