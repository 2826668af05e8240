import { DAILY_ALLOWANCE } from '@ras/rules/allowance';
import { say, textsAt } from '../backend/testing/chat.js';
import { attachPhoto, composer, messages, threadOf, write } from './support/chat.js';
import { expect, expectAccessible, hearsEvents, signInThroughScreens, test } from './support/index.js';
import { press, shown } from './support/locators.js';

const DESK = { width: 1280, height: 800 };
const button = (page, name) => page.getByRole('button', { name });
const state = (page, name) => messages(page).getByText(name, { exact: true });

test('acceptance check 2: a phone that is not linked gets "Awaiting link" with the chat only', async ({
  building,
  openApp,
}) => {
  await building.manager.patch('/settings', { contactText: 'Диспетчер: +7 300 000-00-02' });
  const page = await openApp(null);
  await signInThroughScreens(page, building, '+79125550102');
  await expect(page.getByRole('heading', { name: 'Awaiting link' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(button(page, /112/)).toBeVisible();

  await write(page, 'Я из квартиры 7');
  await expect(state(page, 'Sent')).toBeVisible();
  await expectAccessible(page);
  expect((await building.manager.get('/inbox')).items).toMatchObject([
    { phone: '+79125550102', last: { text: 'Я из квартиры 7' } },
  ]);

  await page.visit('/news');
  await expect(page.getByRole('heading', { name: 'Awaiting link' })).toBeVisible();
  await expect(messages(page)).toContainText('Я из квартиры 7');
});

test('acceptance check 9: a message sent offline is queued, then delivered once', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const desk = await openApp(await building.addStaff(), { path: '/staff/inbox', viewport: DESK });
  const page = await openApp(resident, { path: '/chat' });
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.network.goOffline();
  await write(page, 'Нет горячей воды');
  await expect(state(page, 'Queued')).toBeVisible();
  await expect(desk.getByText('No messages yet')).toBeVisible();
  expect(await textsAt(resident, threadOf(resident))).toEqual([]);

  await page.network.goOnline();
  await expect(state(page, 'Sent')).toBeVisible();
  const row = button(desk, /Apartment 1.*Unanswered/);
  await expect(row).toContainText('Нет горячей воды');
  await expectAccessible(desk);
  await row.click();
  await expect(messages(desk).getByText('Нет горячей воды')).toHaveCount(1);
  await expect(state(page, 'Read')).toBeVisible();
  await expect(messages(page).getByText('Нет горячей воды')).toHaveCount(1);
  expect(await textsAt(resident, threadOf(resident))).toEqual(['Нет горячей воды']);
});

test('a stranger is told of the allowance and of a block, and a manager deletes the thread', async ({
  building,
  openApp,
}) => {
  const stranger = await building.signIn('+79125550102');
  for (let sent = 0; sent < DAILY_ALLOWANCE.messages; sent++) await say(stranger, { text: 'Купите окна' });
  const page = await openApp(stranger);
  await write(page, 'Недорого');
  await expect(messages(page).getByRole('alert')).toContainText('you can send 20 messages a day');
  await expectAccessible(page);

  const desk = await openApp(building.manager, { path: `/staff/inbox/person/${stranger.id}` });
  await press(desk, 'Block or delete');
  await press(desk, 'Block this phone');
  await press(desk, 'Yes, block');
  await expect(shown(desk, 'This phone is blocked')).toBeVisible();
  await press(page, 'Try again');
  await expect(messages(page).getByRole('alert')).toContainText('has blocked this phone');

  await press(desk, 'Block or delete');
  await press(desk, 'Delete the thread');
  await press(desk, 'Yes, delete');
  for (const side of [page, desk]) await expect(side.getByText('Купите окна')).toHaveCount(0);
  await desk.visit('/staff/inbox');
  await press(desk, 'Blocked phones');
  await expect(shown(desk, '+7 912 555-01-02')).toBeVisible();
});

test('a draft with a photo survives a restart, and the answer raises a banner and a count', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/chat' });
  await composer(page).fill('я'.repeat(4001));
  await expect(page.getByRole('alert')).toContainText('4000');
  await expect(button(page, 'Send')).toBeDisabled();
  await composer(page).fill('Вот этот кран');
  await attachPhoto(page);
  await page.reload();
  await expect(composer(page)).toHaveValue('Вот этот кран');
  await button(page, 'Send').click();
  await expect(state(page, 'Sent')).toBeVisible();
  await expect(composer(page)).toHaveValue('');
  await page.getByRole('tab', { name: 'Home' }).click();
  await hearsEvents(page);

  const path = `/staff/inbox/apartment/${resident.apartment.id}`;
  const desk = await openApp(await building.addStaff(), { path, viewport: DESK });
  await expect(messages(desk).getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  await composer(desk).fill('Вижу.');
  await desk.keyboard.press('Shift+Enter');
  await desk.keyboard.type('Уже идём');
  await desk.keyboard.press('Enter');

  await button(page, /Уже идём/).waitFor();
  await page.getByRole('tab', { name: /Chat.*1/ }).click();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect(state(desk, 'Read')).toBeVisible();
  expect(await textsAt(resident, threadOf(resident))).toEqual(['Вижу.\nУже идём', 'Вот этот кран']);
});

test('a manager links a phone from its thread, which is then closed and stays in the resident’s view', async ({
  building,
  openApp,
}) => {
  await building.addApartment({ number: '17' });
  await building.addApartment({ number: '7' });
  const newcomer = await building.signIn('+79125550102');
  await say(newcomer, { text: 'Я снимаю седьмую' });
  const page = await openApp(newcomer);
  const desk = await openApp(building.manager, { path: '/staff/inbox' });

  await button(desk, /\+7 912 555-01-02/).click();
  await button(desk, 'Link to an apartment').click();
  await desk.getByRole('searchbox').fill('кв. 7');
  await button(desk, /^Apartment 7/).click();
  await desk.getByRole('radio', { name: 'Tenant' }).click();
  await desk.getByRole('button', { name: 'Link', exact: true }).click();
  await button(desk, 'Yes, link').click();
  await expect(page.getByRole('heading', { name: 'Apartment 7' })).toBeVisible();
  await expect(button(desk, 'Link to an apartment')).toBeHidden();
  expect((await newcomer.get('/me')).apartments).toMatchObject([{ number: '7', kind: 'tenant' }]);

  await expect.poll(async () => (await building.manager.get('/inbox')).items[0].unanswered).toBe(false);

  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByRole('radio', { name: /Personal chat/ })).toBeChecked();
  await expect(messages(page)).toContainText('Я снимаю седьмую');
  await write(page, 'Спасибо');
  await press(desk, 'No answer needed');
  await expect(button(desk, 'No answer needed')).toBeHidden();
  await page.getByRole('radio', { name: 'Apt. 7' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

async function startLinking(building, openApp) {
  const apartment = await building.addApartment({ number: '7' });
  const newcomer = await building.signIn();
  await say(newcomer, { text: 'Я снимаю седьмую' });
  const desk = await openApp(building.manager, { path: `/staff/inbox/person/${newcomer.id}` });
  await expect(messages(desk)).toContainText('Я снимаю седьмую');
  await press(desk, 'Link to an apartment');
  await button(desk, /^Apartment 7/).click();
  return { apartment, newcomer, desk };
}

test('a link form that a colleague got ahead of does not make the tenant an owner', async ({
  building,
  openApp,
}) => {
  const { apartment, newcomer, desk } = await startLinking(building, openApp);
  await building.link(apartment, newcomer.phone, 'tenant');
  await press(desk, 'Link');
  await press(desk, 'Yes, link');
  await expect(shown(desk, 'This number is already linked here.')).toBeVisible();
  expect((await newcomer.get('/me')).apartments).toMatchObject([{ kind: 'tenant' }]);
});

test('linking leaves the thread open for a message that came behind the sheet', async ({
  building,
  openApp,
}) => {
  const { newcomer, desk } = await startLinking(building, openApp);
  await say(newcomer, { text: 'И у меня течёт труба' });
  await expect(desk.getByText('И у меня течёт труба')).toBeAttached();
  await press(desk, 'Link');
  await press(desk, 'Yes, link');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  await desk.reload();
  await expect(button(desk, 'No answer needed')).toBeVisible();
  expect((await newcomer.get('/me')).apartments).toHaveLength(1);
});

for (const side of ['resident', 'dispatcher']) {
  test(`a message that comes while the ${side} has scrolled up is marked as new, and read once it is shown`, async ({
    building,
    openApp,
  }) => {
    const [resident, dispatcher] = [await building.addResident(), await building.addStaff()];
    const apartmentId = resident.apartment.id;
    const [reader, writer, path] =
      side === 'resident'
        ? [resident, dispatcher, '/chat']
        : [dispatcher, resident, `/staff/inbox/apartment/${apartmentId}`];
    const isRead = async () => (await resident.get(threadOf(resident))).items[0].readAt !== null;
    for (let number = 1; number <= 35; number++)
      await say(writer, { apartmentId, text: `Сообщение ${number}.` });
    const page = await openApp(reader, { path });
    await expect(page.getByText('Сообщение 35.')).toBeInViewport();
    await expect.poll(isRead).toBe(true);

    await messages(page).hover();
    const scrollUp = () => page.mouse.wheel(0, -2000).then(() => page.getByText('Сообщение 1.').count());
    await expect.poll(scrollUp, { intervals: [100] }).toBe(1);
    await say(writer, { apartmentId, text: 'Свежее' });
    await expect(button(page, 'New message')).toBeVisible();
    await expect(messages(page).getByText('Свежее')).not.toBeInViewport();
    expect(await isRead()).toBe(false);

    await press(page, 'New message');
    await expect(messages(page).getByText('Свежее')).toBeInViewport();
    await expect.poll(isRead).toBe(true);
    await expect(button(page, 'New message')).toBeHidden();
  });
}

test('an open chat gives way when the last link goes, and again when the account does', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/chat' });
  await write(page, 'Съезжаю');
  await expect(state(page, 'Sent')).toBeVisible();
  await building.unlink(resident.apartment, resident);
  await expect(page.getByRole('heading', { name: 'Awaiting link' })).toBeVisible();
  await expect(page.getByText('Съезжаю')).toHaveCount(0);

  await building.link(resident.apartment, resident.phone);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await resident.delete('/me');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
