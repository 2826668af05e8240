import { reportCrash } from './crash-reports';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' };
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map();

export const createChannels = async () => {};

// Safari on a phone has no Notification API.
export const getPermission = async () => PERMISSIONS[window.Notification?.permission] ?? 'unavailable';

export async function requestPermission() {
  await window.Notification?.requestPermission();
  return getPermission();
}

/** Browsers show the prompt only in answer to a click. */
export function whenPromptFits(prompt) {
  window.addEventListener('click', prompt, { once: true, capture: true });
  return () => window.removeEventListener('click', prompt, { capture: true });
}

const inTray = async (filter) =>
  (await (await navigator.serviceWorker?.getRegistration())?.getNotifications?.(filter)) ?? [];

export async function dismiss(id) {
  for (const notification of await inTray({ tag: id })) notification.close();
}

/** Only a service worker may notify on Android. entry/notification-taps.js hears the tap. */
export async function present({ id, title, body, channel, data }) {
  const worker = await navigator.serviceWorker?.getRegistration();
  // At a first visit it may still be installing, and then the unread counts must do.
  if (!worker?.active) return;
  await worker.showNotification(title, {
    body,
    data,
    icon: '/app/icons/192.png',
    // The tag makes the browser show one, however many tabs raise it.
    tag: id,
    silent: channel === 'quiet',
    requireInteraction: channel === 'urgent',
  });
}

export async function unschedule(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A browser can remind only while its tab stays open. */
export async function schedule(notification, phoneTime) {
  await unschedule(notification.id);
  const delay = phoneTime - Date.now();
  if (delay > LONGEST_TIMER_MS) return;
  const fire = () => present(notification).catch(reportCrash);
  timers.set(notification.id, setTimeout(fire, delay));
}

export const listPresented = async () =>
  (await inTray()).map(({ tag, title, body, data }) => ({ id: tag, title, body, data: data ?? {} }));
export const listScheduled = async () => [...timers.keys()];
export const setBadge = async (count) => navigator.setAppBadge?.(count);

export function onTap(listener) {
  const hear = ({ data }) => data?.tapped && listener(data.tapped);
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}
