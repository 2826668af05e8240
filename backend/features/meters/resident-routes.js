import { scope } from '../../platform/access/rules.js';
import { many, moment, page, string } from '../../platform/http/answers.js';
import { dateTime, flag, id, month, object, orNull, paging, uuid } from '../../platform/http/schemas.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { WINDOW, acceptedReading, entry, history, meter } from './answers.js';
import { entryScope, generation, meterIdScope, value } from './fields.js';
import { listReadings, meterHistory } from './history.js';
import { isInUse, loadApartmentMeters, loadApartments } from './load.js';
import { changeReadingPhoto } from './photos.js';
import { presentMeters } from './present.js';
import { submitReading } from './readings.js';
import { hasValueIn } from './sheet.js';

/** A named period also lists the meters that had a value in it and have been retired since. */
async function metersIn(db, apartmentId, period, latest) {
  if (!period) return loadApartmentMeters(db, apartmentId, latest);
  const all = await loadApartments(db, [apartmentId], period);
  return all.filter((one) => isInUse(one) || hasValueIn(one, period));
}

async function listMeters(db, { viewer, row, query }, { open, period, opensOn, latest, windows }) {
  const [after = ''] = readCursor(query.cursor, ['string']) ?? [];
  const rest = (await metersIn(db, row.id, query.period, latest)).filter(({ order }) => order > after);
  const { items, next } = pageOf(rest, query.limit, ({ order }) => [order]);
  return {
    items: await presentMeters(db, viewer, items, { latest, period: query.period }),
    next,
    window: { open, period, opensOn },
    windows,
  };
}

export const residentRoutes = ({ db, write, writeOnce }, calendarOf) => ({
  'GET /apartments/:id/meters': {
    summary: "An apartment's meters with their recent use, and the coming windows",
    role: 'member',
    scope: scope.row('apartments'),
    query: { ...paging(100), 'period?': month },
    returns: page(meter, {
      window: object({ open: flag, period: string, opensOn: string }),
      windows: many(object({ ...WINDOW, opensAt: moment, closesAt: moment })),
    }),
    handler: async (request) => listMeters(db, request, await calendarOf()),
  },
  'POST /meters/:id/readings': {
    summary: 'Send a reading; of two in a period, the one typed later stands',
    role: 'member',
    scope: meterIdScope(),
    body: {
      clientId: uuid,
      value,
      'period?': month,
      'photoKey?': orNull(id),
      'generation?': generation,
      'enteredAt?': dateTime,
      'disputed?': { ...flag, description: 'Keeps a value that is out of range for a manager to decide on' },
      'phonedIn?': flag,
    },
    returns: acceptedReading,
    async handler(request) {
      const { viewer, row, body } = request;
      const calendar = await calendarOf();
      return writeOnce(request, 'reading', (tx) =>
        submitReading(tx, { viewer, calendar, meterId: row.id }, body),
      );
    },
  },
  'PUT /readings/:id/photo': {
    summary: 'Set or remove the photo of your own reading, after the window has closed too',
    role: 'member',
    scope: entryScope('reading'),
    body: { photoKey: orNull(id) },
    returns: entry,
    handler: ({ viewer, row, body }) => write((tx) => changeReadingPhoto(tx, viewer, row, body.photoKey)),
  },
  'GET /meters/:id/readings': {
    summary: "A meter's readings, newest first, with the replaced and rejected ones",
    role: 'member',
    scope: scope.row('meters'),
    query: paging(),
    returns: page(entry),
    handler: ({ viewer, row, query }) => listReadings(db, viewer, row, query),
  },
  'GET /meters/:id/history': {
    summary: "A year of a meter's use by month, with its readings, corrections and replacements",
    role: 'member',
    scope: scope.row('meters'),
    returns: history,
    handler: async ({ viewer, row }) => meterHistory(db, viewer, row, await calendarOf()),
  },
});
