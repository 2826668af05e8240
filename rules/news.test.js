import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blanksIn, fillBlanks, postProblems, startDoubt, urgentText } from './news-input.js';
import { searchFor, searchableText } from './news-search.js';
import { currentOutages, inFeedOrder, outageState } from './news.js';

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

test("Home has the outages of all of a person's apartments, and a restored one for an hour, last", () => {
  const homes = [
    { id: 'a', entrance: 1 },
    { id: 'b', entrance: 3 },
  ];
  const restored = { ...outage, restoredAt: '2027-01-20T07:00:00Z' };
  const own = [
    outage,
    { ...outage, entrances: [3] },
    { ...outage, isForChosen: true },
    { ...outage, isForChosen: true, apartmentIds: ['b'] },
  ];
  const others = [
    { ...outage, entrances: [2] },
    { ...outage, isForChosen: true, apartmentIds: ['c'] },
    { kind: 'meeting', startsAt: outage.startsAt },
  ];
  const posts = [restored, ...others, ...own];
  assert.deepEqual(currentOutages(posts, homes, at('2027-01-20T07:59:00Z')), [...own, restored]);
  assert.deepEqual(currentOutages(posts, homes, at('2027-01-20T08:00:00Z')), own);
});

test('a word finds its other forms, and not other words', () => {
  const text = searchableText({
    title: 'Отключение горячей воды',
    body: 'Поверка счётчиков. Газон.',
    updates: [],
  });
  const found = (query) => searchFor(query)(text);
  assert.deepEqual(
    ['вода', 'горячая вода,', 'ОТКЛЮЧЕНИЯ', 'счетчики', 'водой', 'отключ'].filter((query) => !found(query)),
    [],
  );
  assert.deepEqual(['холодная вода', 'водитель', 'газа', 'горе'].filter(found), []);
});

test('a new start raises a doubt when it is long past, or gives under ten days’ notice of a meeting', () => {
  const now = at('2027-01-10T06:00:00Z');
  const meeting = { kind: 'meeting', startsAt: outage.startsAt };
  const doubts = [
    meeting,
    { ...meeting, publishAt: '2027-01-10T06:01:00Z' },
    { ...meeting, startsAt: '2026-01-20T06:00:00Z' },
    { ...meeting, startsAt: null },
    { ...outage, startsAt: '2026-01-20T06:00:00Z' },
    { ...outage, startsAt: '2027-01-10T01:00:00Z' },
  ].map((post) => startDoubt({}, post, now));
  assert.deepEqual(doubts, [null, 'short_notice', 'meeting_past', null, 'began_long_ago', null]);
  assert.equal(startDoubt(meeting, meeting, at(meeting.startsAt) - 1), null);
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
