import i18n, { startLanguage } from '@/services/i18n';
import { notifyOfStep } from './notifications';

const resident = { me: { user: { role: 'resident' }, apartments: [{ id: 'home' }] } };
const dispatcher = { me: { user: { role: 'dispatcher' }, apartments: [] } };
const step = (fields) => ({
  id: 'r1',
  apartmentId: 'home',
  apartmentNumber: '12',
  description: 'The tap drips',
  slot: { start: '2020-01-21T06:00:00Z', end: '2020-01-21T08:00:00Z' },
  kind: 'moved',
  status: 'scheduled',
  position: 1,
  byViewer: false,
  ...fields,
});
const raised = (change, context) => [notifyOfStep(change, context)].flat().filter(({ id }) => id);

beforeAll(async () => {
  await startLanguage();
  await i18n.changeLanguage('en');
});

test('a move by someone else replaces the request’s earlier notifications, and dates the visit', () => {
  expect(notifyOfStep(step(), resident)).toEqual([
    { withdraw: 'request:r1' },
    {
      id: 'request:r1:1',
      category: 'requests',
      title: 'Visit confirmed',
      body: '21 January 2020, 09:00–11:00. The tap drips',
      url: '/requests/r1',
    },
  ]);
});

test('one’s own step, a payment or rating, and a flatmate’s new request raise nothing', () => {
  for (const fields of [
    { byViewer: true },
    { kind: null },
    { kind: 'paid', status: 'new' },
    { kind: 'opened', status: 'new' },
  ])
    expect(raised(step(fields), resident)).toEqual([]);
});

test('staff hear of a request only while it is new, and not of each other’s moves', () => {
  expect(raised(step({ kind: 'opened', status: 'new' }), dispatcher)).toMatchObject([
    { title: 'Apartment 12: new request', url: '/staff/requests/r1' },
  ]);
  expect(raised(step({ kind: 'opened' }), dispatcher)).toEqual([]);
  expect(raised(step(), dispatcher)).toEqual([]);
});

test('staff hear which visit a resident has cancelled, and not of a colleague’s or the server’s cancelling', () => {
  expect(raised(step({ status: 'cancelled', actor: 'resident' }), dispatcher)).toMatchObject([
    {
      title: 'Apartment 12 cancelled its request',
      body: '21 January 2020, 09:00–11:00. The tap drips',
      url: '/staff/requests/r1',
    },
  ]);
  for (const actor of ['staff', 'server'])
    expect(raised(step({ status: 'cancelled', actor }), dispatcher)).toEqual([]);
});

test('an owner of two is told which apartment it is about', () => {
  const apartments = [
    { id: 'other', number: '7' },
    { id: 'home', number: '12' },
  ];
  expect(raised(step({ status: 'done' }), { me: { ...resident.me, apartments } })).toMatchObject([
    { body: 'Apt. 12 · The tap drips' },
  ]);
});

test('staff hear when an order is paid, since only then can they confirm it', () => {
  expect(raised(step({ kind: 'paid', status: 'new', position: null }), dispatcher)).toMatchObject([
    { id: 'request:r1:paid', title: 'Apartment 12 paid for its order' },
  ]);
});

test('residents hear of a request that staff opened for them, and staff of an emergency', () => {
  const opened = step({ kind: 'opened', status: 'new', actor: 'staff', number: 41, emergency: true });
  expect([resident, dispatcher].map((reader) => raised(opened, reader)[0].title)).toEqual([
    'The dispatcher opened request No. 41 for you',
    'Apartment 12: emergency',
  ]);
});
