import { periodSheet } from '../sheet.js';
import { FORMATS } from './files.js';
import { exportRows } from './rows.js';
import { WORDS } from './words.js';

export const EXPORT_FORMATS = Object.keys(FORMATS);
export const EXPORT_LANGUAGES = Object.keys(WORDS);

export async function exportPeriod(db, calendar, { period = calendar.latest, format, language }) {
  const words = WORDS[language];
  const rows = exportRows(await periodSheet(db, period), calendar.windowOf(period).closesOn, words);
  return {
    name: `readings-${period.slice(0, 7)}.${format}`,
    type: FORMATS[format].type,
    content: await FORMATS[format].write(rows, words),
  };
}
