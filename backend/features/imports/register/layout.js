import { anyOf } from '../../../platform/tables/words.js';
import { APARTMENT_HEADING } from '../cells.js';

const METER = 'счетчика|прибора(?: учета)?|и?пу';
const ELECTRICITY = '(?:electricity|электроэнергия|электричество|электросчетчик|эл ?энергия|эл во|э ?э|свет)';

// ХВС is often typed with the Latin letters that look the same.
export const METER_NAMES = {
  cold_water: anyOf(
    'cold(?: water)?',
    '[хx][вb][сc]?',
    'хол(?:одная)?(?: вода)?|вода холодная|холодное водоснабжение',
  ),
  hot_water: anyOf(
    'hot(?: water)?',
    'г[вb][сc]?',
    'гор(?:ячая)?(?: вода)?|вода горячая|горячее водоснабжение',
  ),
  electricity_day: anyOf(
    ELECTRICITY,
    `(?:${ELECTRICITY} )?(?:[тt]1(?: день)?|(?:день|day)(?: [тt]1)?|однотарифный)`,
  ),
  electricity_night: anyOf(`(?:${ELECTRICITY} )?(?:[тt]2(?: ночь)?|(?:ночь|night)(?: [тt]2)?)`),
};

export const KIND_NAMES = {
  owner: anyOf('owner', '(?:со)?собств(?:енни(?:к|ца))?|владел(?:ец|ица)'),
  tenant: anyOf('tenant|renter', 'наниматель(?:ница)?|арендатор|квартирант(?:ка)?|съемщик|жилец'),
};

export const REGISTER_LAYOUT = {
  required: ['apartment'],
  expected: ['apartment', 'area', 'account', 'phone'],
  columns: {
    apartment: { heading: APARTMENT_HEADING, fallback: anyOf('number') },
    entrance: { heading: anyOf('(?:номер )?подъезда?|под|парадная', 'entrance') },
    area: {
      isDecimal: true,
      heading: anyOf('(?:общая |общ )?площадь(?: общая| квартиры| помещения)?', '(?:total )?area(?: ?m2)?'),
    },
    account: {
      heading: anyOf(
        '(?:номер )?(?:лиц(?:евой|евого)? сч(?:ета?)?|л ?с|л сч(?:ет)?)',
        'account(?: ?(?:no|number))?',
      ),
      fallback: anyOf('(?:номер )?счета?'),
    },
    phone: {
      heading: anyOf(
        '(?:номер |моб(?:ильный)? |контактный |сотовый )?тел(?:ефон[аы]?)?(?: собственника| жителя| \\d)?|мобильный',
        '(?:mobile |tele)?phone(?: number| \\d)?|mobile|tel',
      ),
    },
    kind: {
      heading: anyOf(
        'статус(?: жителя)?|(?:тип|вид) (?:жителя|жильца)|роль|собственник наниматель',
        'kind|status|role',
      ),
      fallback: anyOf('тип'),
    },
    meter: {
      heading: anyOf(`(?:тип|вид) (?:${METER})`, 'meter type'),
      fallback: anyOf('счетчик|прибор учета|и?пу|ресурс', 'meter|type'),
    },
    serial: {
      heading: anyOf(
        `(?:серийный|заводской|сер|зав)(?: номер)?(?: (?:${METER}))?|номер (?:${METER})|счетчика`,
        '(?:meter )?serial(?: no| number)?|meter (?:no|number)',
      ),
    },
    value: {
      isDecimal: true,
      heading: anyOf(
        `(?:последн(?:ее|ие) |начальн(?:ое|ые) |текущ(?:ее|ие) )?показани[ея](?: (?:${METER}))?|значение`,
        '(?:last |meter )?(?:value|reading)',
      ),
    },
    date: {
      heading: anyOf('дата (?:последн(?:его|их) |снятия )?показани[яй]', 'reading date|last at'),
      fallback: anyOf('дата', 'date'),
    },
    location: { isText: true, heading: anyOf('место(?: установки)?|расположение', 'location') },
    verifyBy: {
      // A bare "дата поверки" is as often the last check as the next.
      heading: anyOf(
        'поверка до|поверить до|срок поверки|(?:дата )?(?:следующ|очередн)(?:ая|ей|ой) поверк[аи]',
        'verify by|next verification',
      ),
    },
  },
};
