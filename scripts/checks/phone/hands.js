import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { nameOf, roleOf, textOf, within } from './views.js';

const PATIENCE_MS = 30_000;
const QUIET_MS = 30;

const isModal = ({ name, props }) => /ModalHostView/.test(name) || props.accessibilityViewIsModal;
const isEnabled = ({ props }) => !props.accessibilityState?.disabled;
const isSpinner = ({ name }) => /ActivityIndicator|ProgressBar/.test(name);

/** What a person does with a launched app. Each step fails at once on a fault that the app has shown. */
export function handsOn(app) {
  const { views, seen, network } = app;
  const sheet = () => views.shown().findLast(isModal);
  const inReach = () => within(sheet() ?? views.shown()[0]);
  const text = () => textOf(views.shown()[0]);

  async function until(what, find) {
    for (const deadline = performance.now() + PATIENCE_MS; performance.now() < deadline; await pause(10)) {
      if (seen.faults.length > 0) assert.fail(`Waiting for ${what}: ${seen.faults.join('\n')}`);
      const found = await find();
      if (found) return found;
    }
    return assert.fail(`Never saw ${what}. The screen says: ${text()}`);
  }

  async function isAtRest() {
    const commits = views.commits();
    await pause(QUIET_MS);
    return commits === views.commits() && !network.isBusy() && !inReach().some(isSpinner);
  }

  return {
    ...app,
    until,
    sheet,
    text,
    settle: () => until('the screen at rest', isAtRest),
    see: (words) => until(`"${words}"`, () => text().includes(words)),
    headings: () =>
      inReach()
        .filter((node) => ['header', 'heading'].includes(roleOf(node)))
        .map(textOf),
    /** The names of the navigators' screens, outermost first. */
    screens: () => views.shown().flatMap(({ props }) => props.screenId ?? []),
    canPress: (name) => inReach().some((node) => roleOf(node) === 'button' && nameOf(node) === name),
    open: (path) => app.emit('url', { url: `ras://${path}` }),

    async press(name) {
      const isWanted = (node) => roleOf(node) === 'button' && nameOf(node).includes(name) && isEnabled(node);
      const find = () =>
        inReach().find((node) => isWanted(node) && nameOf(node) === name) ?? inReach().find(isWanted);
      views.dispatch(await until(`the button "${name}"`, find), 'topClick');
    },

    /** A sheet's cross comes before its other buttons, and a dialog's refusal after them. */
    async closeSheet(closeName) {
      function wayOut() {
        const buttons = inReach().filter((node) => roleOf(node) === 'button');
        const button = buttons.find((node) => nameOf(node) === closeName) ?? buttons.at(-1);
        return isEnabled(button) && button;
      }
      views.dispatch(await until('a way to close the sheet', wayOut), 'topClick');
    },

    async type(words) {
      const field = await until('a field', () => inReach().find(({ name }) => /TextInput/.test(name)));
      views.dispatch(field, 'topChange', { text: words, eventCount: 1 });
    },
  };
}
