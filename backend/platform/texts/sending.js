import { MINUTE_MS, SECOND_MS } from '@ras/rules/durations';
import { instant } from '../time.js';
import { areTextsSetUp, onTopic } from './queue.js';

// People are claimed a few at a time, so that a change of mind still stops the rest.
const BATCH = 20;
// The server starts listening only after its jobs have run once. The next run goes on from here.
const RUN_MS = 5 * SECOND_MS;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

// Nothing is ever due further ahead than a retry, unless the clock was wrong then.
const dueTexts = (db, kind) =>
  db
    .selectFrom('texts')
    .where('texts.kind', '=', kind)
    .where((eb) => eb('dueAt', '<=', instant()).or('dueAt', '>', instant(Date.now() + RETRY_AFTER_MS)));

const ofPeople = (query, topic, people) =>
  onTopic(query, topic).where(
    'texts.userId',
    'in',
    people.map(({ userId }) => userId),
  );

/** A text is recorded before it is sent, so neither a crash nor a second instance can send it twice. */
async function claimBatch(tx, topic, compose, outcome) {
  const due = await dueTexts(tx, topic.kind)
    .innerJoin('users', 'users.id', 'texts.userId')
    .select(['userId', 'phone', 'doubts', 'retryUntil'])
    .where('subject', '=', topic.subject)
    .limit(BATCH)
    .execute();
  if (due.length === 0) return null;
  const textOf = await compose(
    tx,
    topic.subject,
    due.map(({ userId }) => userId),
  );
  const composed = due.map((person) => ({ ...person, text: person.phone && textOf(person.userId) }));
  const wanted = composed.filter(({ text }) => text);
  const needless = composed.filter(({ text }) => !text);
  if (needless.length > 0) {
    // Whoever may have had the text stays on record, so that they are not queued again.
    await ofPeople(tx.deleteFrom('texts'), topic, needless).where('doubts', '=', 0).execute();
    await ofPeople(tx.updateTable('texts'), topic, needless).set({ dueAt: null }).execute();
  }
  if (wanted.length > 0)
    await ofPeople(tx.updateTable('texts'), topic, wanted).set({ outcome, dueAt: null }).execute();
  return wanted;
}

/**
 * A text that surely did not go out is tried for an hour. One that the gateway seemed to refuse may have arrived
 * all the same, so it is tried once more. After any other failure it is not repeated.
 */
function afterFailure({ doubts, retryUntil }, { outcome }) {
  const isSure = outcome === 'unsent';
  const mayRetry = instant() < retryUntil && doubts === 0 && outcome !== 'unknown';
  return {
    outcome: isSure && doubts === 0 ? 'unsent' : 'unknown',
    doubts: doubts + Number(!isSure),
    dueAt: mayRetry ? instant(Date.now() + RETRY_AFTER_MS) : null,
  };
}

/**
 * Sends the queued texts of one kind; call it from a job. `compose(tx, subject, userIds)` is asked just before
 * each batch, retries too, and gives `(userId) => text`, or nothing for a person who no longer needs one.
 */
export async function sendQueuedTexts({ db, write, sms, config }, kind, compose) {
  const stopAt = performance.now() + RUN_MS;
  const outcome = areTextsSetUp(config) ? 'sent' : 'logged';

  const send = (topic, person) =>
    sms
      .send({ phone: person.phone, text: person.text })
      .catch((error) =>
        write((tx) =>
          ofPeople(tx.updateTable('texts'), topic, [person]).set(afterFailure(person, error)).execute(),
        ),
      );

  for (const { subject } of await dueTexts(db, kind).select('subject').distinct().execute()) {
    const topic = { kind, subject };
    do {
      const people = await write((tx) => claimBatch(tx, topic, compose, outcome));
      if (!people) break;
      await Promise.all(people.map((person) => send(topic, person)));
    } while (performance.now() < stopAt);
  }
}
