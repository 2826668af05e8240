import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ras/rules/durations';
import { onForegroundChange } from './foreground';

const WORKER_URL = '/app/sw.js';
// The worker downloads the whole app, so it waits until the first screen has what it needs.
const REGISTER_DELAY_MS = 1.5 * SECOND_MS;
const IDLE_MS = 5 * SECOND_MS;

let lastInputAt = 0;
let nextCheck;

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

/** An install fails on a file that is not ours. A first one then leaves no registration, so this makes it again. */
async function check() {
  clearTimeout(nextCheck);
  const { serviceWorker } = navigator;
  nextCheck = setTimeout(check, serviceWorker.controller ? HOUR_MS : MINUTE_MS);
  await serviceWorker
    .register(WORKER_URL)
    .then((registration) => registration.active && registration.update())
    .catch(() => {});
}

function startChecking() {
  onForegroundChange((foreground) => foreground && check());
  window.addEventListener('online', check);
  check();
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
  setTimeout(startChecking, REGISTER_DELAY_MS);
}

export async function loadNewestRelease() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update().catch(() => {});
  // A worker that is still installing reloads the page when it takes over.
  if (!registration?.installing) window.location.reload();
}
