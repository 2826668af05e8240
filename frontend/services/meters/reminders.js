import { addDays } from '@ras/rules/calendar';
import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { meterInPeriod, takesReading, VERIFICATION_NOTICE_DAYS } from '@ras/rules/meter';
import { formatDate, toDate, toInstant } from '../format';
import i18n from '../i18n';
import { getMe } from '../me';
import { aboutApartment } from '../push/words';
import { apartmentStanding } from './standing';
import { dayText, meterName } from './words';

const MORNING = '10:00';
const EVENING = '18:00';
const UNSENT_AFTER_MS = HOUR_MS;

const at = (date, time) => Date.parse(toInstant(date, time));

/** One of the notifications in `notices`, about these apartments. It opens the first and names a single one. */
export function meterNotice(name, apartmentIds, values) {
  const text = (part) => i18n.t(`notices.${name}.${part}`, { ns: 'meters', ...values });
  const [first, another] = apartmentIds;
  return {
    title: text('title'),
    body: another ? text('body') : aboutApartment(getMe()?.apartments ?? [], first, text('body')),
    url: `/meters?apartment=${first}`,
  };
}

const isOwed = (meter, period) =>
  takesReading(meter, period) && !meterInPeriod(meter, period).current && meter.waiting?.period !== period;
const owes = ({ list }, period) => list.items.some((meter) => isOwed(meter, period));

function windowReminders(homes) {
  return (homes[0]?.list.windows ?? []).flatMap(({ period, opensOn, closesOn }) => {
    const owing = homes.filter((home) => owes(home, period)).map(({ apartment }) => apartment.id);
    if (owing.length === 0) return [];
    const reminder = (name, time) => ({
      id: `${name}:${period}`,
      at: time,
      ...meterNotice(name, owing, { day: dayText(closesOn) }),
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
    ...meterNotice(stuck.some(({ hasRefusal }) => hasRefusal) ? 'refused' : 'unsent', [apartment.id]),
  };
}

function verificationReminders({ apartment, list }) {
  const dates = new Set(list.items.map(({ verifyBy }) => verifyBy).filter(Boolean));
  return [...dates].map((date) => ({
    id: `verification:${apartment.id}:${date}`,
    at: at(addDays(date, -VERIFICATION_NOTICE_DAYS), MORNING),
    ...meterNotice('verification', [apartment.id], {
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
