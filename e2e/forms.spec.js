import { readdirSync, readFileSync } from 'node:fs';
import building from './forms/building.js';
import imports from './forms/imports.js';
import meters from './forms/meters.js';
import money from './forms/money.js';
import news from './forms/news.js';
import requests from './forms/requests.js';
import { expect, test } from './support/index.js';
import { button, doubleTap, press } from './support/locators.js';

/*
 * A row names the `file` that calls useServerForm, the `call` that the form makes and its `button`. `arrange` fills the
 * form in and gives the `page`, `edit()`, a `storedText` of the first values, and `countStored()`, which is 1 once
 * they are stored. `confirm` is the button of a question that comes first, and `use` goes to `test.use`.
 * A form that sends through the outbox or signs in names the test that tries it, as `triedIn`.
 */
const FORMS = [building, meters, news, money, requests, imports].flat();
const FRONTEND = new URL('../frontend/', import.meta.url);

test('the walk leaves out no form', () => {
  const forms = ['app', 'components', 'hooks']
    .flatMap((folder) =>
      readdirSync(new URL(folder, FRONTEND), { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test|useServerForm)\.js$/.test(file))
    .filter((file) => /\buse(ServerForm|Formik)\(/.test(readFileSync(new URL(file, FRONTEND), 'utf8')));
  expect([...new Set(FORMS.map(({ file }) => file))].sort()).toEqual(forms.sort());
});

for (const { name, call, arrange, use = {}, ...labels } of FORMS.filter(({ triedIn }) => !triedIn)) {
  test.describe(() => {
    test.use(use);

    test(`${name} is stored once through a double tap, lost answers and an edit`, async ({
      building,
      openApp,
    }) => {
      const { page, edit, storedText, countStored } = await arrange({ building, openApp });
      const calls = () => page.network.requests.filter((request) => call.test(request)).length;
      async function send(tap) {
        await tap(button(page, labels.button).last());
        if (labels.confirm) await tap(button(page.getByRole('dialog').last(), labels.confirm));
      }
      async function sendUnanswered(tap) {
        const lost = page.network.loseAnswer(call);
        await send(tap);
        await lost;
        await expect(page.getByText('The server can’t be reached').last()).toBeVisible();
      }
      const tapOnce = (control) => control.click();

      await sendUnanswered(doubleTap);
      expect([calls(), await countStored()]).toEqual([1, 1]);
      await sendUnanswered(tapOnce);
      expect([calls(), await countStored()]).toEqual([2, 1]);

      await edit();
      await send(tapOnce);
      const notice = page.getByText('Your earlier try did get through').locator('..');
      await expect(notice).toContainText(storedText);
      await press(page, 'Keep what was saved');
      await expect(notice).toBeHidden();
      expect(await countStored()).toBe(1);
    });
  });
}
