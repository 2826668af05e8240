import { isStaff } from '@ras/rules/roles';
import { sendQueuedTexts } from '../../platform/texts/sending.js';
import { boardRoutes } from './board-routes.js';
import { calendarNow } from './calendar.js';
import { visibleEntry } from './fields.js';
import { managerRoutes } from './manager-routes.js';
import { deleteUnreadMeters } from './meters.js';
import { PHOTO_KIND } from './photos.js';
import { trackProgress } from './progress.js';
import { REMINDER, TEXT_KIND, composeTexts, reminderAtDelivery } from './reminders.js';
import { residentRoutes } from './resident-routes.js';

export default function meters(context) {
  const calendarOf = async () => calendarNow(await context.settings());
  const progress = trackProgress(context);
  const groups = [residentRoutes, managerRoutes, boardRoutes];

  // Counting a large building takes a second and tens of megabytes, so it waits until staff open the app.
  let staffCame = false;
  function noteStaff(viewer) {
    if (isStaff(viewer.role)) staffCame = true;
  }

  async function countAhead() {
    if (!staffCame) return;
    staffCame = false;
    const calendar = await calendarOf();
    await progress.of(await progress.usualPeriod(calendar), calendar);
  }

  return {
    routes: Object.assign({}, ...groups.map((routesOf) => routesOf({ ...context, progress }, calendarOf))),
    events: { [REMINDER]: reminderAtDelivery(context) },
    photos: {
      [PHOTO_KIND]: async (viewer, id) => (await visibleEntry(context.db, viewer, id, 'reading')) !== null,
    },
    hooks: { deleteApartment: deleteUnreadMeters, describeViewer: noteStaff },
    jobs: [
      {
        name: 'text reminders of readings',
        every: '*/10 * * * * *',
        run: () => sendQueuedTexts(context, TEXT_KIND, composeTexts),
      },
      { name: 'count readings', every: '*/2 * * * * *', background: true, run: countAhead },
    ],
  };
}
