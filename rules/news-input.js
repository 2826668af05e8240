import { MINUTE_MS } from './durations.js';
import { LIMITS } from './limits.js';

export const UPDATE_LIMITS = { text: 500, perPost: 50 };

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
