function installRecorder(startingPermission) {
  // A new tab's blank page has neither storage nor service workers.
  if (!window.isSecureContext) return;
  const KEY = 'recorded-notification-permission';
  const tray = new Map();

  // As in Chrome for Android.
  window.Notification = class {
    static get permission() {
      return localStorage.getItem(KEY) ?? startingPermission;
    }

    static async requestPermission() {
      if (this.permission === 'default') localStorage.setItem(KEY, 'granted');
      return this.permission;
    }

    constructor() {
      throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
    }
  };
  Object.assign(ServiceWorkerRegistration.prototype, {
    async showNotification(title, { body, tag, data }) {
      if (Notification.permission !== 'granted') throw new TypeError('No notification permission');
      tray.set(tag, { tag, data, close: () => tray.delete(tag) });
      await window.recordNotification({ title, body, tag, data });
    },
    getNotifications: async ({ tag } = {}) => [...tray.values()].filter((shown) => !tag || shown.tag === tag),
  });
}

/** Headless Chromium shows no notifications, so the page gets a tray that reports here. */
export async function recordNotifications(context, permission) {
  const notifications = [];
  await context.exposeFunction('recordNotification', (notification) => notifications.push(notification));
  await context.addInitScript(installRecorder, permission);
  return notifications;
}

export const workerReady = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Until the app has its place in the event feed, it refetches what happens but raises no notification. */
export const hearsEvents = (page) =>
  page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, text]) => key.endsWith('checkpoint') && JSON.parse(text).cursor !== null,
    ),
  );

/** Tells the real service worker of a tap. */
export function tapLastNotification(page) {
  const [worker] = page.context().serviceWorkers();
  return worker.evaluate((data) => {
    // A tap that no person made may not focus a window.
    const tap = { notification: { data, close() {} }, waitUntil: (work) => work.catch(() => {}) };
    self.dispatchEvent(Object.assign(new Event('notificationclick'), tap));
  }, page.notifications.at(-1).data);
}
