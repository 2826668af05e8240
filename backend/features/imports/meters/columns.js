import { METER_COLUMN_ROLES } from '@ras/rules/imports';
import { holding, without } from '../../../platform/tables/words.js';
import { doubt, mostly, settle } from '../table/columns.js';
import { isMonthName } from '../table/months.js';
import { isElectric, meterNamedIn, tariffNamedIn } from './names.js';

const DEVICE = 'счетчик\\S*|сч ка|прибор\\S*(?: учета)?|и?пу|водомер\\S*|meter';
const PREVIOUS = 'пред|предыд\\S*|прошл\\S*|начальн\\S+|нач|начало|было|previous|prev';

// The first that fits wins.
const ROLE_WORDS = {
  skip: holding(
    'расход\\S*|потреблени\\S+|объем|разница|разность|месяцев без|использовано|use|usage|consumption|months missed',
    `марка|модель|пломб\\S*|установки(?<=дата установки)|выпуска|мпи|дата (?:${PREVIOUS})|разрядность`,
  ),
  // A bare "дата поверки" is as often the last check as the next.
  verifyBy: holding(
    'поверк[аи] до|поверить до|срок поверки|(?:следующ|очередн|след)\\S* поверк[аи]|verify by|next verification',
  ),
  date: holding('дата(?: снятия| передачи| подачи)?|date|last at'),
  serial: holding('(?:серийн|заводск)\\S+(?: номер)?|сер|зав|номер|serial(?: no| number)?|number|no'),
  location: holding('место(?: установки)?|расположение|location'),
  unit: holding('ед(?: изм\\S*)?|единица(?: измерения)?|unit'),
  meterTariff: holding('тариф(?:ная зона)?|зона|tariff'),
  meter: holding('тип|вид|ресурса?|услуг[аи]|type'),
  previous: holding(PREVIOUS),
  value: holding(
    'показани\\S+|показ|значение|тек|текущ\\S+|последн\\S+|конечн\\S+|конец|стало|новые|current|last|value|readings?',
  ),
};
const FILLER = holding(DEVICE, 'за|на|по|г|года?|месяца?|периода?|20\\d\\d|0\\d|1[0-2]');
const NAMES_DEVICE = holding(DEVICE);

/** The role of a heading about meters, with the `meter` type, `location` and `ordinal` that it names. Or null. */
export function identifyMeterColumn(parts) {
  const { type, rest, ...named } = meterNamedIn(parts.join(' ').replace(/№/g, ' номер '));
  const role = Object.keys(ROLE_WORDS).find((key) => ROLE_WORDS[key].test(rest));
  if (role === 'skip') return { role };
  const left = without(rest, ...Object.values(ROLE_WORDS), FILLER)
    .split(' ')
    .filter((word) => word && !isMonthName(word));
  const ordinal = left.find((word) => /^\d$/.test(word));
  if (left.length > (ordinal ? 1 : 0)) return null;

  const isAboutDevice = Boolean(type) || NAMES_DEVICE.test(rest);
  // A bare "Номер" or "Тип" may be anything's.
  if (!isAboutDevice && /^(?:номер|no|number|тип|вид|type)$/.test(rest)) return { maybe: role };
  if (!type && !role) return isAboutDevice ? { role: 'meter' } : null;
  if (!type) return { role, unit: named.unit };
  // "ХВС № 2" names the second meter, not a serial number.
  const isBare = !role || (ordinal && /^номер \d$/.test(rest));
  return { ...named, role: isBare ? 'value' : role, isBare, meter: type, ordinal };
}

function settleByContent(table) {
  for (const column of table.columns) {
    const namesMeters = mostly(column.values, (value) => meterNamedIn(value).type);
    if (column.role === 'meter' && column.meter) settle(column, 'skip');
    else if (
      column.role === 'meter' &&
      column.values.length > 0 &&
      !namesMeters &&
      mostly(column.values, (value) => /\d{4}/.test(value))
    )
      settle(column, 'serial');
    else if (column.maybe === 'meter' && namesMeters) settle(column, 'meter');
    else if (column.role === 'meterTariff' && !column.values.some(tariffNamedIn)) settle(column, 'skip');
    else if (
      column.maybe === 'serial' &&
      table.column('meter') &&
      table.columns[column.index - 1]?.role === 'meter'
    )
      settle(column, 'serial');
  }
}

const keyOf = ({ meter, location, ordinal }) => [meter, location, ordinal].join();

function typedGroups(columns) {
  const groups = [];
  for (const column of columns.filter(({ meter }) => meter)) {
    let group = groups.findLast(({ key }) => key === keyOf(column));
    const rival = group?.columns[column.role];
    if (rival && (rival.isBare || column.isBare) && rival.isBare !== column.isBare) {
      // Beside "ХВС, показание", a column called just "ХВС" may hold the serial number.
      doubt(rival.isBare ? rival : column);
    } else if (rival && column.role !== 'serial' && !group.columns.serial && !column.isAnswered) {
      doubt(rival);
      doubt(column);
    }
    if (!group || rival) {
      const { meter: type, location, isWholeDevice } = column;
      groups.push((group = { key: keyOf(column), type, location, isWholeDevice, columns: {} }));
    }
    group.columns[column.role] = column;
    group.unit ??= column.unit;
  }
  return groups;
}

// One electricity meter has one serial number, and a column for each tariff.
function shareDeviceColumns(groups) {
  const electric = groups.filter(({ type }) => isElectric(type));
  electric.forEach((group, at) => {
    const device = electric[at - 1];
    if (!device || group.columns.serial || (device.type === group.type && device.columns.value)) return;
    const { value: _value, previous: _previous, ...shared } = device.columns;
    group.columns = { ...shared, ...group.columns };
  });
  return groups.filter(
    ({ columns }, at) =>
      columns.value ||
      columns.previous ||
      !groups[at + 1] ||
      groups[at + 1].columns.serial !== columns.serial,
  );
}

/**
 * Sets `table.meterGroups`: for each meter that a row can hold, its `columns` by role and what their headings say.
 * A group without a `type` takes it from the row.
 */
export function groupMeterColumns(table) {
  settleByContent(table);
  const columns = table.columns.filter(({ role }) => METER_COLUMN_ROLES.includes(role));
  const groups = typedGroups(columns);
  const own = { columns: {} };
  const untyped = columns.filter(({ meter }) => !meter);

  for (const column of untyped) {
    const { role, index } = column;
    const startsBefore = (group) =>
      Object.values(group.columns).some((other) => other.meter && other.index < index);
    const isCommon =
      ['date', 'verifyBy'].includes(role) && untyped.filter((other) => other.role === role).length === 1;
    const nearest = groups.findLast(startsBefore) ?? groups[0];
    const owners = table.column('meter') || !nearest ? [own] : isCommon ? groups : [nearest];
    for (const group of owners) {
      const rival = group.columns[role];
      if (rival && !isCommon) [rival, column].forEach((other) => doubt(other));
      if (!rival || (column.isAnswered && !rival.meter)) group.columns[role] = column;
      if (group === own) own.unit ??= column.unit;
    }
  }
  const hasOwn = table.column('meter') || own.columns.serial || own.columns.value;
  table.meterGroups = [...shareDeviceColumns(groups), ...(hasOwn ? [own] : [])];
}
