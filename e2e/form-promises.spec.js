import { expect, test } from './support/index.js';
import { button, field, press, shown } from './support/locators.js';

// What every form gets from useServerForm, tried on the catalogue's. forms.spec.js walks all the forms.

const catalogue = async (manager) =>
  (await manager.get('/catalog?all=true')).items.map(({ title, priceKop }) => `${title} ${priceKop / 100}`);

async function saveUnanswered(page, pattern) {
  const lost = page.network.loseAnswer(pattern);
  await press(page, 'Save');
  await lost;
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
}

test('after a lost answer and a restart, an edited form replaces what was stored or adds to it', async ({
  building: { manager },
  openApp,
}) => {
  const page = await openApp(manager, { path: '/staff/catalog' });
  async function retitle(first, second, choice) {
    await press(page, 'Add a service');
    await field(page, 'Name').fill(first);
    await field(page, 'Price').fill('900');
    await saveUnanswered(page, /^POST \/catalog/);
    await page.reload();
    await press(page, 'Add a service');
    await field(page, 'Name').fill(second);
    await press(page, 'Save');
    await press(page, choice);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await retitle('Windws', 'Windows', 'Replace it with my new version');
  expect(await catalogue(manager)).toEqual(['Windows 900']);
  await retitle('Carpets', 'Doors', 'Send the new version too');
  expect(await catalogue(manager)).toEqual(['Carpets 900', 'Doors 900', 'Windows 900']);
});

test('a try that never arrived says so in sight, and gives way to the edited form without a question', async ({
  building: { manager },
  openApp,
}) => {
  const page = await openApp(manager, { path: '/staff/catalog' });
  await page.setViewportSize({ width: 320, height: 480 });
  await press(page, 'Add a service');
  await field(page, 'Name').fill('Windws');
  await field(page, 'Price').fill('900');
  page.network.cut();
  await press(page, 'Save');
  await expect(page.getByText('The server can’t be reached')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 0.9 });
  page.network.restore();
  await field(page, 'Name').fill('Windows');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await catalogue(manager)).toEqual(['Windows 900']);
});

test('an edit of a thing that has moved on is told so, loses nothing, and sends only its change', async ({
  building: { manager },
  openApp,
}) => {
  const { id } = await manager.post('/catalog', { title: 'Windows', priceKop: 200_000 });
  const page = await openApp(manager, { path: '/staff/catalog' });
  const open = () => page.getByRole('button', { name: /^Windows/ }).click();
  const notice = page.getByText('This changed while the form was open').locator('..');
  await open();
  await field(page, 'Name').fill('Windows and frames');

  await test.step('the app has not heard of the change', async () => {
    page.network.muteSocket();
    await manager.patch(`/catalog/${id}`, { priceKop: 900_000 });
    await press(page, 'Save');
    await expect(notice).toContainText(/9.?000/);
    expect(await catalogue(manager)).toEqual(['Windows 9000']);
  });

  await test.step('the draft is abandoned, and opened later', async () => {
    page.network.restore();
    await page.reload();
    await open();
    await expect(notice).toContainText(/9.?000/);
    await expect(button(page, 'Save')).toBeHidden();
    await expect(field(page, 'Name')).toHaveValue('Windows and frames');
  });

  await press(page, 'Save anyway');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await catalogue(manager)).toEqual(['Windows and frames 9000']);
});

test('one’s own edit with a lost answer is not taken for another’s', async ({
  building: { manager },
  openApp,
}) => {
  await manager.post('/catalog', { title: 'Windows', priceKop: 200_000 });
  const page = await openApp(manager, { path: '/staff/catalog' });
  await page.getByRole('button', { name: /^Windows/ }).click();
  await field(page, 'Price').fill('2500');
  await saveUnanswered(page, /^PATCH \/catalog/);
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await catalogue(manager)).toEqual(['Windows 2500']);
});
