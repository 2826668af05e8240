import { addDays } from '@ras/rules/calendar';
import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { VERIFICATION_NOTICE_DAYS } from '@ras/rules/meter';
import { formatDate, toDate, toInstant } from '../format';
import i18n from '../i18n';
import { apartmentStanding } from './standing';
import { dayText, meterName } from './words';

const MORNING = '10:00';
const EVENING = '18:00';
const UNSENT_AFTER_MS = HOUR_MS;

const at = (date, time) => Date.parse(toInstant(date, time));

export const metersUrl = (apartmentId) => `/meters?apartment=${apartmentId}`;

/** The title and body of one of the notifications in `notices`. */
export const meterNotice = (name, values) => ({
  title: i18n.t(`notices.${name}.title`, { ns: 'meters', ...values }),
  body: i18n.t(`notices.${name}.body`, { ns: 'meters', ...values }),
});

function windowReminders(homes) {
  const owes = ({ list }, period) => list.items.some((meter) => meter.period !== period || !meter.current);
  return (homes[0]?.list.windows ?? []).flatMap(({ period, opensOn, closesOn }) => {
    const owing = homes.find((home) => owes(home, period));
    if (!owing) return [];
    const reminder = (name, time) => ({
      id: `${name}:${period}`,
      at: time,
      url: metersUrl(owing.apartment.id),
      ...meterNotice(name, { day: dayText(closesOn) }),
    });
    const closing = opensOn < closesOn ? [reminder('closing', at(addDays(closesOn, -1), EVENING))] : [];
    return [reminder('opening', at(opensOn, MORNING)), ...closing];
  });
}

/** An hour after a reading was saved, and then each evening, while it is unsent or its refusal is unseen. */
function unsentReminder({ apartment, list }, outboxItems, now) {
  const stuck = apartmentStanding(list, outboxItems, now).standings.filter(({ unsent }) => unsent);
  if (stuck.length === 0) return [];
  const soon = Math.max(...stuck.map(({ unsent }) => unsent.createdAt)) + UNSENT_AFTER_MS;
  const evening = at(toDate(now), EVENING);
  return {
    id: `unsent:${apartment.id}`,
    at: [soon, evening, evening + DAY_MS].find((time) => time > now),
    url: metersUrl(apartment.id),
    ...meterNotice(stuck.some(({ state }) => state === 'refused') ? 'refused' : 'unsent'),
  };
}

function verificationReminders({ apartment, list }) {
  const dates = new Set(list.items.map(({ verifyBy }) => verifyBy).filter(Boolean));
  return [...dates].map((date) => ({
    id: `verification:${apartment.id}:${date}`,
    at: at(addDays(date, -VERIFICATION_NOTICE_DAYS), MORNING),
    url: metersUrl(apartment.id),
    ...meterNotice('verification', {
      meters: list.items
        .filter(({ verifyBy }) => verifyBy === date)
        .map((meter) => meterName(meter, list.items))
        .join('; '),
      date: formatDate(date, { year: true }),
    }),
  }));
}

/** Every coming reminder for `homes`, which are `{ apartment, list }` with the cached meters list. */
export const planReminders = (homes, outboxItems, now) =>
  [
    ...windowReminders(homes),
    ...homes.flatMap((home) => unsentReminder(home, outboxItems, now)),
    ...homes.flatMap(verificationReminders),
  ].filter((reminder) => reminder.at > now);
