import { parseEmergencyPhone } from '@ras/rules/phone';
import { memoize } from '@ras/rules/support/memoize';
import { Refusal } from '../../platform/refusal.js';
import { knownTimeZone, offsetMinutes } from '../../platform/time.js';

const zoneNameIn = (language, timeZone) =>
  new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

// Phones can't be trusted to know named zones, and asking Intl is slow.
const zoneNames = memoize((timeZone) => ({
  ru: zoneNameIn('ru', timeZone),
  en: zoneNameIn('en', timeZone).replace(/ Time$/, ''),
}));

export async function describeSettings(context) {
  const settings = await context.settings();
  const { payments, publicUrl } = context.config;
  return {
    ...settings,
    utcOffsetMinutes: offsetMinutes(settings.timeZone),
    timeZoneName: zoneNames(settings.timeZone),
    appUrl: publicUrl && new URL('/app/', publicUrl).href,
    paymentsEnabled: payments !== null,
  };
}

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

export function checkedSettings({ timeZone, emergencyPhone, ...changes }) {
  if (changes.privacyUrl && !/^https?:$/.test(URL.parse(changes.privacyUrl)?.protocol)) {
    throw new Refusal(422, 'invalid_link', 'The privacy notice link must start with https://.');
  }
  return {
    ...changes,
    ...(timeZone !== undefined && { timeZone: checkedZone(timeZone) }),
    ...(emergencyPhone !== undefined && { emergencyPhone: checkedEmergencyPhone(emergencyPhone) }),
  };
}
