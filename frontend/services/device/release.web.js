import { HOUR_MS, SECOND_MS } from '@ras/rules/durations';
import { onForegroundChange } from './foreground';

const WORKER_URL = '/app/sw.js';
// The worker downloads the whole app, so it waits until the first screen has what it needs.
const REGISTER_DELAY_MS = 1.5 * SECOND_MS;
const IDLE_MS = 5 * SECOND_MS;

let lastInputAt = 0;

function isInUse() {
  const hasText = [...document.querySelectorAll('input:not([type=checkbox]), textarea')].some(
    ({ value }) => value,
  );
  return (
    hasText ||
    document.querySelector('[aria-modal], iframe:not([hidden])') ||
    Date.now() - lastInputAt < IDLE_MS
  );
}

function reloadWhenIdle() {
  if (isInUse()) setTimeout(reloadWhenIdle, SECOND_MS);
  else window.location.reload();
}

async function register() {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register(WORKER_URL);
  const check = () => registration.update().catch(() => {});
  onForegroundChange((foreground) => foreground && check());
  window.addEventListener('online', check);
  setInterval(check, HOUR_MS);
}

/** Installs the worker that starts the app offline, and reloads into a new release when nothing is lost by it. */
export function keepReleaseCurrent() {
  // Browsers offer service workers only over HTTPS and on localhost.
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;

  let hasWorker = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasWorker) reloadWhenIdle();
    hasWorker = true;
  });
  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(type, () => (lastInputAt = Date.now()), { capture: true, passive: true });
  }
  setTimeout(() => register().catch(() => {}), REGISTER_DELAY_MS);
}

export async function loadNewestRelease() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update().catch(() => {});
  // A worker that is still installing reloads the page when it takes over.
  if (!registration?.installing) window.location.reload();
}
