import { HOUR_MS } from '@ras/rules/durations';
import { sql } from 'kysely';
import { flag, object, orNull } from '../http/schemas.js';
import { many, moment, string, whole } from '../http/answers.js';
import { instant } from '../time.js';

// A `topic` is `{ kind, subject }`, such as a post or a month's reminder. A person gets one text for a topic.

const RETRY_FOR_MS = HOUR_MS;
const FAILED = ['unsent', 'unknown'];

export const onTopic = (query, { kind, subject }) =>
  query.where('texts.kind', '=', kind).where('texts.subject', '=', subject);

export const areTextsSetUp = (config) => config.sms !== 'log';

/** `userIds` is a list, or a query that selects them. Gives how many had not been queued before. */
export async function queueTexts(tx, { kind, subject }, userIds) {
  if (userIds.length === 0) return 0;
  const fixed = [kind, subject, 'waiting', instant(), instant(Date.now() + RETRY_FOR_MS)];
  const people = tx
    .selectFrom('users as recipients')
    .select(['recipients.id', ...fixed.map((value, index) => sql`cast(${value} as text)`.as(`c${index}`))])
    .where('recipients.id', 'in', userIds);
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('texts')
    .columns(['userId', 'kind', 'subject', 'outcome', 'dueAt', 'retryUntil'])
    .expression(people)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows);
}

/** Selects the people who have a text on this topic, in any state. */
export const textedAbout = (db, topic) => onTopic(db.selectFrom('texts'), topic).select('texts.userId');

export const TEXTS_FIELDS = {
  isSetUp: flag,
  waiting: whole,
  sent: whole,
  failed: whole,
  failedPhones: many(string),
  retryAt: orNull(moment),
};
export const textsAnswer = object(TEXTS_FIELDS);

/**
 * What staff are shown. A text counts as failed from its first try, for as long as the query `stillToReach` selects
 * its person. What only reached the log is not sent.
 */
export async function describeTexts({ db, config }, topic, stillToReach = textedAbout(db, topic)) {
  const outcomes = await onTopic(db.selectFrom('texts'), topic)
    .select(({ fn }) => ['outcome', fn.countAll().as('count')])
    .groupBy('outcome')
    .execute();
  const countOf = (wanted) => Number(outcomes.find(({ outcome }) => outcome === wanted)?.count ?? 0);
  const failed = await onTopic(db.selectFrom('texts'), topic)
    .innerJoin('users', 'users.id', 'texts.userId')
    .select(['phone', 'dueAt'])
    .where('outcome', 'in', FAILED)
    .where('texts.userId', 'in', stillToReach)
    .where('phone', 'is not', null)
    .orderBy('phone')
    .execute();
  return {
    isSetUp: areTextsSetUp(config),
    waiting: countOf('waiting'),
    sent: countOf('sent'),
    failed: failed.length,
    failedPhones: failed.map(({ phone }) => phone),
    retryAt: failed.flatMap(({ dueAt }) => dueAt ?? []).sort()[0] ?? null,
  };
}
