import { createMutex } from '@ras/rules/support/mutex';
import { usePush } from '@/stores/push';
import { useSession } from '@/stores/session';
import { serverNow, toPhoneTime } from '../clock';
import { reportCrash } from '../device/crash-reports';
import * as device from '../device/notifications';
import { channelAt, covers, isMuted } from './policy';

// iOS keeps 64 pending notifications in all.
const MOST_PER_GROUP = 12;

const inTurn = createMutex();
const wanted = new Map();
const applied = new Map();

const rootOf = (group) => `reminder:${group}`;

function planOf(group) {
  const { userId } = useSession.getState();
  if (!userId || isMuted(group) || usePush.getState().permission !== 'granted') return [];
  return (wanted.get(group) ?? [])
    .map((reminder) => ({ ...reminder, at: new Date(reminder.at).getTime() }))
    .filter(({ at }) => at > serverNow())
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PER_GROUP)
    .map(({ id, at, title, body, url }) => ({
      id: `${rootOf(group)}:${id}`,
      title,
      body,
      channel: channelAt(at),
      data: { url, userId },
      phoneTime: toPhoneTime(at),
    }));
}

async function apply(group) {
  const plan = planOf(group);
  if (applied.get(group) === JSON.stringify(plan)) return;
  applied.delete(group);
  for (const id of await device.listScheduled()) {
    if (covers(rootOf(group), id) && !plan.some((reminder) => reminder.id === id))
      await device.unschedule(id);
  }
  for (const reminder of plan) await device.schedule(reminder, reminder.phoneTime);
  applied.set(group, JSON.stringify(plan));
}

/** Schedules again after a change of the toggles, the permission or the clock. */
export function applyReminders() {
  return inTurn(async () => {
    if (usePush.getState().permission === null) return;
    for (const group of wanted.keys()) await apply(group);
  }).catch(reportCrash);
}

/** `group` is the category whose toggle governs these reminders. Each `at` is in server time. */
export function replaceReminders(group, reminders) {
  wanted.set(group, reminders);
  return applyReminders();
}

export function cancelReminders() {
  wanted.clear();
  return inTurn(async () => {
    applied.clear();
    for (const id of await device.listScheduled()) await device.unschedule(id);
  });
}
