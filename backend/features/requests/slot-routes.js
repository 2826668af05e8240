import { REQUEST_CATEGORIES, SLOT_CAPACITY_LIMIT } from '@ras/rules/requests';
import { scope } from '../../platform/access/rules.js';
import { date, dateTime, integer, listOf, object, oneOf, paging } from '../../platform/http/schemas.js';
import { createSeries, createSlot, listBookable, listWeek, removeSlot } from './slots.js';

const category = oneOf(REQUEST_CATEGORIES);
const capacity = integer(1, SLOT_CAPACITY_LIMIT);
const clockTime = { type: 'string', pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' };

export const slotRoutes = ({ db, write, settings }) => ({
  'GET /slots': {
    summary: 'Slots that can be booked now, soonest first',
    role: 'member',
    scope: scope.building,
    query: { ...paging(100), 'category?': category },
    handler: ({ query }) => listBookable(db, query),
  },
  'GET /slots/week': {
    summary: 'Every slot of the seven days from a date, full ones too',
    role: 'staff',
    scope: scope.building,
    query: { ...paging(100), from: date },
    handler: async ({ query }) => listWeek(db, (await settings()).timeZone, query),
  },
  'POST /slots': {
    summary: 'Add a slot',
    role: 'staff',
    scope: scope.building,
    body: { start: dateTime, end: dateTime, category, capacity },
    handler: ({ body }) => write((tx) => createSlot(tx, body)),
  },
  'POST /slots/series': {
    summary: "Add each time, in the building's zone, on each date for each category; a repeat adds nothing",
    role: 'staff',
    scope: scope.building,
    body: {
      dates: listOf(date, 31),
      times: listOf(object({ from: clockTime, until: clockTime }), 48),
      categories: listOf(category, REQUEST_CATEGORIES.length),
      capacity,
    },
    async handler({ body }) {
      const { timeZone } = await settings();
      return write((tx) => createSeries(tx, timeZone, body));
    },
  },
  'DELETE /slots/:id': {
    summary: 'Remove a slot that nobody has booked',
    role: 'staff',
    scope: scope.building,
    handler: ({ params }) => write((tx) => removeSlot(tx, params.id)),
  },
});
