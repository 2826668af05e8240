import { dismiss } from '@/stores/feedback';
import { usePreferences } from '@/stores/preferences';
import { usePush } from '@/stores/push';
import { useClock } from '../clock';
import { onForegroundChange } from '../device/foreground';
import { setBadge } from '../device/notifications';
import { getMe, onMeChange } from '../me';
import { forgetNotifications } from './delivery';
import { readPermission } from './index';
import { applyReminders, cancelReminders } from './reminders';

// A launcher or browser with no badges refuses, and the counts in the app remain.
const showBadge = (me) => setBadge((me?.unreadNews ?? 0) + (me?.unreadMessages ?? 0)).catch(() => {});

/** Keeps the badge, the permission and the reminders current, until the returned functions are called. */
export function keepPushCurrent() {
  showBadge(getMe());
  return [
    onMeChange(showBadge),
    onForegroundChange((foreground) => foreground && readPermission()),
    usePush.subscribe(() => {
      applyReminders();
      showBadge(getMe());
    }),
    usePreferences.subscribe(applyReminders),
    useClock.subscribe(applyReminders),
  ];
}

export const clearPush = () =>
  Promise.all([forgetNotifications(), dismiss('banner'), cancelReminders(), showBadge(null)]);
