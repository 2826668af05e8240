import { serverNow } from '../clock';
import { openFile } from '../device/sharing';

/** Hands one event, as `calendarFile` takes it, to the user's calendar. `name` is the file's, without `.ics`. */
export async function addToCalendar({ name, ...event }) {
  const { calendarFile } = await import('./file');
  await openFile({
    name: `${name}.ics`,
    mimeType: 'text/calendar',
    content: calendarFile(event, serverNow()),
  });
}
