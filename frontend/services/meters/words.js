import { kindName, shownType, tariffName, unitName } from '@ras/rules/meter';
import { METER_KINDS } from '@ras/rules/meter-kinds';
import { formatPhone } from '@ras/rules/phone';
import { formatReading, formatShort, parseReading } from '@ras/rules/reading';
import { decimalMark, errorText, formatDate, formatMonth, formatOrdinal } from '../format';
import i18n from '../i18n';
import { RequestError } from '../delivery/request-error';

const t = (key, values) => i18n.t(key, { ns: 'meters', ...values });

const UNKNOWN_LOOK = { icon: 'speedometer-outline', tone: 'neutral' };

/** The `icon` and `tone` of a meter's kind. */
export const lookOf = ({ type }) => METER_KINDS[type]?.look ?? UNKNOWN_LOOK;

export const meterName = (meter, neighbours) =>
  kindName(shownType(meter, neighbours), i18n.language) ?? t('unknownValue');

/** The name with the tariff as the device's display shows it: `Electricity, night (T2)`. */
export function meterTitle(meter, neighbours) {
  const tariff = tariffName(shownType(meter, neighbours), i18n.language);
  return meterName(meter, neighbours) + (tariff ? `\u00a0(${tariff})` : '');
}

/** Enough to tell a meter from its neighbours: with its serial number when another is of the same kind. */
export function meterLabel(meter, neighbours) {
  const hasTwin = neighbours.some(({ id, type }) => id !== meter.id && type === meter.type);
  const place = meterPlace({ location: meter.location, serial: hasTwin && meter.serial });
  return [meterTitle(meter, neighbours), place].filter(Boolean).join(', ');
}

export const meterPlace = ({ location, serial }) =>
  [location, serial && t('serial', { serial })].filter(Boolean).join(', ');
export const unitOf = (meter) => unitName(meter, i18n.language);

/** A value from the API with the decimals that the meter's dial has, and more only where they aren't zeros. */
export function dialText(value, { decimalDigits }) {
  const [whole, decimals] = formatReading(parseReading(value)).split('.');
  const shown = decimals.replace(/0+$/, '').padEnd(decimalDigits, '0');
  return shown ? whole + decimalMark() + shown : whole;
}

/** A use in thousandths, with its unit: `4.5 m³`. */
export const amountText = (use, meter) => `${formatShort(use, decimalMark())}\u00a0${unitOf(meter)}`;

/** A value from the API with its unit. */
export const valueText = (value, meter) => `${dialText(value, meter)}\u00a0${unitOf(meter)}`;

/** A date that is never broken over two lines. */
export const dateText = (date) => formatDate(date).replace(' ', '\u00a0');

/** The day of the month of a calendar date: `25th`. */
export const dayText = (date) => formatOrdinal(Number(date.slice(8)));

/** A copy of the refusal, with the values that it names written as the meter's dial shows them. */
export function withDialValues(error, meter) {
  const named = ['previous', 'next'].filter((name) => error.details?.[name]);
  const shown = Object.fromEntries(named.map((name) => [name, dialText(error.details[name], meter)]));
  return new RequestError({ ...error, details: { ...error.details, ...shown } });
}

/** Why a reading was refused, giving the value that it was checked against. */
export function refusalText(error, meter) {
  const details = { previous: meter.previous.value, ...error.details };
  return errorText(withDialValues({ ...error, details }, meter), 'meters');
}

/** Who gave a value. Empty for one from before the viewer's link. */
export function authorText({ source, userId, author }, viewerId) {
  if (source === 'start') return t('authors.start');
  if (author?.role === 'staff') return t('authors.staff');
  if (userId === viewerId) return t('authors.you');
  return author?.phone ? formatPhone(author.phone) : '';
}

/** Says so when the month's value was read from a device that has been replaced since. */
export function oldDeviceText(meter) {
  const { current, device, generation, last } = meter;
  if (!current || !device || device.generation === generation) return null;
  return t('oldDevice', { serial: device.serial, value: valueText(last.value, meter) });
}

/** A period's month as it is written inside a sentence. */
export function monthText(period) {
  const name = formatMonth(period, { year: false });
  return i18n.language === 'ru' ? name.toLowerCase() : name;
}

const openingText = ({ opensOn }) => t('opensOn', { day: dayText(opensOn), date: dateText(opensOn) });

/** What to do about the month's readings, as a `title` and a `line` under it. */
export function windowWords({ window, period, sent, total, due, waiting }) {
  if (!window) return { title: t('windowUnknown') };
  const month = monthText(period);
  if (!window.open) return { title: t('closed', { month }), line: openingText(window) };
  const progress = t('progress', { month, sent, total });
  if (due > 0) return { title: t('sendBy', { date: dateText(window.closesOn) }), line: progress };
  if (waiting > 0) return { title: t('stillToSend'), line: progress };
  if (sent < total) return { title: t('allEntered'), line: progress };
  return { title: t('allSent'), line: t('readingsFor', { month }) };
}
