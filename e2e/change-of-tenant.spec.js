import { randomUUID } from 'node:crypto';
import { refusedToSay, say } from '../backend/testing/chat.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { messages, write } from './support/chat.js';
import { expect, test } from './support/index.js';

/** Leaves a message and a request, each with a photo and the word `secret`. */
async function leaveTraces(person, secret) {
  const apartmentId = person.apartment.id;
  const photoKeys = [await uploadPhoto(person), await uploadPhoto(person)];
  const message = await say(person, { apartmentId, text: secret, photoKey: photoKeys[0] });
  const request = await person.post('/requests', {
    clientId: randomUUID(),
    apartmentId,
    category: 'plumbing',
    description: secret,
    photoKeys: [photoKeys[1]],
  });
  return { apartmentId, secret, photoKeys, message, request };
}

async function expectHiddenFrom(person, { apartmentId, secret, photoKeys, message, request }) {
  const home = `/apartments/${apartmentId}`;
  const lists = ['/me', '/me/messages', '/me/rating', '/events?after=0&limit=100', '/inbox', '/requests'];
  const backlog = await person.socket({ after: 0 });
  backlog.close();
  const answers = [backlog.frames];
  for (const path of [...lists, `${home}/messages`, `${home}/requests`]) {
    answers.push((await person.request('GET', path)).body);
  }
  for (const trace of [secret, message.id, request.id, ...photoKeys]) {
    expect(JSON.stringify(answers)).not.toContain(trace);
  }

  const photoPaths = photoKeys.flatMap((key) => [`/media/${key}`, `/media/${key}?size=thumb`]);
  for (const [method, path, body] of [
    ...photoPaths.map((photoPath) => ['GET', photoPath]),
    ['GET', `/requests/${request.id}`],
    ['POST', `/requests/${request.id}/status`, { status: 'cancelled' }],
    ['POST', `/messages/${message.id}/read`],
  ]) {
    expect([403, 404], `${method} ${path}`).toContain((await person.request(method, path, body)).status);
  }
  await refusedToSay('404 unknown_photo', person, { photoKey: photoKeys[0] });
}

const keptInBrowser = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a tenant is unlinked with the app open and a new one is linked: neither sees the other', async ({
  building,
  openApp,
}) => {
  const leaver = await building.addResident(undefined, { kind: 'tenant' });
  const { apartment } = leaver;
  // A second home keeps the leaver a member, so that more than the role has to stop them.
  await building.link(await building.addApartment(), leaver.phone);
  const before = await leaveTraces(leaver, 'leaver-secret');
  const leaverSocket = await leaver.socket();
  const oldPage = await openApp(leaver, { path: '/chat' });
  await expect(messages(oldPage).getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  await expect.poll(() => keptInBrowser(oldPage)).toContain(before.secret);

  await building.unlink(apartment, leaver);
  const newcomer = await building.addResident(apartment, { kind: 'tenant' });
  const after = await leaveTraces(newcomer, 'newcomer-secret');
  const newPage = await openApp(newcomer, { path: '/chat' });

  await expect(oldPage.getByText('No messages yet')).toBeVisible();
  await expect
    .poll(() => keptInBrowser(oldPage))
    .not.toMatch(new RegExp(['-secret', ...before.photoKeys].join('|')));
  await expect(messages(newPage)).toContainText(after.secret);
  await expect(messages(newPage)).not.toContainText(before.secret);
  await expectHiddenFrom(leaver, after);
  await expectHiddenFrom(newcomer, before);
  await leaver.refused('404 not_found', 'GET', `/media/${before.photoKeys[0]}`);
  await refusedToSay('404 not_found', leaver, { apartmentId: apartment.id, text: 'Я ещё здесь' });

  await write(oldPage, 'Из новой квартиры');
  await leaverSocket.next('message', ({ data }) => data.text === 'Из новой квартиры');
  expect(JSON.stringify(leaverSocket.frames)).not.toContain(after.secret);
  leaverSocket.close();
});
