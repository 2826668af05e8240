import { scope } from '../../platform/access/rules.js';
import { month, oneOf, paging, text } from '../../platform/http/schemas.js';
import { FILTERS, readingsBoard } from './board.js';
import { reviewReading } from './changes.js';
import { EXPORT_FORMATS, EXPORT_LANGUAGES, exportPeriod } from './export/index.js';
import { entryScope } from './fields.js';
import { phonesOf, presenterFor } from './present.js';
import { remindMissing } from './reminders.js';

export const boardRoutes = ({ db, write }, calendarOf) => ({
  'GET /readings/board': {
    summary: "A period's progress, with its missing, suspicious or late readings by apartment",
    role: 'staff',
    scope: scope.building,
    query: {
      ...paging(),
      'period?': month,
      'show?': { ...oneOf(Object.keys(FILTERS)), default: 'all' },
      'q?': text(60),
    },
    handler: async ({ viewer, query }) => readingsBoard(db, viewer, await calendarOf(), query),
  },
  'POST /readings/reminders': {
    summary: 'Notify the apartments that still owe a reading in the open period',
    role: 'staff',
    scope: scope.building,
    async handler() {
      const calendar = await calendarOf();
      return write((tx) => remindMissing(tx, calendar));
    },
  },
  'POST /readings/:id/review': {
    summary: 'Mark a suspicious reading as right, or leave a late one untaken',
    role: 'staff',
    scope: entryScope('reading'),
    async handler({ viewer, row }) {
      const reading = await write((tx) => reviewReading(tx, row.id));
      return presenterFor(viewer, row.apartmentId, await phonesOf(db, [reading])).entry(reading);
    },
  },
  'GET /readings/export': {
    summary: "A period's readings as a file, with the missing meters listed",
    role: 'staff',
    scope: scope.building,
    query: {
      'period?': month,
      'format?': { ...oneOf(EXPORT_FORMATS), default: 'xlsx' },
      'language?': { ...oneOf(EXPORT_LANGUAGES), default: 'ru' },
    },
    async handler({ query }, reply) {
      const { name, type, content } = await exportPeriod(db, await calendarOf(), query);
      reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
      return content;
    },
  },
});
