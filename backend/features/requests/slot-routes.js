import { REQUEST_CATEGORIES, SLOT_CAPACITY_LIMIT } from '@ras/rules/requests';
import { scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { many, nothing, page, whole } from '../../platform/http/answers.js';
import {
  date,
  dateTime,
  editing,
  integer,
  listOf,
  object,
  oneOf,
  paging,
  repeatable,
} from '../../platform/http/schemas.js';
import { listedRequest, slot, slotFields } from './answers.js';
import { listInSlot } from './lists.js';
import {
  changeCapacity,
  createSeries,
  createSlot,
  listBookable,
  listWeek,
  presentSlot,
  removeSlot,
} from './slots.js';

const category = oneOf(REQUEST_CATEGORIES);
const capacity = integer(1, SLOT_CAPACITY_LIMIT);
const clockTime = { type: 'string', pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' };

const readingRoutes = ({ db, settings }) => ({
  'GET /slots': {
    summary: 'Slots that can be booked now, soonest first',
    role: 'member',
    scope: scope.building,
    query: { ...paging(100), 'category?': category },
    returns: page(slot),
    handler: ({ query }) => listBookable(db, query),
  },
  'GET /slots/week': {
    summary: 'Every slot of the seven days from a date, full ones too',
    role: 'staff',
    scope: scope.building,
    query: { ...paging(100), from: date },
    returns: page(slot),
    handler: async ({ query }) => listWeek(db, (await settings()).timeZone, query),
  },
  'GET /slots/:id': {
    summary: 'A slot with the requests that hold its places',
    role: 'staff',
    scope: scope.custom('building', (on, { params }) => findRow(on, 'slots', params.id)),
    returns: object({ ...slotFields, requests: many(listedRequest) }),
    handler: async ({ viewer, row }) => ({
      ...presentSlot(row),
      requests: await listInSlot(db, viewer, row),
    }),
  },
});

const changingRoutes = ({ write, writeOnce, settings }) => ({
  'POST /slots': {
    summary: 'Add a slot, even beside another, as for a second tradesperson',
    role: 'staff',
    scope: scope.building,
    body: { ...repeatable, start: dateTime, end: dateTime, category, capacity },
    returns: slot,
    handler: (request) => writeOnce(request, 'slot', (tx) => createSlot(tx, request.body)),
  },
  'POST /slots/series': {
    summary:
      "Add each time, in the building's zone, on each date for each category, skipping past and overlapping ones",
    role: 'staff',
    scope: scope.building,
    body: {
      ...repeatable,
      dates: listOf(date, 31),
      times: listOf(object({ from: clockTime, until: clockTime }), 48),
      categories: listOf(category, REQUEST_CATEGORIES.length),
      capacity,
    },
    returns: object({
      created: whole,
      skipped: whole,
      overlapping: { ...whole, description: 'Of the skipped' },
    }),
    async handler(request) {
      const { timeZone } = await settings();
      return writeOnce(request, 'series of slots', (tx) => createSeries(tx, timeZone, request.body));
    },
  },
  'PATCH /slots/:id': {
    summary: "Change a slot's number of places, to no fewer than are booked",
    role: 'staff',
    scope: scope.building,
    body: { ...editing, capacity },
    returns: slot,
    handler: (request) =>
      writeOnce(request, 'change of a slot', (tx) => changeCapacity(tx, request.params.id, request.body)),
  },
  'DELETE /slots/:id': {
    summary: 'Remove a slot that nobody has booked',
    role: 'staff',
    scope: scope.building,
    returns: nothing,
    handler: ({ params }) => write((tx) => removeSlot(tx, params.id)),
  },
});

export const slotRoutes = (context) => ({ ...readingRoutes(context), ...changingRoutes(context) });
