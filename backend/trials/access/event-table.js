import { DAY_MS, HOUR_MS } from '@ras/rules/durations';
import { instant } from '../../platform/time.js';
import { say } from '../../testing/chat.js';
import { advanceClock } from '../../testing/clock.js';
import { payFor } from '../../testing/money.js';
import { addRequest } from '../../testing/requests.js';
import { APARTMENT, HOUSEHOLD, MEMBERS, SIGNED_IN, STAFF } from './callers.js';

/** Each row is `[event type, who must get it, what causes it]`. Nobody else may get it. */
export function eventTable({ building, home, people, make, earlier }) {
  const { resident, unlinked, neighbour, dispatcher, manager } = people;
  const entrancePost = `/news/${earlier.entrancePost.id}`;
  const inApartment = { apartmentId: home.id, text: 'Здравствуйте' };

  async function remind() {
    advanceClock(HOUR_MS);
    await make.meter();
    await dispatcher.post('/readings/reminders');
  }
  const readBy = async (reader, saying) => reader.post(`/messages/${(await saying).id}/read`);
  const cancelEarlierOrder = () =>
    manager.post(`/requests/${earlier.order.requestId}/status`, { status: 'cancelled' });

  return [
    ['settings.changed', SIGNED_IN, () => manager.patch('/settings', { associationName: 'Наш дом' })],
    ['sessions.changed', [], () => building.signIn()],
    ['building.changed', STAFF, () => building.addApartment()],
    [
      'access.changed',
      ['neighbour'],
      async () => building.link(await building.addApartment(), neighbour.phone),
    ],
    ['news.published', MEMBERS, () => make.post()],
    ['news.published', APARTMENT, () => make.post({ entrances: [1] })],
    ['news.planned', STAFF, () => make.post({ publishAt: instant(Date.now() + DAY_MS) })],
    ['news.changed', APARTMENT, () => manager.patch(entrancePost, { title: 'Лифт' })],
    ['news.renewed', APARTMENT, () => manager.patch(entrancePost, { notify: true })],
    ['news.read', ['resident'], () => resident.post(`${entrancePost}/read`)],
    ['news.withdrawn', APARTMENT, () => manager.delete(entrancePost)],
    ['meters.changed', APARTMENT, () => earlier.meter.send('126.000')],
    ['meters.reviewed', HOUSEHOLD, () => earlier.meter.correct('127.000')],
    ['meters.reminder', HOUSEHOLD, remind],
    ['meters.reminded', STAFF, remind],
    ['bill.issued', HOUSEHOLD, make.bill],
    ['bill.paid', HOUSEHOLD, () => payFor(resident, { billId: earlier.bill.id })],
    ['catalog.changed', MEMBERS, make.item],
    ['refunds.changed', STAFF, make.refund],
    ['slots.changed', STAFF, make.slot],
    ['request.changed', APARTMENT, () => addRequest(resident)],
    ['request.changed', ['resident', ...STAFF], cancelEarlierOrder],
    ['ratings.changed', ['resident', ...STAFF], () => resident.post('/ratings', { stars: 5 })],
    ['message', APARTMENT, () => say(resident, inApartment)],
    ['message', ['unlinked', ...STAFF], () => say(dispatcher, { threadUserId: unlinked.id, text: 'Да' })],
    ['chat.read', APARTMENT, () => readBy(dispatcher, say(resident, inApartment))],
    ['chat.read', ['unlinked', ...STAFF], () => readBy(dispatcher, earlier.personal)],
    [
      'chat.forgotten',
      STAFF,
      async () => {
        const passerBy = await building.signIn();
        await say(passerBy, { text: 'Ошибся домом' });
        await passerBy.delete('/me');
      },
    ],
  ];
}
