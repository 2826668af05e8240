import { launch, pass } from '@/testing/app';
import formatOne from '@/testing/fixtures/format-1.json';
import { phone } from '@/testing/phone';
import { addAccount, server } from '@/testing/server';

const mapOf = (saved) => new Map(Object.entries(saved));

function recordWhatArrives() {
  const arrived = {};
  const answers = {
    'POST /meters/queued/readings': { id: 'reading-2', status: 'accepted' },
    'PUT /readings/reading-1/photo': {},
    'PUT /readings/reading-2/photo': {},
    'POST /messages': { id: 'message-2', apartmentId: 'flat-1' },
    'POST /messages/message-1/read': {},
    'POST /news/post-1/read': {},
  };
  for (const [route, answer] of Object.entries(answers)) {
    arrived[route] = [];
    server.routes[route] = ({ body }) => (arrived[route].push(body), answer);
  }
  server.routes['POST /media'] = ({ body }) => ({ key: body.name });
  return arrived;
}

test('an app updated from the first format stays signed in, and sends all that was waiting', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-21T09:00:00Z') });
  for (const part of ['storage', 'keychain', 'files']) phone[part] = mapOf(formatOne[part]);
  server.tokens = mapOf(formatOne.tokens);
  addAccount('+79120000001');
  const [refused, halfSent, queued, withPhoto, plain] = Object.entries(formatOne.storage)
    .filter(([key]) => key.startsWith('outbox:'))
    .map(([, text]) => JSON.parse(text));
  const arrived = recordWhatArrives();

  const app = await launch();
  await pass(10_000);

  expect(arrived).toMatchObject({
    'POST /meters/queued/readings': [
      {
        clientId: queued.id,
        value: '125.001',
        period: '2027-01-01',
        enteredAt: new Date(queued.createdAt).toISOString(),
      },
    ],
    'PUT /readings/reading-1/photo': [{ photoKey: halfSent.photo }],
    'PUT /readings/reading-2/photo': [{ photoKey: queued.photo }],
    'POST /messages/message-1/read': [{}],
    'POST /news/post-1/read': [{ edition: 7 }],
    'POST /messages': [
      { clientId: withPhoto.id, apartmentId: 'flat-1', text: 'Течёт кран', photoKey: withPhoto.photo },
      { clientId: plain.id, apartmentId: 'flat-1', text: 'Две\nстроки' },
    ],
  });
  expect(app.outboxItems()).toMatchObject([
    { id: refused.id, state: 'refused', payload: { value: '119.000' }, error: { code: 'below_last' } },
  ]);
});
