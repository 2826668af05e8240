import { usePreferences } from '@/stores/preferences';

export const CATEGORY_URLS = {
  news: '/news',
  meters: '/meters',
  bills: '/bills',
  requests: '/requests',
  chat: '/chat',
};

const QUIET_FROM_HOUR = 22;
const QUIET_UNTIL_HOUR = 8;

export const isMuted = (category) => usePreferences.getState().mutedCategories.includes(category);

/** `news:7` also covers `news:7:2`, so that one id can stand for a group. */
export const covers = (id, otherId) => otherId === id || otherId.startsWith(`${id}:`);

/** Night is judged in the phone's zone, since that is where its owner sleeps. */
export function channelAt(serverTime, urgent) {
  if (urgent) return 'urgent';
  const hour = new Date(serverTime).getHours();
  return hour >= QUIET_FROM_HOUR || hour < QUIET_UNTIL_HOUR ? 'quiet' : 'usual';
}
