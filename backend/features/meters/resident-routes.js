import { scope } from '../../platform/access/rules.js';
import { flag, id, month, orNull, paging, uuid } from '../../platform/http/schemas.js';
import { once } from '../../platform/once.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { loadApartmentMeters } from './entries.js';
import { entryScope, generation, meterIdScope, value } from './fields.js';
import { listReadings, meterHistory } from './history.js';
import { presentMeters } from './present.js';
import { attachReadingPhoto, submitReading } from './readings.js';

async function listMeters(db, { viewer, row, query }, { open, period, opensOn, latest, windows }) {
  const [after = ''] = readCursor(query.cursor, ['string']) ?? [];
  const rest = (await loadApartmentMeters(db, row.id, latest)).filter(({ order }) => order > after);
  const { items, next } = pageOf(rest, query.limit, ({ order }) => [order]);
  return {
    items: await presentMeters(db, viewer, items, latest),
    next,
    window: { open, period, opensOn },
    windows,
  };
}

export const residentRoutes = ({ db, write }, calendarOf) => ({
  'GET /apartments/:id/meters': {
    summary: "An apartment's meters with their recent use, and the coming windows",
    role: 'member',
    scope: scope.row('apartments'),
    query: paging(100),
    handler: async (request) => listMeters(db, request, await calendarOf()),
  },
  'POST /meters/:id/readings': {
    summary: 'Send a reading; a second one in a period replaces the first',
    role: 'member',
    scope: meterIdScope(),
    body: {
      clientId: uuid,
      value,
      'period?': month,
      'photoKey?': orNull(id),
      'generation?': generation,
      'phonedIn?': flag,
    },
    async handler({ viewer, row, body }) {
      const calendar = await calendarOf();
      return write((tx) =>
        once(tx, { viewer, clientId: body.clientId, purpose: 'reading' }, () =>
          submitReading(tx, { viewer, calendar, meterId: row.id }, body),
        ),
      );
    },
  },
  'PUT /readings/:id/photo': {
    summary: 'Add a photo to your own reading, after the window has closed too',
    role: 'member',
    scope: entryScope('reading'),
    body: { photoKey: id },
    handler: ({ viewer, row, body }) => write((tx) => attachReadingPhoto(tx, viewer, row, body.photoKey)),
  },
  'GET /meters/:id/readings': {
    summary: "A meter's readings, newest first, with the replaced and rejected ones",
    role: 'member',
    scope: scope.row('meters'),
    query: paging(),
    handler: ({ viewer, row, query }) => listReadings(db, viewer, row, query),
  },
  'GET /meters/:id/history': {
    summary: "A year of a meter's use by month, with its readings, corrections and replacements",
    role: 'member',
    scope: scope.row('meters'),
    handler: async ({ viewer, row }) => meterHistory(db, viewer, row, await calendarOf()),
  },
});
