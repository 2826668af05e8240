import { DAY_MS } from '@ras/rules/durations';
import { instant } from '../../../platform/time.js';
import { fileForm } from '../../../testing/client.js';
import { uploadPdf } from '../../../testing/news.js';
import { plainImage } from '../../../testing/photos.js';
import { APARTMENT, MANAGER, MEMBERS, SIGNED_IN, STAFF } from '../callers.js';
import { of, onNew } from '../calls.js';

async function chosenPost({ make, home, people }) {
  return make.post({ apartmentIds: [home.id], fileKeys: [await uploadPdf(people.manager)] });
}

export const routes = ({ make, earlier, withId, home, people }) => ({
  'POST /media': [SIGNED_IN, async () => ({ body: fileForm(await plainImage().jpeg().toBuffer()) })],
  'GET /media/:key': [
    APARTMENT,
    async () => ({ key: (await chosenPost({ make, home, people })).fileKeys[0] }),
  ],
  'GET /news': [MEMBERS],
  'GET /news/unread': [MEMBERS],
  'GET /news/:id': [APARTMENT, of(earlier.entrancePost)],
  'POST /news/:id/read': [APARTMENT, onNew(() => chosenPost({ make, home, people }))],
  'POST /news/read-all': [MEMBERS],
  'POST /news': [MANAGER, () => ({ body: withId({ title: 'Собрание', body: 'В субботу во дворе.' }) })],
  'PATCH /news/:id': [MANAGER, onNew(make.post, () => ({ pinned: true, notify: true }))],
  'DELETE /news/:id': [MANAGER, onNew(make.post)],
  'POST /news/:id/updates': [
    MANAGER,
    onNew(
      () =>
        make.post({ kind: 'outage', service: 'hot_water', startsAt: instant(), endsAt: make.visitTime() }),
      () => withId({ text: 'Вода будет к вечеру.' }),
    ),
  ],
  'GET /news/managed': [MANAGER],
  'GET /news/audience': [MANAGER],
  'GET /news/:id/reach': [MANAGER, of(earlier.post)],
});

export function events({ people: { resident, neighbour, manager }, make, earlier, home }) {
  const entrancePost = `/news/${earlier.entrancePost.id}`;
  return [
    ['news.published', MEMBERS, () => make.post()],
    ['news.published', APARTMENT, () => make.post({ entrances: [1] })],
    ['news.published', APARTMENT, () => make.post({ apartmentIds: [home.id] })],
    // Neither household may learn of the other.
    ['news.published', MEMBERS, () => make.post({ apartmentIds: [home.id, neighbour.apartment.id] })],
    ['news.planned', STAFF, () => make.post({ publishAt: instant(Date.now() + DAY_MS) })],
    ['news.changed', APARTMENT, () => manager.patch(entrancePost, { title: 'Лифт' })],
    ['news.renewed', APARTMENT, () => manager.patch(entrancePost, { notify: true })],
    ['news.read', ['resident'], () => resident.post(`${entrancePost}/read`)],
    ['news.withdrawn', APARTMENT, () => manager.delete(entrancePost)],
  ];
}
