import { monthOf } from '@ras/rules/calendar';
import { sumOf } from '@ras/rules/lists';
import { kindName, unitName } from '@ras/rules/meter';
import { formatShort } from '@ras/rules/reading';
import { monthsBetween } from '@ras/rules/reading-window';
import { loadYearBefore } from '../load.js';
import { figuresOf, isMissing } from '../sheet.js';
import { WORDS } from './words.js';

const shown = (value) => formatShort(value, ',');

const CHANGES = {
  replacement: (entry, words) => words.replaced(entry.oldSerial, shown(entry.finalValue), shown(entry.value)),
  correction: (entry, words) => words.corrected(entry.reason),
  handover: (entry, words) => words.handedOver(shown(entry.value)),
};

function flagsOf({ meter, month, suspicious, waiting }, closesOn, words) {
  const flags = [
    !month.sent && words.missing,
    month.use < 0 ? words.negative : suspicious && words.suspicious,
    waiting && words[waiting.rejectReason === 'window_closed' ? 'late' : 'disputed'](shown(waiting.value)),
    ...month.entries.map((entry) => CHANGES[entry.kind]?.(entry, words)),
    meter.retiredAt !== null && words.retired,
    meter.verifyBy !== null && meter.verifyBy < closesOn && words.verificationOverdue,
  ];
  return flags.filter(Boolean).join('. ');
}

/** A starting value may have been read long before the meter was added. */
const countedFrom = ({ source, date, period }) =>
  source === 'start' && monthOf(date) < period ? monthOf(date) : period;

/** The use of the year before, over the months that it was counted in. Null for a meter that has none. */
function averageUse(ledger, period) {
  const year = ledger.monthsBefore(period);
  // Since the last reading there may be a replacement or a handover, which covers only part of its month.
  const months = year.slice(0, year.findLastIndex(({ sent }) => sent) + 1);
  if (months.length === 0) return null;
  const span = monthsBetween(countedFrom(months[0].opening), months.at(-1).period);
  return Math.max(Math.round(sumOf(months, 'use') / span), 0);
}

export async function averagesFor(db, lines, period) {
  const ids = lines.filter(isMissing).map(({ meter }) => meter.id);
  const loaded = await loadYearBefore(db, ids, period);
  return new Map(loaded.map(({ meter, ledger }) => [meter.id, averageUse(ledger, period)]));
}

/** All that a file may say of one meter. Values are thousandths, and null is an empty cell. */
export function meterRow(apartment, line, { period, closesOn, language, averages }) {
  const { meter, month } = line;
  const words = WORDS[language];
  const [current, use] = figuresOf(line);
  const closing = use === null ? null : month.closing;
  return {
    entrance: apartment.entrance,
    apartment: apartment.number,
    account: apartment.accountNo,
    kind: meter.type,
    type: kindName(line.shownType, language),
    serial: line.serial,
    location: meter.location,
    previous: month.opening.value,
    current,
    use,
    date: closing && closing.date,
    source: closing && words.sources[closing.source],
    flags: flagsOf(line, closesOn, words) || null,
    unit: unitName(meter, language),
    average: averages?.get(meter.id) ?? null,
    missed: isMissing(line) ? monthsBetween(line.ledger.lastSentBefore(period), period) : null,
    month: period.slice(0, 7),
  };
}
