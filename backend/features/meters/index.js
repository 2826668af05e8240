import { boardRoutes } from './board-routes.js';
import { calendarNow } from './calendar.js';
import { visibleEntry } from './fields.js';
import { managerRoutes } from './manager-routes.js';
import { PHOTO_KIND } from './readings.js';
import { REMINDER, reminderAtDelivery } from './reminders.js';
import { residentRoutes } from './resident-routes.js';

export default function meters(context) {
  const calendarOf = async () => calendarNow(await context.settings());
  const groups = [residentRoutes, managerRoutes, boardRoutes];
  return {
    routes: Object.assign({}, ...groups.map((routesOf) => routesOf(context, calendarOf))),
    events: { [REMINDER]: reminderAtDelivery(context) },
    photos: {
      [PHOTO_KIND]: async (viewer, id) => (await visibleEntry(context.db, viewer, id, 'reading')) !== null,
    },
  };
}
