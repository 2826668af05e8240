import { DAY_MS } from '@ras/rules/durations';
import { instant } from '../../../platform/time.js';
import { fileForm } from '../../../testing/client.js';
import { plainImage } from '../../../testing/photos.js';
import { APARTMENT, MANAGER, MEMBERS, SIGNED_IN, STAFF, WITNESSES } from '../callers.js';
import { of, onNew } from '../calls.js';

export const routes = ({ make, earlier, withId }) => ({
  'POST /media': [SIGNED_IN, async () => ({ body: fileForm(await plainImage().jpeg().toBuffer()) })],
  'GET /media/:key': [WITNESSES, () => ({ key: earlier.photos.message })],
  'GET /news': [MEMBERS],
  'GET /news/unread': [MEMBERS],
  'GET /news/:id': [APARTMENT, of(earlier.entrancePost)],
  'POST /news/:id/read': [APARTMENT, of(earlier.entrancePost)],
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

export function events({ people: { resident, manager }, make, earlier }) {
  const entrancePost = `/news/${earlier.entrancePost.id}`;
  return [
    ['news.published', MEMBERS, () => make.post()],
    ['news.published', APARTMENT, () => make.post({ entrances: [1] })],
    ['news.planned', STAFF, () => make.post({ publishAt: instant(Date.now() + DAY_MS) })],
    ['news.changed', APARTMENT, () => manager.patch(entrancePost, { title: 'Лифт' })],
    ['news.renewed', APARTMENT, () => manager.patch(entrancePost, { notify: true })],
    ['news.read', ['resident'], () => resident.post(`${entrancePost}/read`)],
    ['news.withdrawn', APARTMENT, () => manager.delete(entrancePost)],
  ];
}
