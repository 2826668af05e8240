export { usualReadingPeriod } from './calendar.js';
export { planReadings, storeReadings } from './from-file.js';
export { storeClosingReadings } from './marks.js';
export { planMeters, storeMeters } from './register.js';
