import { outageState } from '@ras/rules/news';
import { formatDateTime, formatDay, formatMoment, formatRange, formatTime } from '../format';
import i18n from '../i18n';

const EXCERPT_LENGTH = 160;
const KIND_LOOKS = {
  notice: { icon: 'megaphone-outline', tone: 'brand' },
  meeting: { icon: 'people-outline', tone: 'info' },
  outage: { icon: 'construct-outline', tone: 'warning' },
};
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

export const lookOf = ({ kind, service }) => ({
  icon: SERVICE_ICONS[service] ?? KIND_LOOKS[kind].icon,
  tone: KIND_LOOKS[kind].tone,
});

export const postUrl = ({ id }) => `/news/${id}`;

export function excerptOf(text) {
  const letters = [
    ...text
      .slice(0, EXCERPT_LENGTH * 4)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}

/** `No hot water until 18:00`, and the like for the other states. */
export function outageHeadline(post, now) {
  const state = outageState(post, now);
  const phrase = state === 'near' ? 'planned' : state;
  return i18n.t(`news:outage.${post.service}.${phrase}`, { time: formatMoment(post.endsAt, now) });
}

/** When a meeting starts, or from when to when an outage lasts. */
export function eventTime({ kind, startsAt, endsAt, restoredAt }, now) {
  if (kind === 'meeting') return `${formatDay(startsAt, { weekday: true, now })}, ${formatTime(startsAt)}`;
  return formatRange(startsAt, restoredAt > startsAt ? restoredAt : endsAt, now);
}

export function updateHeadline({ restored, endsAt }) {
  if (restored) return i18n.t('news:update.restored');
  return endsAt ? i18n.t('news:update.newEnd', { time: formatDateTime(endsAt) }) : i18n.t('news:update.note');
}

export const entrancesText = (entrances) =>
  entrances
    ? i18n.t(entrances.length > 1 ? 'news:entrances' : 'entrance', { number: entrances.join(', ') })
    : i18n.t('news:wholeBuilding');
