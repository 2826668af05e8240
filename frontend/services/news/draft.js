import { eventEnd, isEventAhead, isPinned, restorationAfterEdit } from '@ras/rules/news';
import { blanksIn, CHOSEN_LIMITS, endsBeforeItIsOut, fillBlanks, postProblems } from '@ras/rules/news-input';
import { toDate, toInstant, toTime } from '../format';

// The editor holds an instant as a moment, `{ date, time }` on the building's clock, since either half may be empty.
const NO_MOMENT = { date: '', time: '' };
const WHOLE_MOMENT = /^\d{4}-\d\d-\d\d \d\d:\d\d$/;
const MOMENTS = ['startsAt', 'endsAt', 'pinnedUntil', 'publishAt'];

export const momentOf = (instant) => (instant ? { date: toDate(instant), time: toTime(instant) } : NO_MOMENT);
export const instantOf = ({ date, time }) =>
  WHOLE_MOMENT.test(`${date} ${time}`) ? toInstant(date, time) : null;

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
  const pinFollows = !pinned || (post.pinnedUntil !== null && post.pinnedUntil === eventEnd(post));
  const pinEnds = pinned && post.pinnedUntil !== null && !pinFollows;
  return {
    kind: post?.kind ?? 'notice',
    title: post?.title ?? '',
    body: post?.body ?? '',
    answers: {},
    imageKey: post?.imageKey ?? null,
    photos: [],
    files: post?.files ?? [],
    service: post?.service ?? null,
    startsAt: momentOf(post?.startsAt),
    endsAt: momentOf(post?.endsAt),
    urgent: post?.urgent ?? false,
    textUnread: post?.textUnread ?? false,
    pinned,
    pinFollows,
    pinEnds,
    pinnedUntil: momentOf(pinEnds && post.pinnedUntil),
    entrances: post?.entrances ?? null,
    apartmentList: post?.apartmentList ?? null,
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

function eventOf(form) {
  const isOutage = form.kind === 'outage';
  return {
    kind: form.kind,
    service: isOutage ? form.service : null,
    startsAt: form.kind === 'notice' ? null : instantOf(form.startsAt),
    endsAt: isOutage ? instantOf(form.endsAt) : null,
  };
}

/** What the server is sent for these values. */
export function fieldsOf(form) {
  return {
    ...eventOf(form),
    title: fillBlanks(form.title, form.answers).trim(),
    body: fillBlanks(form.body, form.answers).trim(),
    imageKey: form.imageKey,
    fileKeys: form.files.map(({ key }) => key),
    urgent: form.urgent,
    textUnread: form.urgent && form.textUnread,
    pinned: form.pinned,
    // Left out, it ends with the meeting or the outage.
    pinnedUntil: form.pinEnds ? instantOf(form.pinnedUntil) : form.pinFollows ? undefined : null,
    entrances: form.entrances,
    apartmentList: form.apartmentList,
    publishAt: form.later ? instantOf(form.publishAt) : null,
  };
}

// The fields that a value of the form decides, where they are not just the one of its own name.
const FIELDS_DECIDED_BY = {
  kind: ['kind', 'service', 'startsAt', 'endsAt'],
  answers: ['title', 'body'],
  photos: ['imageKey'],
  files: ['fileKeys'],
  urgent: ['urgent', 'textUnread'],
  pinned: ['pinned', 'pinnedUntil'],
  pinFollows: ['pinnedUntil'],
  pinEnds: ['pinnedUntil'],
  later: ['publishAt'],
};

export const editedFields = (edited) => edited.flatMap((name) => FIELDS_DECIDED_BY[name] ?? name);

/** The post that saving these values would make of `post`. An instant that the form didn't move keeps its seconds. */
export function postOf(form, post, now) {
  const fields = fieldsOf(form);
  for (const name of MOMENTS) {
    if (fields[name] && fields[name] === instantOf(momentOf(post?.[name]))) fields[name] = post[name];
  }
  const made = {
    updates: [],
    ...post,
    ...fields,
    files: form.files,
    isForChosen: form.apartmentList !== null,
  };
  made.restoredAt = restorationAfterEdit(post ?? {}, made);
  if (made.pinnedUntil === undefined) made.pinnedUntil = isEventAhead(made, now) ? eventEnd(made) : null;
  return made;
}

function futureProblem(instant, earliest, problem) {
  if (!instant) return 'required';
  return Date.parse(instant) <= earliest && problem;
}

function listProblem(text) {
  if (text === null) return null;
  return text.trim() === '' ? 'no_apartment' : text.length > CHOSEN_LIMITS.text && 'too_long';
}

/** `{ field: problem }`: the server's own rules, and those that only someone at a form can act on. */
export function formProblems(form, post, now) {
  const made = postOf(form, post, now);
  const goesOutAt = Math.max(now, Date.parse(made.publishAt) || 0);
  const isHalfFilled =
    form.kind === 'meeting' && !made.startsAt && (form.startsAt.date || form.startsAt.time);
  const fromRules = postProblems(made);
  const problems = {
    answers: openBlanks(form).some((blank) => !form.answers[blank].trim()) && 'required',
    ...fromRules,
    startsAt: fromRules.startsAt ?? (isHalfFilled && 'required'),
    endsAt:
      fromRules.endsAt ??
      (endsBeforeItIsOut(post ?? {}, made, now) && (form.later ? 'over_by_then' : 'over')),
    entrances: form.entrances?.length === 0 && 'no_entrance',
    apartmentList: listProblem(form.apartmentList),
    pinnedUntil:
      form.pinned && form.pinEnds && futureProblem(made.pinnedUntil, goesOutAt, 'before_publishing'),
    publishAt: form.later && (post?.publishedAt ? 'already_out' : futureProblem(made.publishAt, now, 'past')),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
