import { DAY_MS, MINUTE_MS } from './durations.js';
import { LIMITS } from './limits.js';

export const UPDATE_LIMITS = { text: 500, perPost: 50 };
export const DOCUMENT_LIMITS = { perPost: 5, bytes: 10 * 1024 * 1024, name: 120 };
export const CHOSEN_LIMITS = { apartments: 500, text: 3000 };
export const MEETING_NOTICE_DAYS = 10;

// Two parts of a Cyrillic text message.
const TEXT_MESSAGE_LENGTH = 134;
const SENDER_LENGTH = 30;
const BLANK = /\[([^[\]\n]+)\]/g;

function textProblem(text, limit) {
  if (text.trim() === '') return 'required';
  return [...text].length > limit ? 'too_long' : null;
}

function outageProblems({ service, startsAt, endsAt }) {
  const endsTooSoon = startsAt && Date.parse(endsAt) <= Date.parse(startsAt);
  return {
    service: !service && 'required',
    startsAt: !startsAt && 'required',
    endsAt: endsAt ? endsTooSoon && 'before_start' : 'required',
  };
}

/** `{ field: problem }`, empty for a post that may be saved. */
export function postProblems(post) {
  const problems = {
    title: textProblem(post.title, LIMITS.postTitle),
    body: textProblem(post.body, LIMITS.postBody),
    ...(post.kind === 'outage' && outageProblems(post)),
    textUnread: post.textUnread && !post.urgent && 'not_urgent',
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}

/** An outage may not be given times by which it is over when residents hear of it. */
export function endsBeforeItIsOut(before, post, now) {
  const isRetimed = ['kind', 'endsAt', 'publishAt'].some((name) => post[name] !== before[name]);
  const outAt = Math.max(now, Date.parse(post.publishAt) || 0);
  return post.kind === 'outage' && isRetimed && Date.parse(post.endsAt) <= outAt;
}

/** What is allowed but likely a mistake, about a start that is new or goes out at a new time. Null for nothing. */
export function startDoubt(before, post, now) {
  if (['kind', 'startsAt', 'publishAt'].every((name) => post[name] === before[name])) return null;
  const notice = Date.parse(post.startsAt) - Math.max(now, Date.parse(post.publishAt) || 0);
  if (post.kind === 'outage') return notice < -2 * DAY_MS ? 'began_long_ago' : null;
  if (notice < 0) return 'meeting_past';
  return notice < MEETING_NOTICE_DAYS * DAY_MS ? 'short_notice' : null;
}

/** The names of a template's blanks, written as `[name]`, each once. */
export const blanksIn = (text) => [...new Set(Array.from(text.matchAll(BLANK), (match) => match[1]))];

/** Other brackets, and blanks with no answer yet, stay as they are. */
export const fillBlanks = (text, answers) =>
  text.replace(BLANK, (blank, name) => (Object.hasOwn(answers, name) && answers[name].trim()) || blank);

function oneLine(text, length) {
  // eslint-disable-next-line no-control-regex
  const letters = [...text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim()];
  return letters.length > length ? `${letters.slice(0, length - 1).join('')}…` : letters.join('');
}

function whenText({ startsAt, endsAt }, utcOffsetMinutes) {
  const [start, end] = [startsAt, endsAt].map((instant) => {
    const local = instant && new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString();
    return local && { day: `${local.slice(8, 10)}.${local.slice(5, 7)}`, time: local.slice(11, 16) };
  });
  if (!start) return '';
  if (!end) return ` (${start.day} в ${start.time})`;
  if (start.day === end.day) return ` (${start.day} с ${start.time} до ${end.time})`;
  return ` (с ${start.day} ${start.time} до ${end.day} ${end.time})`;
}

/** The text message about an urgent post. A long title gives way to the time of an outage or a meeting. */
export function urgentText(post, { associationName, utcOffsetMinutes }) {
  const when = whenText(post, utcOffsetMinutes);
  const sender = oneLine(associationName, SENDER_LENGTH) || 'ТСЖ';
  return oneLine(`${sender}, срочно: ${post.title}`, TEXT_MESSAGE_LENGTH - when.length) + when;
}
