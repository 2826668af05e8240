import { Refusal } from '../../platform/refusal.js';
import { knownTimeZone, offsetMinutes } from '../../platform/time.js';

export async function describeSettings(context) {
  const settings = await context.settings();
  return {
    ...settings,
    utcOffsetMinutes: offsetMinutes(settings.timeZone),
    paymentsEnabled: context.config.payments !== null,
  };
}

export function checkedSettings(changes) {
  if (changes.privacyUrl && !/^https?:$/.test(URL.parse(changes.privacyUrl)?.protocol)) {
    throw new Refusal(422, 'invalid_link', 'The privacy notice link must start with https://.');
  }
  if (changes.timeZone === undefined) return changes;
  const timeZone = knownTimeZone(changes.timeZone);
  if (!timeZone)
    throw new Refusal(422, 'invalid_time_zone', 'The time zone must be a name such as Europe/Moscow.');
  return { ...changes, timeZone };
}
