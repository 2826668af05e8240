import { addRequest, finishRequest } from '../backend/testing/requests.js';
import { expect, expectAccessible, test } from './support/index.js';
import { choose, press, shown } from './support/locators.js';

test('acceptance check 11: a done request asks for a rating, takes 4 stars and refuses a second', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const request = await addRequest(resident);
  await finishRequest(building.manager, request);

  const second = await openApp(resident, { path: `/rate?requestId=${request.id}`, serviceWorkers: 'block' });
  await choose(second, '1 star');

  const page = await openApp(resident);
  await expect(shown(page, 'How was the work done?')).toBeVisible();
  await choose(page, '4 stars');
  await page.getByRole('textbox', { name: /Comment/ }).fill('Quick and tidy');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expectAccessible(page);

  // The second device's rating is on its way while the first one's is stored.
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await second.route('**/ratings', hold);
  await press(second, 'Send rating');
  const late = await held;
  await press(page, 'Send rating');
  await expect(shown(page, 'Thank you for your rating')).toBeVisible();
  await expect(page.getByText('How was the work done?')).toHaveCount(0);

  const answer = second.waitForResponse(/\/ratings$/);
  await late.continue();
  expect((await answer).status()).toBe(409);
  await expect(shown(second, /You have already rated this request/)).toBeVisible();
  expect((await building.manager.get('/ratings')).items).toMatchObject([
    { stars: 4, comment: 'Quick and tidy' },
  ]);
});

test('a general rating reaches the manager’s summary, and the next is offered after 30 days', async ({
  building,
  openApp,
}) => {
  await (await building.addResident()).post('/ratings', { stars: 2 });
  const desk = await openApp(building.manager, { path: '/staff/ratings' });
  await expect(shown(desk, 'out of 5 · 1 rating')).toBeVisible();

  const page = await openApp(await building.addResident(), { path: '/rate' });
  await expect(page.getByRole('button', { name: 'Send rating' })).toBeDisabled();
  await choose(page, '5 stars');
  await page.getByRole('textbox', { name: /Comment/ }).fill('The yard is clean');
  await press(page, 'Send rating');
  await expect(shown(desk, 'The yard is clean')).toBeVisible();
  await expect(desk.getByText('3.5', { exact: true })).toBeVisible();
  await expectAccessible(desk);

  await page.visit('/rate');
  await expect(shown(page, /You can rate again from 19 February/)).toBeVisible();
  await building.restart({ now: '2027-02-20T09:00:00Z' });
  await page.reload();
  await choose(page, '3 stars');
  await press(page, 'Send rating');
  await expect(shown(page, 'Thank you for your rating')).toBeVisible();
});
