import { eventEnd, standingUpdates } from '@ras/rules/news';
import { appAddress } from '../building/address';
import { addToCalendar } from '../calendar';
import { shareText } from '../device/sharing';
import { formatDate, formatTime } from '../format';
import i18n from '../i18n';
import { audienceText, isForEveryone, outagePhrase } from './words';

// A messenger takes about 4,000 characters, and the link must fit too.
const SHARED_LENGTH = 3000;
const ALARM_MINUTES = { outage: 60, meeting: 24 * 60 };

const linkTo = (post, settings) => appAddress(settings, `news/${post.id}`);

// Paper and pasted text are read days later, so they never say "today" or "tomorrow".
const fullTime = (instant) => `${formatDate(instant, { year: true })}, ${formatTime(instant)}`;

/** What, when and for whom, a line each. */
export function lastingFacts(post) {
  const { kind, startsAt, endsAt, restoredAt } = post;
  const outage = () =>
    restoredAt
      ? [outagePhrase(post, 'restored'), i18n.t('news:since', { time: fullTime(restoredAt) })]
      : [
          outagePhrase(post, 'planned'),
          i18n.t('news:from', { time: fullTime(startsAt) }),
          i18n.t('news:until', { time: fullTime(endsAt) }),
        ];
  const when = kind === 'outage' ? outage() : [startsAt && fullTime(startsAt)];
  return [...when, !isForEveryone(post) && audienceText(post)].filter(Boolean).join('\n');
}

export function lastingText(post) {
  const notes = standingUpdates(post).filter(({ text }) => text);
  const names = (post.files ?? []).map(({ name }) => name).join(', ');
  return [
    post.body,
    ...notes.map(({ at, text }) => `${fullTime(at)}: ${text}`),
    names && i18n.t('news:documents.inApp', { names }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function messengerText(post, settings) {
  const letters = [...[post.title, lastingFacts(post), lastingText(post)].filter(Boolean).join('\n\n')];
  const text = letters.slice(0, SHARED_LENGTH).join('') + (letters.length > SHARED_LENGTH ? '…' : '');
  return `${text}\n\n${linkTo(post, settings)}`;
}

/** Gives the words of a toast if the text was only copied. */
export async function sharePost(post, settings) {
  const { copied } = await shareText(messengerText(post, settings));
  return copied ? i18n.t('news:copied') : undefined;
}

export const addPostToCalendar = (post, settings) =>
  addToCalendar({
    name: `${post.kind}-${post.startsAt.slice(0, 10)}`,
    uid: post.id,
    title: post.title,
    description: messengerText(post, settings),
    url: linkTo(post, settings),
    start: post.startsAt,
    end: eventEnd(post),
    alarmMinutes: ALARM_MINUTES[post.kind],
  });
