import { shownType } from '@ras/rules/meter';
import { formatPhone } from '@ras/rules/phone';
import { formatReading, formatShort, isWater, parseReading } from '@ras/rules/reading';
import { decimalMark, errorText, formatMonth, formatOrdinal } from '../format';
import i18n from '../i18n';
import { RequestError } from '../delivery/request-error';

const t = (key, values) => i18n.t(key, { ns: 'meters', ...values });

/** The icon and tone of each type of meter. */
export const METER_LOOKS = {
  cold_water: { icon: 'water', tone: 'info' },
  hot_water: { icon: 'flame', tone: 'danger' },
  electricity_day: { icon: 'flash', tone: 'warning' },
  electricity_night: { icon: 'moon', tone: 'neutral' },
};

export const meterName = (meter, neighbours) => t(`types.${shownType(meter, neighbours)}`);
export const meterPlace = ({ location, serial }) =>
  [location, serial && t('serial', { serial })].filter(Boolean).join(', ');
export const unitOf = (meter) => t(isWater(meter.type) ? 'units.water' : 'units.electricity');

/** A value from the API with the decimals that the meter's dial has, and more only where they aren't zeros. */
export function dialText(value, { decimalDigits }) {
  const [whole, decimals] = formatReading(parseReading(value)).split('.');
  const shown = decimals.replace(/0+$/, '').padEnd(decimalDigits, '0');
  return shown ? whole + decimalMark() + shown : whole;
}

/** A use in thousandths, with its unit: `4.5 m³`. */
export const amountText = (use, meter) => `${formatShort(use, decimalMark())}\u00a0${unitOf(meter)}`;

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

/** A period's month as it is written inside a sentence. */
export function monthText(period) {
  const name = formatMonth(period, { year: false });
  return i18n.language === 'ru' ? name.toLowerCase() : name;
}

export function windowText({ window, standings, sent }) {
  if (!window) return t('windowUnknown');
  if (!window.open) return t('opensOn', { day: dayText(window.opensOn) });
  if (sent === standings.length) return t('allSent');
  return t('openUntil', { day: dayText(window.closesOn), sent, total: standings.length });
}
