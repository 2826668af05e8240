import { expect } from '@playwright/test';
import { addressOf, labelOf } from './stops.js';

const underWay = new WeakMap();
let visitors = 0;

async function isAtRest() {
  const anyShown = (selector) =>
    [...document.querySelectorAll(selector)].some(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const before = document.body.innerHTML;
  await document.fonts.ready;
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 80)));
  return (
    document.body.innerHTML === before &&
    document.getAnimations().every(({ playState }) => playState !== 'running') &&
    anyShown('[role="main"]') &&
    !anyShown('[role="progressbar"]:not([aria-valuenow])')
  );
}

function requestsUnderWay(page) {
  if (!underWay.has(page)) {
    const requests = new Set();
    const end = (request) => requests.delete(request);
    page.on('request', (request) => requests.add(request));
    underWay.set(page.on('requestfinished', end).on('requestfailed', end), requests);
  }
  return underWay.get(page);
}

/** Waits until a screen is drawn, nothing on it is loading, and it has stopped changing. */
export function settle(page) {
  const requests = requestsUnderWay(page);
  const isSettled = async () => requests.size === 0 && (await page.evaluate(isAtRest)) && requests.size === 0;
  return expect
    .poll(isSettled, { message: 'the screen settles', intervals: [20], timeout: 60_000 })
    .toBe(true);
}

/** Moves inside the running app, as the browser's Forward button does: loading it anew takes far longer. */
export async function goTo(page, address) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${address}`);
  await settle(page);
}

export async function arriveAt(page, stop, { records, language }) {
  const dialog = page.getByRole('dialog');
  if (await dialog.isVisible()) {
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'hidden' });
  }
  await goTo(page, stop.from ?? addressOf(stop, records));
  if (!stop.press) return;

  // A phone may ask for a code only once a minute.
  if (stop.typePhone) await page.getByRole('textbox').fill(`+7300400${String(++visitors).padStart(4, '0')}`);
  const name = await labelOf(stop.press, language);
  await page.getByRole('button', { name }).first().click();
  await (stop.from ? page.waitForURL(`**${addressOf(stop, records)}`) : dialog.waitFor());
  await settle(page);
}
