import { reportCrash } from './crash-reports';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' };
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const presented = new Map();
const timers = new Map();
const tapListeners = new Set();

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

export async function dismiss(id) {
  presented.get(id)?.close();
  presented.delete(id);
}

export async function present({ id, title, body, channel, data }) {
  // The tag makes the browser show one, however many tabs raise it.
  const options = {
    body,
    data,
    tag: id,
    silent: channel === 'quiet',
    requireInteraction: channel === 'urgent',
  };
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    dismiss(id);
    tapListeners.forEach((listener) => listener(data));
  };
  presented.set(id, notification);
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

export const listPresented = async () => [...presented].map(([id, { data }]) => ({ id, data: data ?? {} }));
export const listScheduled = async () => [...timers.keys()];
export const setBadge = async (count) => navigator.setAppBadge?.(count);

export function onTap(listener) {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
