function installRecorder(startingPermission) {
  // A new tab's blank page has neither storage nor service workers.
  if (!window.isSecureContext) return;
  const KEY = 'recorded-notification-permission';
  const shown = [];
  const record = (title, { body, tag, data } = {}) => window.recordNotification({ title, body, tag, data });

  window.Notification = class extends EventTarget {
    static get permission() {
      return localStorage.getItem(KEY) ?? startingPermission;
    }

    static async requestPermission() {
      if (this.permission === 'default') localStorage.setItem(KEY, 'granted');
      return this.permission;
    }

    constructor(title, options) {
      super();
      Object.assign(this, options, { title });
      this.addEventListener('click', (event) => this.onclick?.(event));
      if (Notification.permission !== 'granted') return;
      shown.push(this);
      record(title, options);
    }

    close() {}
  };
  ServiceWorkerRegistration.prototype.showNotification = async (title, options) => {
    if (Notification.permission !== 'granted') throw new TypeError('No notification permission');
    await record(title, options);
  };
  window.tapNotification = () => shown.at(-1).dispatchEvent(new Event('click'));
}

/** Headless Chromium shows no notifications, so the page gets a Notification that reports here. */
export async function recordNotifications(context, permission) {
  const notifications = [];
  await context.exposeFunction('recordNotification', (notification) => notifications.push(notification));
  await context.addInitScript(installRecorder, permission);
  return notifications;
}

export const tapLastNotification = (page) => page.evaluate(() => window.tapNotification());
