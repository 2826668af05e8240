import { LIMITS } from '@ras/rules/limits';
import { scope } from '../../platform/access/rules.js';
import { integer, text } from '../../platform/http/schemas.js';
import { Refusal } from '../../platform/refusal.js';
import { changeSettings } from '../../platform/settings.js';
import { knownTimeZone, offsetMinutes } from '../../platform/time.js';

export async function describeSettings(context) {
  const settings = await context.settings();
  return {
    ...settings,
    utcOffsetMinutes: offsetMinutes(settings.timeZone),
    paymentsEnabled: context.config.payments !== null,
  };
}

function checked(changes) {
  if (changes.privacyUrl && !/^https?:$/.test(URL.parse(changes.privacyUrl)?.protocol)) {
    throw new Refusal(422, 'invalid_link', 'The privacy notice link must start with https://.');
  }
  if (changes.timeZone === undefined) return changes;
  const timeZone = knownTimeZone(changes.timeZone);
  if (!timeZone)
    throw new Refusal(422, 'invalid_time_zone', 'The time zone must be a name such as Europe/Moscow.');
  return { ...changes, timeZone };
}

export const settingsRoutes = (context) => ({
  'GET /settings': {
    summary: "The association's name, contacts, time zone and meter window",
    role: 'anyone',
    scope: scope.building,
    handler: () => describeSettings(context),
  },
  'PATCH /settings': {
    summary: 'Change settings',
    role: 'manager',
    scope: scope.building,
    body: {
      'associationName?': text(LIMITS.name),
      'contactText?': text(LIMITS.contactText),
      'privacyUrl?': text(LIMITS.link),
      'timeZone?': text(64),
      'meterWindowStart?': integer(1, 31),
      'meterWindowEnd?': integer(1, 31),
    },
    async handler({ body }) {
      await context.write((tx) => changeSettings(tx, checked(body)));
      return describeSettings(context);
    },
  },
});
