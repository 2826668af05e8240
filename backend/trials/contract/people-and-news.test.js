import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm } from '../../testing/client.js';
import { uploadPhoto } from '../../testing/photos.js';
import { codeFor } from '../../testing/sms-inbox.js';
import { INSTANT, assertHas, create, start, statusOf, withId } from './calls.js';

test('sign-in, settings, staff, apartments and links', async (t) => {
  const { building, manager, resident, apartmentId } = await start(t);
  const { anonymous, url } = building;
  const phone = '+79123456789';
  await anonymous.get('/health');
  assert.equal((await fetch(url, { redirect: 'manual' })).headers.get('location'), '/app/');
  const { userId } = await manager.post(`/apartments/${apartmentId}/residents`, { phone, kind: 'tenant' });
  await anonymous.post('/auth/code', { phone });
  assert.equal(await statusOf(anonymous, 'POST', '/auth/code', { phone }), 429);
  const user = { id: userId, phone, role: 'resident', createdAt: INSTANT };
  const code = codeFor(phone);
  assertHas(await anonymous.post('/auth/verify', { phone, code }), { token: String, user, role: 'resident' });
  await manager.delete(`/apartments/${apartmentId}/residents/${userId}`);

  const apartment = { id: apartmentId, number: '12', areaM2: 54.3, accountNo: '000712' };
  assertHas(await resident.get('/me'), { user: { id: resident.id }, apartments: [apartment], unreadNews: 0 });
  assertHas(await manager.get('/apartments'), { items: [apartment], next: null });
  assertHas(await manager.put('/staff', { phone, role: 'dispatcher' }), { phone, role: 'dispatcher' });

  const usual = { meterWindowStart: 15, meterWindowEnd: 25, contactText: String, timeZone: 'Europe/Moscow' };
  assertHas(await anonymous.get('/settings'), usual);
  const settings = {
    meterWindowStart: 16,
    meterWindowEnd: 26,
    contactText: 'Звоните',
    emergencyPhone: '+74951234567',
    timeZone: 'Asia/Omsk',
  };
  assertHas(await manager.patch('/settings', settings), settings);
  assertHas(await anonymous.request('GET', '/me'), {
    status: 401,
    body: { error: { code: String, message: String } },
  });
  assert.equal(await statusOf(manager, 'GET', '/apartments?limit=101'), 400);
});

test('news, media and events', async (t) => {
  const { manager, resident } = await start(t);
  const { seq } = (await resident.socket()).ready;
  const imageKey = await uploadPhoto(manager);
  const options = {
    pinned: true,
    pinnedUntil: '2027-02-01T00:00:00.000Z',
    imageKey,
    urgent: true,
    entrances: [2],
  };
  const pinned = await create(manager, '/news', withId({ title: 'Лифт', body: 'Ремонт лифта', ...options }), {
    publishedAt: INSTANT,
    authorId: manager.id,
  });
  const plain = await create(manager, '/news', withId({ title: 'Двор', body: 'Субботник' }));
  await create(
    manager,
    '/news',
    withId({ title: 'Позже', body: 'Позже', publishAt: '2027-03-01T00:00:00.000Z' }),
  );

  const first = assertHas(await resident.get('/news?limit=1'), {
    items: [{ id: pinned.id, body: 'Ремонт лифта', read: false }],
    next: String,
  });
  assertHas(await resident.get(`/news?limit=100&cursor=${first.next}`), {
    items: [{ id: plain.id }],
    next: null,
  });
  assertHas(await resident.get('/news?q=субботник'), { items: [{ id: plain.id }] });
  await resident.post(`/news/${pinned.id}/read`);
  assertHas(await resident.get(`/news/${pinned.id}`), { title: 'Лифт', read: true });
  assertHas(await resident.get('/me'), { unreadNews: 1 });
  const thumb = await resident.request('GET', `/media/${imageKey}?size=thumb`);
  assert.equal(thumb.headers.get('content-type'), 'image/jpeg');
  assert.equal(await statusOf(manager, 'POST', '/media', fileForm('text')), 415);

  const published = (post) => ({
    seq: Number,
    type: 'news.published',
    data: { id: post.id, title: post.title },
  });
  const events = assertHas(await resident.get(`/events?after=${seq}`), { next: null, reset: false });
  assertHas(events.items.slice(0, 2), [published(pinned), published(plain)]);
  assertHas((await resident.socket({ after: seq })).frames[0], published(pinned));
  assertHas((await resident.socket({ after: seq + 1e6 })).ready, { reset: true });

  assertHas(await manager.patch(`/news/${pinned.id}`, { title: 'Лифты', notify: true }), { title: 'Лифты' });
  assertHas(await resident.get('/me'), { unreadNews: 2 });
  await manager.delete(`/news/${pinned.id}`);
  assert.equal(await statusOf(resident, 'GET', `/news/${pinned.id}`), 404);
});

test('chat on the socket', async (t) => {
  const { building, manager, resident, apartmentId } = await start(t);
  const stranger = await building.signIn();
  const [own, staffs, strangers] = await Promise.all(
    [resident, manager, stranger].map((person) => person.socket()),
  );
  const fields = withId({ apartmentId, text: 'Здравствуйте', photoKey: await uploadPhoto(resident) });
  const data = { ...fields, id: String, senderId: resident.id, sentAt: INSTANT, readAt: null };
  for (const frame of [fields, fields]) {
    own.send({ type: 'message', ...frame });
    assertHas(await own.next('ack'), { clientId: fields.clientId, data });
  }
  for (const socket of [own, staffs]) assertHas(await socket.next('message'), { seq: Number, data });
  assertHas(await resident.get(`/apartments/${apartmentId}/messages`), { items: [data], next: null });

  strangers.send({ type: 'message', ...fields });
  assertHas(await strangers.next('error'), {
    clientId: fields.clientId,
    error: { code: String, message: String },
  });
  strangers.send(withId({ type: 'message', text: 'Вопрос' }));
  await strangers.next('ack');
  staffs.send(withId({ type: 'message', threadUserId: stranger.id, text: 'Ответ' }));
  await staffs.next('ack');
  assertHas((await stranger.get('/me/messages')).items, [{ text: 'Ответ' }, { text: 'Вопрос' }]);
});
