import { inTurns } from '../../../platform/turns.js';
import { allApartments, figuresOf, isMissing, sheetOf } from '../sheet.js';
import { EXPORT_LAYOUTS, roundSheetLayout } from './layouts.js';
import { averagesFor, meterRow } from './rows.js';
import { WORDS } from './words.js';

// A missing meter's average takes a year of entries.
const APARTMENTS_A_TURN = 10;

/** The month as a `table` to write, with the `figures` to remember it by. */
export async function exportPeriod(db, calendar, { period, layout, language }) {
  const { closesOn } = calendar.windowOf(period);
  const [homes, figures] = [[], {}];
  for await (const apartments of inTurns(await allApartments(db), APARTMENTS_A_TURN)) {
    const sheet = (await sheetOf(db, apartments, period)).filter(({ lines }) => lines.length > 0);
    const all = sheet.flatMap(({ lines }) => lines);
    const facts = { period, closesOn, language, averages: await averagesFor(db, all, period) };
    homes.push(...sheet.map(({ apartment, lines }) => lines.map((line) => meterRow(apartment, line, facts))));
    for (const line of all) if (line.month.use !== null) figures[line.meter.id] = figuresOf(line);
  }
  const words = WORDS[language];
  return { table: { sheet: words.sheet, ...EXPORT_LAYOUTS[layout](homes, words) }, figures };
}

/** The missing meters as `meterRow`s, a list for each apartment, entrance by entrance. */
export async function missingOnRound({ db, progress }, calendar, { period, language }) {
  const walk = (await progress.of(period, calendar)).homes
    .filter(({ counts }) => counts.missing > 0)
    .map(({ apartment }) => apartment)
    .sort((a, b) => (a.entrance ?? Number.MAX_VALUE) - (b.entrance ?? Number.MAX_VALUE));
  const homes = [];
  for await (const apartments of inTurns(walk)) {
    for (const { apartment, lines } of await sheetOf(db, apartments, period)) {
      // Whoever walks the round compares the dial with what it last showed, which a replacement has changed.
      const rowOf = (line) => ({
        ...meterRow(apartment, line, { period, language }),
        previous: line.month.base.value,
        current: null,
      });
      homes.push(lines.filter(isMissing).map(rowOf));
    }
  }
  return homes;
}

export const roundSheetTable = (homes, language) => ({
  sheet: WORDS[language].roundSheet,
  ...roundSheetLayout(homes, WORDS[language]),
});
