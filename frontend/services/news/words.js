import { isOutageOver, latestNote, outageState } from '@ras/rules/news';
import { formatDateTime, formatDay, formatMoment, formatRange, formatTime } from '../format';
import i18n from '../i18n';

const EXCERPT_LENGTH = 160;
const GREETING = /^(?:Уважаемые|Дорогие|Dear) [^\s,]+(?: [^\s,]+)?[!,] *\n\s*(?=\S)/;
const KIND_LOOKS = {
  notice: { icon: 'megaphone-outline', tone: 'brand' },
  meeting: { icon: 'people-outline', tone: 'info' },
  outage: { icon: 'construct-outline', tone: 'warning' },
};
const UNKNOWN_LOOK = { icon: 'newspaper-outline', tone: 'neutral' };
const SERVICE_ICONS = {
  hot_water: 'water',
  cold_water: 'water-outline',
  electricity: 'flash-outline',
  heating: 'thermometer-outline',
  gas: 'flame-outline',
  lift: 'swap-vertical-outline',
};

export const OUTAGE_TONES = {
  planned: 'warning',
  near: 'warning',
  running: 'danger',
  ended: 'neutral',
  restored: 'brand',
};

export function lookOf({ kind, service }) {
  const { icon, tone } = KIND_LOOKS[kind] ?? UNKNOWN_LOOK;
  return { icon: SERVICE_ICONS[service] ?? icon, tone };
}

export const kindName = (kind) => i18n.t([`news:kinds.${kind}`, 'unknownValue']);

export const postUrl = ({ id }) => `/news/${id}`;

/** A text without a greeting on a line of its own, which would fill a short excerpt. */
export const gistOf = (body) => body.replace(GREETING, '');

export function excerptOf(text) {
  const letters = [
    ...text
      .slice(0, EXCERPT_LENGTH * 4)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}

export const outagePhrase = ({ service }, state) =>
  i18n.t([service, 'other'].map((name) => `news:outage.${name}.${state === 'near' ? 'planned' : state}`));

function outageTime({ startsAt, endsAt, restoredAt }, state, now) {
  if (state === 'running') return i18n.t('news:until', { time: formatMoment(endsAt, now) });
  if (state === 'restored') return i18n.t('news:since', { time: formatMoment(restoredAt, now) });
  return formatRange(startsAt, endsAt, now);
}

/** What every screen says of an outage or a meeting, such as `No hot water` and `until 18:00`. Null for others. */
export function eventWords(post, now) {
  const state = outageState(post, now);
  if (state)
    return { what: outagePhrase(post, state), when: outageTime(post, state, now), tone: OUTAGE_TONES[state] };
  if (post.kind !== 'meeting' || !post.startsAt) return null;
  const when = `${formatDay(post.startsAt, { weekday: true, now })}, ${formatTime(post.startsAt)}`;
  return { what: kindName(post.kind), when, tone: lookOf(post).tone };
}

/** The line under a notification's title. It tells the post's state now, whatever led to it. */
export function summaryOf(post, now) {
  const event = eventWords(post, now);
  const joint = ['running', 'restored'].includes(outageState(post, now)) ? ' ' : ': ';
  const parts = [
    post.urgent && !isOutageOver(post, now) && i18n.t('news:urgent'),
    event && event.what + joint + event.when,
    post.updates.length > 0 ? latestNote(post) : gistOf(post.body),
  ];
  return excerptOf(parts.filter(Boolean).join('. '));
}

export function updateHeadline({ restored, endsAt }) {
  if (restored) return i18n.t('news:update.restored');
  return endsAt ? i18n.t('news:update.newEnd', { time: formatDateTime(endsAt) }) : i18n.t('news:update.note');
}

export const isForEveryone = (post) => !post.entrances && !post.isForChosen;

/** Only a manager is sent the `apartmentList`. */
export function audienceText(post) {
  const { entrances, isForChosen, apartmentList: list } = post;
  if (isForEveryone(post)) return i18n.t('news:wholeBuilding');
  const parts = [
    entrances &&
      i18n.t(entrances.length > 1 ? 'news:entrances' : 'entrance', { number: entrances.join(', ') }),
    isForChosen && (list ? i18n.t('news:apartments', { list }) : i18n.t('news:chosenApartments')),
  ];
  return parts.filter(Boolean).join(' · ');
}
