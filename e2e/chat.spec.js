import { say, textsAt } from '../backend/testing/chat.js';
import { attachPhoto, composer, messages, threadOf, write } from './support/chat.js';
import { expect, expectAccessible, signInThroughScreens, test } from './support/index.js';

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

test('a message whose acknowledgement is lost is sent again and stored once', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/chat' });
  await write(page, 'Первое');
  await expect(state(page, 'Sent')).toBeVisible();

  page.network.muteSocket();
  await write(page, 'Второе');
  await expect.poll(() => textsAt(resident, threadOf(resident))).toEqual(['Второе', 'Первое']);
  page.network.cut();
  page.network.restore();
  await write(page, 'Третье');
  await expect(state(page, 'Sent')).toHaveCount(3);
  await expect(messages(page).getByText('Второе')).toHaveCount(1);
  expect(await textsAt(resident, threadOf(resident))).toEqual(['Третье', 'Второе', 'Первое']);
});

test('a refused message says why and can be retried', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  let spoil = true;
  await page.routeWebSocket('**/ws', (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((text) =>
      server.send(spoil ? text.replace('"text":', '"photoKey":"lost","text":') : text),
    );
  });
  await page.visit('/chat');

  await write(page, 'Не работает домофон');
  await expect(state(page, 'Not sent')).toBeVisible();
  await expect(messages(page).getByRole('alert')).toContainText('The photo did not reach the server');
  await expectAccessible(page);
  spoil = false;
  await button(page, 'Try again').click();
  await expect(state(page, 'Sent')).toBeVisible();
  expect(await textsAt(resident, threadOf(resident))).toEqual(['Не работает домофон']);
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

test('a manager links a phone from its thread, and the answer there is not lost', async ({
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

  await write(desk, 'Готово, привязали');
  await button(page, /Готово, привязали/).click();
  await expect(page.getByRole('radio', { name: /Personal chat/ })).toBeChecked();
  await expect(messages(page)).toContainText('Я снимаю седьмую');
  await expect(state(desk, 'Read')).toBeVisible();
  await page.getByRole('radio', { name: 'Apt. 7' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a long thread opens at its end and loads earlier messages on the way up', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  for (let number = 1; number <= 45; number++) {
    await say(building.manager, { apartmentId: resident.apartment.id, text: `Сообщение ${number}.` });
  }
  const page = await openApp(resident, { path: '/chat' });
  await expect(page.getByText('Сообщение 45.')).toBeInViewport();
  await messages(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Сообщение 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await write(page, 'Спасибо');
  await expect(messages(page).getByText('Спасибо')).toBeInViewport();
});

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
