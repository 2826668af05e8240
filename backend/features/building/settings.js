import { parseEmergencyPhone } from '@ras/rules/phone';
import { memoize } from '@ras/rules/support/memoize';
import { storedBank } from '../../platform/payments/bank-details.js';
import { Refusal } from '../../platform/refusal.js';
import { changeSettings, readSettings } from '../../platform/settings.js';
import { knownTimeZone, offsetMinutes } from '../../platform/time.js';
import { refuseIfMovedOn } from '../../platform/versions.js';

const zoneNameIn = (language, timeZone) =>
  new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

// Phones can't be trusted to know named zones, and asking Intl is slow.
const zoneNames = memoize((timeZone) => ({
  ru: zoneNameIn('ru', timeZone),
  en: zoneNameIn('en', timeZone).replace(/ Time$/, ''),
}));

function presentSettings(settings, { payments, publicUrl }) {
  return {
    ...settings,
    utcOffsetMinutes: offsetMinutes(settings.timeZone),
    timeZoneName: zoneNames(settings.timeZone),
    appUrl: publicUrl && new URL('/app/', publicUrl).href,
    paymentsEnabled: payments !== null,
  };
}

export const describeSettings = async ({ settings, config }) => presentSettings(await settings(), config);

function checkedZone(name) {
  const timeZone = knownTimeZone(name);
  if (timeZone) return timeZone;
  throw new Refusal(422, 'invalid_time_zone', 'The time zone must be a name such as Europe/Moscow.');
}

function checkedEmergencyPhone(text) {
  const phone = text.trim() && parseEmergencyPhone(text);
  if (phone !== null) return phone;
  throw new Refusal(422, 'invalid_emergency_phone', 'Give one number, such as +7 495 123-45-67 or 112.');
}

function checkedSettings({ timeZone, emergencyPhone, bank, ...changes }) {
  if (changes.privacyUrl && !/^https?:$/.test(URL.parse(changes.privacyUrl)?.protocol)) {
    throw new Refusal(422, 'invalid_link', 'The privacy notice link must start with https://.');
  }
  return {
    ...changes,
    ...(bank !== undefined && { bank: storedBank(bank) }),
    ...(timeZone !== undefined && { timeZone: checkedZone(timeZone) }),
    ...(emergencyPhone !== undefined && { emergencyPhone: checkedEmergencyPhone(emergencyPhone) }),
  };
}

export async function editSettings({ config }, tx, { version, ...changes }) {
  refuseIfMovedOn(version, (await readSettings(tx)).version);
  await changeSettings(tx, checkedSettings(changes));
  return presentSettings(await readSettings(tx), config);
}
