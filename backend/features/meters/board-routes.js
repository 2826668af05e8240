import { formatReading } from '@ras/rules/reading';
import { scope } from '../../platform/access/rules.js';
import { file, many, moment, nothing, page, string, whole } from '../../platform/http/answers.js';
import { flag, month, object, oneOf, orNull, paging, repeatable, text } from '../../platform/http/schemas.js';
import { TABLE_FORMATS, TABLE_TYPES, sendTable } from '../../platform/tables/write.js';
import { textsAnswer } from '../../platform/texts/queue.js';
import { WINDOW, boardApartment, entry } from './answers.js';
import { readingsBoard } from './board.js';
import { reviewReading } from './changes.js';
import { exportPeriod, missingOnRound, roundSheetTable } from './export/index.js';
import { EXPORT_LAYOUTS } from './export/layouts.js';
import { confirmExport, offerExport } from './export/record.js';
import { WORDS } from './export/words.js';
import { entryScope } from './fields.js';
import { phonesOf, presenterFor } from './present.js';
import { FILTERS } from './progress.js';
import { previewReminder, remindMissing } from './reminders.js';

const forStaff = { role: 'staff', scope: scope.building };
const inLanguage = { 'period?': month, 'language?': { ...oneOf(Object.keys(WORDS)), default: 'ru' } };
const asFile = { ...inLanguage, 'format?': { ...oneOf(TABLE_FORMATS), default: 'xlsx' } };
const table = file(...Object.values(TABLE_TYPES));
const counted = (names) => object(Object.fromEntries(names.map((name) => [name, whole])));

export function boardRoutes(context, calendarOf) {
  const { db, write, progress } = context;

  async function inPeriod(query) {
    const calendar = await calendarOf();
    return [calendar, { ...query, period: query.period ?? (await progress.usualPeriod(calendar)) }];
  }
  const fileOf = (name, { period, format }) => ({ name: `${name}-${period.slice(0, 7)}`, format });

  return {
    'GET /readings/board': {
      summary: "A period's progress, with one of its lists by apartment",
      ...forStaff,
      query: {
        ...paging(),
        'period?': month,
        'show?': { ...oneOf(Object.keys(FILTERS)), default: 'all' },
        'q?': text(60),
      },
      returns: page(boardApartment, {
        window: object({ ...WINDOW, open: flag }),
        latestPeriod: string,
        comingPeriod: string,
        counts: counted([...Object.keys(FILTERS), 'apartments', 'apartmentsMissing']),
        remindedAt: orNull(moment),
        exportedAt: orNull(moment),
      }),
      handler: async ({ viewer, query }) => readingsBoard(context, viewer, await calendarOf(), query),
    },
    'GET /readings/reminders': {
      summary: 'How many apartments a reminder would reach in the app, and how many people by text',
      ...forStaff,
      returns: object({
        withApp: whole,
        unreachable: whole,
        toText: whole,
        remindedAt: orNull(moment),
        allowedAt: orNull(moment),
        texts: textsAnswer,
      }),
      handler: async () => previewReminder(context, await calendarOf()),
    },
    'POST /readings/reminders': {
      summary:
        'Notify the apartments that still owe a reading; `byText` also texts each person once a period',
      ...forStaff,
      body: { ...repeatable, 'byText?': flag },
      returns: counted(['reminded', 'unreachable', 'texts']),
      handler: async (request) => remindMissing(context, await calendarOf(), request),
    },
    'POST /readings/:id/review': {
      summary: 'Mark a suspicious reading as right, or leave a late or disputed one untaken',
      role: 'staff',
      scope: entryScope('reading'),
      returns: entry,
      async handler({ viewer, row }) {
        const reading = await write((tx) => reviewReading(tx, row.id));
        return presenterFor(viewer, row.apartmentId, await phonesOf(db, [reading])).entry(reading);
      },
    },
    'GET /readings/export': {
      summary:
        "A period's readings as a file, with the missing meters listed; the header x-export-id names it",
      ...forStaff,
      query: { ...asFile, 'layout?': { ...oneOf(Object.keys(EXPORT_LAYOUTS)), default: 'meters' } },
      returns: table,
      async handler(request, reply) {
        const [calendar, query] = await inPeriod(request.query);
        const exported = await exportPeriod(db, calendar, query);
        const content = await sendTable(reply, fileOf('readings', query), exported.table);
        // The accountant gets the file also when the note can't be stored, as on a full disk.
        await write((tx) => offerExport(tx, query.period, exported.figures)).then(
          (id) => void reply.header('x-export-id', id),
          (err) => context.log.warn({ err }, 'could not note an export of readings'),
        );
        return content;
      },
    },
    'POST /readings/exports/:id/saved': {
      summary:
        'Say, within an hour, that an export was saved; the board then shows what has changed since it',
      ...forStaff,
      returns: nothing,
      handler: ({ params }) => write((tx) => confirmExport(tx, params.id)),
    },
    'GET /readings/round-sheet': {
      summary: "A period's missing meters in walking order, as a file to fill in and import",
      ...forStaff,
      query: asFile,
      returns: table,
      async handler(request, reply) {
        const [calendar, query] = await inPeriod(request.query);
        const homes = await missingOnRound(context, calendar, query);
        return sendTable(reply, fileOf('round', query), roundSheetTable(homes, query.language));
      },
    },
    'GET /readings/round': {
      summary: 'The same list, for printing',
      ...forStaff,
      query: inLanguage,
      returns: object({
        meters: many(
          object({
            entrance: orNull(whole),
            ...{ apartment: string, type: string, serial: string, location: string, previous: string },
          }),
        ),
      }),
      async handler({ query }) {
        const meters = (await missingOnRound(context, ...(await inPeriod(query)))).flat();
        return { meters: meters.map((row) => ({ ...row, previous: formatReading(row.previous) })) };
      },
    },
  };
}
