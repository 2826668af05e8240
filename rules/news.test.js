import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blanksIn, fillBlanks, postProblems, urgentText } from './news-input.js';
import { currentOutages, inFeedOrder, outageState, searchFor, searchableText } from './news.js';

const SEEDED = { seed: 3 };
const at = Date.parse;
const outage = { kind: 'outage', startsAt: '2027-01-20T06:00:00Z', endsAt: '2027-01-20T15:00:00Z' };

test('a lapsed pin takes its place by date', () => {
  const posts = [
    { publishedAt: '2027-01-01', pinned: true, pinnedUntil: '2027-01-20T15:00:00Z' },
    { publishedAt: '2027-01-03', pinned: false },
    { publishedAt: '2027-01-02', pinned: true },
  ];
  const days = (now) => inFeedOrder(posts, at(now)).map((post) => post.publishedAt.at(-1));
  assert.deepEqual(days('2027-01-20T17:59:59+03:00'), ['2', '1', '3']);
  assert.deepEqual(days('2027-01-20T18:00:00+03:00'), ['2', '3', '1']);
});

test('an outage is near for two days, runs from its start, and ends at its end', () => {
  const states = ['18T05:59', '18T06:00', '20T06:00', '20T15:00'].map((time) =>
    outageState(outage, at(`2027-01-${time}:00Z`)),
  );
  assert.deepEqual(states, ['planned', 'near', 'running', 'ended']);
  assert.equal(outageState({ ...outage, restoredAt: outage.startsAt }, at(outage.startsAt)), 'restored');
});

test("Home has only the outages of the apartment's own entrance", () => {
  const posts = [{ ...outage, entrances: [2] }, outage, { kind: 'meeting', startsAt: outage.startsAt }];
  assert.deepEqual(currentOutages(posts, 1, at(outage.startsAt)), [outage]);
});

test('any piece of a post finds it, in either case', () => {
  const text = fc.string({ unit: fc.constantFrom(...'абвеёЁЯ %_<>\\.*\n'), minLength: 1 });
  fc.assert(
    fc.property(text, fc.nat(5), (body, start) =>
      searchFor(body.slice(start).toUpperCase())(searchableText({ title: '', body, updates: [] })),
    ),
    SEEDED,
  );
});

test('an outage needs a service and an end after its start', () => {
  const post = { ...outage, title: 'a', body: ' ', endsAt: outage.startsAt };
  assert.deepEqual(postProblems(post), { body: 'required', service: 'required', endsAt: 'before_start' });
});

test('answers fill their blanks as plain text, and other brackets stay', () => {
  const text = '[место], [место] и [время] [constructor]';
  assert.deepEqual(blanksIn(text), ['место', 'время', 'constructor']);
  assert.equal(fillBlanks(text, { место: ' $& ', время: ' ' }), '$&, $& и [время] [constructor]');
});

test('the urgent text is one line that fits two message parts', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'я \n\r\u2028\u001b\u0085'),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(text, text, (title, name) =>
      /^[^\p{Cc}\u2028]{1,134}$/u.test(urgentText({ title }, { associationName: name })),
    ),
    SEEDED,
  );
});

test('a text message gives the time of an outage or a meeting on the building’s clock', () => {
  const textOf = (post) =>
    urgentText(
      { title: 'Нет воды', startsAt: '2027-01-06T22:00:00Z', ...post },
      { associationName: '', utcOffsetMinutes: 180 },
    );
  assert.equal(textOf({}), 'ТСЖ, срочно: Нет воды (07.01 в 01:00)');
  assert.equal(textOf({ endsAt: '2027-01-07T15:00:00Z' }), 'ТСЖ, срочно: Нет воды (07.01 с 01:00 до 18:00)');
  const long = textOf({ title: 'я'.repeat(200), endsAt: '2027-01-08T15:00:00Z' });
  assert.match(long, /я… \(с 07\.01 01:00 до 08\.01 18:00\)$/);
  assert.equal(long.length, 134);
});
