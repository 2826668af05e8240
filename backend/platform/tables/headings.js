import { anyOf, wordsOf } from './words.js';

const RUBLES = 'руб|рубли|рублей|рублях|р|rub|rur|ro?ubles?';
const KOPECKS = 'коп|копейки|копеек|копейках|kop|kope[ck]k?s?|copecks?';
const MEASURES = 'м2|м²|кв м|m2|m²|sq ?m|м3|м³|куб м|m3|квт ?ч|kwh';
const UNITS = `(?:(?:в|in) )?(?:${RUBLES}|${KOPECKS}|${MEASURES})`;
const TRAILING_UNITS = new RegExp(`(?:(?:^| )${UNITS}){1,2}$`);
const NAMES_RUBLES = new RegExp(`(?:^| )(?:${RUBLES})(?: |$)`);
const NAMES_KOPECKS = new RegExp(`(?:^| )(?:${KOPECKS})(?: |$)`);
const UNITS_ONLY = anyOf(`(?:(?:тыс|млн) )?${UNITS}(?: ${UNITS})?`);

/** `rubles`, `kopecks` or null. The customary `руб. коп.` is rubles with decimals. */
export function moneyUnitOf(text) {
  const words = wordsOf(text);
  if (NAMES_RUBLES.test(words)) return 'rubles';
  return NAMES_KOPECKS.test(words) ? 'kopecks' : null;
}

export const isUnitsRow = (cells) => cells.every((cell) => !cell || UNITS_ONLY.test(wordsOf(cell)));

/** Printed forms number their columns 1, 2, 3… under the headings. */
export function isNumberingRow(cells) {
  const filled = cells.filter(Boolean);
  return filled.length > 3 && filled.every((cell, index) => cell === String(index + 1));
}

/**
 * Finds the layout's columns among a row's cells. Gives `positions` by column, and a `clash` where two
 * headings could both be one column.
 */
export function matchHeadings(cells, columns) {
  const names = cells.map(wordsOf).map((words) => (words ? words.replace(TRAILING_UNITS, '') : null));
  const indexesOf = (pattern) =>
    names.flatMap((name, at) => (name !== null && pattern?.test(name) ? at : []));
  const taken = new Set();
  const found = Object.entries(columns).map(([column, { heading, fallback, rival }]) => {
    const exact = indexesOf(heading);
    const indexes = exact.length > 0 ? exact : indexesOf(fallback).filter((at) => !taken.has(at));
    indexes.forEach((at) => taken.add(at));
    return { column, rival, indexes };
  });

  const positions = {};
  let clash = null;
  for (const { column, rival, indexes } of found.filter((match) => match.indexes.length > 0)) {
    positions[column] = indexes[0];
    const other = indexes[1] ?? indexesOf(rival).find((at) => !taken.has(at));
    if (other !== undefined) clash ??= { column, first: cells[indexes[0]], second: cells[other] };
  }
  const last = cells.findLastIndex(Boolean);
  const isAllKnown = names.every((name, at) => taken.has(at) || at > last || (name === null && cells[at]));
  for (const [column, { standIn }] of Object.entries(columns)) {
    if (!isAllKnown || column in positions || !(standIn in positions)) continue;
    positions[column] = positions[standIn];
    delete positions[standIn];
  }
  return { positions, clash };
}
