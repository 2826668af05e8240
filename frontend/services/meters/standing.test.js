import { meterInPeriod } from '@ras/rules/meter';
import { checkReading } from '@ras/rules/reading-hints';
import { accept, JANUARY, listedMeter, WINDOWS } from '@/testing/meters';
import { withReading } from './index';
import { questionOn } from './question';
import { apartmentStanding, concernOf } from './standing';

const FEBRUARY = '2027-02-01';
const at = (day) => Date.parse(`2027-${day}T09:00:00Z`);
const homeOn = (day, items, outbox = []) => apartmentStanding({ items, windows: WINDOWS }, outbox, at(day));

const item = (fields) => ({
  lane: 'cold',
  step: 'value',
  state: 'refused',
  createdAt: at('01-20'),
  payload: { value: '125.000', period: JANUARY, generation: 1 },
  progress: {},
  ...fields,
});
const setAside = (rejectReason) =>
  item({ step: 'late', progress: { reading: { status: 'rejected', rejectReason } } });

function acceptedOn(day, period) {
  const meter = meterInPeriod(listedMeter('cold', '120.500'), period);
  accept(meter, '127.400', new Date(at(day)).toISOString());
  return meter;
}

test.each([
  ['a refusal', item()],
  ['a late reading', setAside('window_closed')],
])('%s from January gives way to the value accepted in February', (_name, old) => {
  const home = homeOn('02-20', [acceptedOn('02-16', FEBRUARY)], [old]);
  expect(home).toMatchObject({
    sent: 1,
    due: 0,
    refused: 0,
    standings: [{ state: 'accepted', unsent: null }],
  });
});

test.each([
  ['a refused correction', '01-18', item()],
  ['a refusal under a value stamped in the future', '09-01', item()],
])('%s is told beside the value that counts', (_name, acceptedDay, unsent) => {
  const home = homeOn('01-22', [acceptedOn(acceptedDay, JANUARY)], [unsent]);
  expect(home).toMatchObject({ sent: 1, due: 0, refused: 1, standings: [{ state: 'accepted', unsent }] });
});

test('a value that a later one displaced is told, but is no refusal and no concern', () => {
  const unsent = setAside('superseded');
  const home = homeOn('01-22', [acceptedOn('01-21', JANUARY)], [unsent]);
  expect(home).toMatchObject({
    sent: 1,
    refused: 0,
    superseded: 1,
    standings: [{ state: 'accepted', unsent }],
  });
  expect(concernOf(home)).toBeUndefined();
});

test('a January value that is still on the phone does not pass for February’s', () => {
  const home = homeOn('02-20', [listedMeter('cold', '120.500')], [item({ state: 'queued' })]);
  expect(home).toMatchObject({ due: 1, waiting: 1, standings: [{ state: 'due' }] });
});

test('a meter is not asked for once it has a later month, nor missed before its first', () => {
  const replaced = listedMeter('cold', '503.000', { later: [{ period: FEBRUARY }] });
  expect(homeOn('01-22', [replaced])).toMatchObject({ due: 0, total: 0, standings: [{ isOpen: false }] });
  const added = listedMeter('cold', '0.000', { opening: { period: JANUARY } });
  expect(homeOn('01-27', [added])).toMatchObject({ missed: 0, standings: [{ state: 'notAsked' }] });
});

test('an apartment’s concern is its most pressing one', () => {
  const meters = [listedMeter('cold', '120.500'), listedMeter('other', '1.000')];
  const concerns = [[], [item({ state: 'queued' })], [item()]].map((outbox) =>
    concernOf(homeOn('01-22', meters, outbox)),
  );
  expect(concerns).toEqual(['due', 'waiting', 'refused']);
  expect(concernOf(homeOn('01-22', [acceptedOn('01-18', JANUARY)]))).toBeUndefined();
});

test('after a replacement, the card’s use is the form’s', () => {
  const meter = listedMeter('cold', '0.100', { useBefore: '3.500' });
  const reading = { meterId: 'cold', value: '1.100', period: JANUARY, createdAt: '2027-01-20T09:00:00Z' };
  expect(withReading({ items: [meter] }, reading).items[0].current.use).toBe('4.500');
  expect(checkReading({ text: '1.1', date: '2027-01-20', meter }).use).toBe(4500);
});

test('a higher value in place of one below the previous is never the main answer', () => {
  const { standings, meters } = homeOn('01-20', [listedMeter('cold', '1253.000')]);
  const questions = ['1158.3', '258.3'].map((text) => {
    const check = checkReading({ text, date: '2027-01-20', meter: meters[0] });
    return questionOn(check, standings[0], standings, {});
  });
  expect(questions).toMatchObject(Array(2).fill({ offer: 'suggest', leads: false }));
});
