import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { button } from './locators.js';
import { hearsEvents } from './notifications.js';

export const rowsOf = (page) => page.getByTestId('post-row').filter({ visible: true });

export const shownText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** A recycling list keeps its rows in no order in the page, so this goes by where they are drawn. */
export const drawnTitles = (page) =>
  rowsOf(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.split('\n').find((line) => /[\p{L}\d]/u.test(line))),
  );

export const expectTitles = (page, titles) => expect.poll(() => drawnTitles(page)).toEqual(titles);

export const expectUnread = (page, count) =>
  expect(page.getByRole('tab', { name: /^News/ })).toHaveAccessibleName(
    count ? new RegExp(`\\b${count}\\b`) : 'News',
  );

export const storedText = (page) => page.evaluate(() => Object.values(localStorage).join());

/** Resolves once the app follows the event feed and has stored its news, so that what comes next is new to it. */
export async function inStep(page) {
  await hearsEvents(page);
  await page.waitForFunction(() =>
    ['"recent"', '"unread"'].every((name) => Object.keys(localStorage).some((key) => key.includes(name))),
  );
}

export const setHidden = (page, hidden) =>
  page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

export const scrollFeed = (page, by) =>
  page.getByTestId('feed').evaluate((list, pixels) => (list.scrollTop += pixels), by);

export async function chooseFile(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: name.endsWith('.png') ? 'image/png' : 'application/pdf', buffer });
}

export async function downloaded(page, label) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  const file = await download;
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

export async function restartOffline(page, path) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.network.goOffline();
  await page.goto('about:blank');
  await page.visit(path);
}
