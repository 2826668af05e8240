import i18n from '../i18n';
import { CATEGORY_URLS } from './policy';

export const SUMMARY_ID = 'summary';

function sharedValue(notifications, field) {
  const [first, ...rest] = notifications.map((notification) => notification[field]);
  return rest.every((value) => value === first) ? first : undefined;
}

function countsByCategory(notifications) {
  return Object.keys(CATEGORY_URLS)
    .map((name) => [name, notifications.filter(({ category }) => category === name).length])
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${i18n.t(`push:categories.${name}`)}: ${count}`)
    .join(' · ');
}

const memberOf = ({ id, category, url, urgent, title }) => ({
  id,
  category,
  url,
  ...(urgent && { urgent, title }),
});

/** One notification for a backlog. It quotes the newest urgent one, which must not drown in a count. */
export function summarise(notifications) {
  const urgent = notifications.filter((notification) => notification.urgent).at(-1);
  const category = sharedValue(notifications, 'category');
  return {
    id: SUMMARY_ID,
    category,
    title: i18n.t('push:summary', { count: notifications.length }),
    body: [urgent?.title, countsByCategory(notifications)].filter(Boolean).join('\n'),
    url: sharedValue(notifications, 'url') ?? CATEGORY_URLS[category] ?? '/',
    urgent: Boolean(urgent),
    members: notifications.map(memberOf),
    quoted: urgent?.id,
  };
}
