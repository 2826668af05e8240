export { calendarNow } from './calendar.js';
export { entryRow } from './entries.js';
export { addMeters, meterRow, newMetersAmong } from './meters.js';
