import { HOUR_MS } from '@ras/rules/durations';
import { groupBy } from '@ras/rules/lists';
import { to } from '../../platform/events/audiences.js';
import { publish } from '../../platform/events/log.js';
import { Refusal, secondsUntil } from '../../platform/refusal.js';
import { readSettings } from '../../platform/settings.js';
import { areTextsSetUp, describeTexts, queueTexts, textedAbout } from '../../platform/texts/queue.js';
import { instant } from '../../platform/time.js';
import { inTurns } from '../../platform/turns.js';
import { activeLinks } from '../building/api.js';
import { calendarNow } from './calendar.js';
import { loadApartmentMeters } from './load.js';
import { windowClosed } from './refusals.js';
import { isOwed, sheetOf } from './sheet.js';

export const REMINDER = 'meters.reminder';
export const TEXT_KIND = 'reminder';
const PAUSE_MS = HOUR_MS;

const topicOf = (period) => ({ kind: TEXT_KIND, subject: period });

/** When the period's last reminder went. A stamp in the future comes from a wrong clock, and holds nothing up. */
export async function lastReminder(db, period) {
  const last = await db
    .selectFrom('readingReminders')
    .select('sentAt')
    .where('period', '=', period)
    .where('sentAt', '<=', instant())
    .executeTakeFirst();
  return last?.sentAt ?? null;
}

const pauseEnd = (remindedAt) => (remindedAt ? Date.parse(remindedAt) + PAUSE_MS : 0);

/** The apartments that owe a reading, those of them that have the app, and their people who have had no text. */
async function whomToRemind({ db, progress }, calendar) {
  if (!calendar.open) throw windowClosed(calendar);
  const { homes } = await progress.of(calendar.period, calendar);
  const owing = new Set(homes.filter(({ owes }) => owes).map(({ apartment }) => apartment.id));
  const links = await activeLinks(db).select(['apartmentId', 'userId', 'hasSignedIn']).execute();
  const theirs = links.filter(({ apartmentId }) => owing.has(apartmentId));
  const texted = new Set(
    (await textedAbout(db, topicOf(calendar.period)).execute()).map(({ userId }) => userId),
  );
  const distinct = (some, field) => [...new Set(some.map((link) => link[field]))];
  const withApp = distinct(
    theirs.filter(({ hasSignedIn }) => hasSignedIn),
    'apartmentId',
  );
  return {
    withApp,
    unreachable: owing.size - withApp.length,
    people: distinct(theirs, 'userId').filter((userId) => !texted.has(userId)),
  };
}

export async function previewReminder(context, calendar) {
  const { withApp, unreachable, people } = await whomToRemind(context, calendar);
  const remindedAt = await lastReminder(context.db, calendar.period);
  const allowedAt = pauseEnd(remindedAt);
  return {
    withApp: withApp.length,
    unreachable,
    toText: people.length,
    remindedAt,
    allowedAt: allowedAt > Date.now() ? instant(allowedAt) : null,
    texts: await describeTexts(context, topicOf(calendar.period)),
  };
}

/** Says whether the apps may be notified now. Within the pause only texts can go. */
async function claimReminder(tx, period, byText) {
  const remindedAt = await lastReminder(tx, period);
  if (pauseEnd(remindedAt) > Date.now()) {
    if (byText) return false;
    throw new Refusal(
      429,
      'too_often',
      `Residents can be reminded once an hour, and were at ${remindedAt}.`,
      {
        remindedAt,
        retryAfterSeconds: secondsUntil(pauseEnd(remindedAt)),
      },
    );
  }
  const sentAt = instant();
  await tx
    .insertInto('readingReminders')
    .values({ period, sentAt })
    .onConflict((conflict) => conflict.column('period').doUpdateSet({ sentAt }))
    .execute();
  return true;
}

export async function remindMissing(context, calendar, request) {
  const { period } = calendar;
  const { byText } = request.body;
  if (byText && !areTextsSetUp(context.config)) {
    throw new Refusal(422, 'texts_not_set_up', 'This server has no gateway for text messages.');
  }
  const { withApp, unreachable, people } = await whomToRemind(context, calendar);
  let toNotify = [];
  const answer = await context.writeOnce(request, 'reminder', async (tx) => {
    if (await claimReminder(tx, period, byText)) toNotify = withApp;
    const texts = byText ? await queueTexts(tx, topicOf(period), people) : 0;
    await publish(tx, to.staff, 'meters.reminded', { period });
    return { reminded: toNotify.length, unreachable, texts };
  });
  for await (const ids of inTurns(toNotify)) {
    await context.write(async (tx) => {
      for (const apartmentId of ids)
        await publish(tx, to.residentsOf(apartmentId), REMINDER, { apartmentId, period });
    });
  }
  return answer;
}

const isAsked = (ledger, period) =>
  !ledger.month(period).sent && !ledger.waitingIn(period) && ledger.after(period).length === 0;

/** A phone that catches up later isn't reminded of what is in by then, or can no longer be sent. */
export const reminderAtDelivery =
  ({ db, settings }) =>
  async ({ apartmentId, period }) => {
    const calendar = calendarNow(await settings());
    if (!calendar.isOpenFor(period)) return null;
    const meters = await loadApartmentMeters(db, apartmentId, period);
    if (!meters.some(({ ledger }) => isAsked(ledger, period))) return null;
    return () => ({ apartmentId, period, closesOn: calendar.windowOf(period).closesOn });
  };

const dayAndMonth = (date) =>
  new Date(date).toLocaleDateString('ru', { day: 'numeric', month: 'long', timeZone: 'UTC' });

/** The same for texts: whoever has sent everything since the text was queued gets none. */
export async function composeTexts(tx, period, userIds) {
  const settings = await readSettings(tx);
  const calendar = calendarNow(settings);
  if (!calendar.isOpenFor(period)) return () => null;
  const links = await activeLinks(tx)
    .select(['apartments.id', 'userId'])
    .where('userId', 'in', userIds)
    .execute();
  const owing = (await sheetOf(tx, links, period)).filter(({ lines }) => lines.some(isOwed));
  const people = groupBy(
    owing.map(({ apartment }) => apartment),
    'userId',
  );
  const request = `Передайте показания счётчиков до ${dayAndMonth(calendar.windowOf(period).closesOn)}.`;
  return (userId) => (people.has(userId) ? `${request} ${settings.associationName}`.trim() : null);
}
