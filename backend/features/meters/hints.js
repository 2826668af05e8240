import { formatReading } from '@ras/rules/reading';
import { isUsualValue, readingHints } from '@ras/rules/reading-hints';
import { loadApartmentValues, loadMeter } from './load.js';
import { presentUsage } from './present.js';

export function asHintsSeeIt({ meter, ledger }, period) {
  const { base, closing, sent, useBefore } = ledger.month(period);
  return {
    id: meter.id,
    type: meter.type,
    unit: meter.unit,
    wholeDigits: meter.wholeDigits,
    decimalDigits: meter.decimalDigits,
    previous: { value: formatReading(base.value), date: base.date },
    useBefore: formatReading(useBefore),
    current: sent ? { value: formatReading(closing.value) } : null,
    usage: presentUsage(ledger, period),
  };
}

export async function warningsFor(tx, loaded, { value, period, date }) {
  const meter = asHintsSeeIt(loaded, period);
  // The other meters only help to explain an unusual value, so a usual one doesn't load them.
  if (isUsualValue({ value, date, meter })) return [];
  const others = await loadApartmentValues(tx, loaded.meter.apartmentId, period);
  return readingHints({ value, date, meter, neighbours: others.map((other) => asHintsSeeIt(other, period)) });
}

export const storedWarnings = (warnings) => (warnings.length > 0 ? JSON.stringify(warnings) : null);

/** A changed value changes the use of the reading after it, so that one is judged again. */
export async function judgeNextReading(tx, meterId, changed) {
  const loaded = await loadMeter(tx, meterId, changed.period);
  const { ledger } = loaded;
  const isAfter = ({ id, kind }) => id !== changed.id && kind === 'reading';
  const next = [...ledger.month(changed.period).sinceMark, ...ledger.after(changed.period)].find(isAfter);
  if (!next) return;
  const warnings = storedWarnings(await warningsFor(tx, loaded, next));
  if (warnings === next.warnings) return;
  await tx.updateTable('meterEntries').set({ warnings, review: null }).where('id', '=', next.id).execute();
}
