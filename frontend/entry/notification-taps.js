// Runs in the service worker, which alone hears a tap on a notification.
async function openApp({ data }) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`/app${data.url ?? '/'}`);
  tab.postMessage({ tapped: data });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification));
});
