import { isPinned } from '@ras/rules/news';
import { blanksIn, fillBlanks, postProblems } from '@ras/rules/news-input';
import { formatTime, toDate, toInstant } from '../format';

// The editor holds an instant as a moment, `{ date, time }` on the building's clock, since either half may be empty.
const NO_MOMENT = { date: '', time: '' };

export const momentOf = (instant) =>
  instant ? { date: toDate(instant), time: formatTime(instant) } : NO_MOMENT;
export const instantOf = ({ date, time }) => (date && time ? toInstant(date, time) : null);

export const TEMPLATES = {
  hotWater: { kind: 'outage', service: 'hot_water' },
  accident: { kind: 'outage', service: 'cold_water', urgent: true },
  lift: { kind: 'outage', service: 'lift' },
  meeting: { kind: 'meeting', pinned: true },
  parking: { kind: 'notice' },
};

/** The editor's values for a post, or for a new one. */
export function formOf(post, now) {
  const pinned = Boolean(post && isPinned(post, now));
  return {
    kind: post?.kind ?? 'notice',
    title: post?.title ?? '',
    body: post?.body ?? '',
    answers: {},
    imageKey: post?.imageKey ?? null,
    photos: [],
    service: post?.service ?? null,
    startsAt: momentOf(post?.startsAt),
    endsAt: momentOf(post?.endsAt),
    urgent: post?.urgent ?? false,
    textUnread: post?.textUnread ?? false,
    pinned,
    pinEnds: pinned && post.pinnedUntil !== null,
    pinnedUntil: momentOf(pinned && post.pinnedUntil),
    entrances: post?.entrances ?? null,
    later: Boolean(post?.publishAt),
    publishAt: momentOf(post?.publishAt),
    notify: false,
  };
}

export const templateValues = (name, { title, body }) => ({
  urgent: false,
  pinned: false,
  ...TEMPLATES[name],
  title,
  body,
  answers: Object.fromEntries(blanksIn(`${title}\n${body}`).map((blank) => [blank, ''])),
});

/** The template's blanks that are still in the text. */
export const openBlanks = ({ title, body, answers }) =>
  blanksIn(`${title}\n${body}`).filter((blank) => Object.hasOwn(answers, blank));

/** What the server is sent for these values. */
export function fieldsOf(form) {
  const isOutage = form.kind === 'outage';
  return {
    kind: form.kind,
    title: fillBlanks(form.title, form.answers).trim(),
    body: fillBlanks(form.body, form.answers).trim(),
    imageKey: form.imageKey,
    service: isOutage ? form.service : null,
    startsAt: form.kind === 'notice' ? null : instantOf(form.startsAt),
    endsAt: isOutage ? instantOf(form.endsAt) : null,
    urgent: form.urgent,
    textUnread: form.urgent && form.textUnread,
    pinned: form.pinned,
    pinnedUntil: form.pinned && form.pinEnds ? instantOf(form.pinnedUntil) : null,
    entrances: form.entrances,
    publishAt: form.later ? instantOf(form.publishAt) : null,
  };
}

/** Only what the manager changed is sent, so an edit never undoes someone else's. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );

function futureProblem(instant, earliest, problem) {
  if (!instant) return 'required';
  return Date.parse(instant) <= earliest && problem;
}

/** `{ field: problem }`: the server's own rules, and those that only someone at a form can act on. */
export function formProblems(form, now) {
  const fields = fieldsOf(form);
  const goesOutAt = Math.max(now, Date.parse(fields.publishAt) || 0);
  const isHalfFilled =
    form.kind === 'meeting' && !fields.startsAt && (form.startsAt.date || form.startsAt.time);
  const problems = {
    answers: openBlanks(form).some((blank) => !form.answers[blank].trim()) && 'required',
    startsAt: isHalfFilled && 'required',
    entrances: form.entrances?.length === 0 && 'no_entrance',
    pinnedUntil:
      form.pinned && form.pinEnds && futureProblem(fields.pinnedUntil, goesOutAt, 'before_publishing'),
    publishAt: form.later && futureProblem(fields.publishAt, now, 'past'),
    ...postProblems(fields),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
