import { METER_LIMITS, monthUseAt } from '@ras/rules/meter';
import { formatReading, parseReading, parseUse } from '@ras/rules/reading';
import { readingHints } from '@ras/rules/reading-hints';
import { useTranslation } from 'react-i18next';
import { requiredText } from '@/hooks/field-rules';
import { correctMeter } from '@/services/meters/staff';
import { devicePlace, hintText } from '@/services/meters/staff-words';
import { amountText, dialText, monthText } from '@/services/meters/words';
import { dialValue, useMeterForm } from './useMeterForm';
import { useReadingDay } from './usePeriods';

/** The meter without an earlier correction of the month, which the new one takes the place of. */
function beforeCorrections(meter) {
  const { previous, opening, useBefore } = meter;
  const isSameDial = parseReading(previous.value) - parseUse(useBefore) === parseReading(opening.value);
  return isSameDial ? { ...meter, previous: opening, useBefore: formatReading(0) } : meter;
}

/** What the typed text would do: the month's `use`, the next month's, and the `doubts` to put to the manager. */
function effectOf(text, { meter, neighbours, date, t }) {
  const value = parseReading(text);
  if (value === null) return { use: null, doubts: [] };
  const next = meter.later.find(({ current }) => current);
  const follows = next && next === meter.later[0];
  const nextUse = follows ? parseUse(next.current.use) + parseReading(next.opening.value) - value : null;
  const nextText =
    follows && t('correction.nextUse', { month: monthText(next.period), amount: amountText(nextUse, meter) });
  if (meter.period < meter.firstPeriod) return { use: null, nextText, doubts: [] };

  const use = monthUseAt(meter, value);
  const [hint] = readingHints({ value, date, meter: beforeCorrections(meter), neighbours });
  const doubts = [use < 0 && t('correction.negative'), hint && hintText(hint)].filter(Boolean);
  return { use, nextText, doubts, suggestion: hint?.suggestion };
}

/** Corrects the value of the period that `meter` is listed in. With `late`, takes that reading. */
export function useCorrectionForm({ meter, neighbours, late, onSaved }) {
  const { t } = useTranslation('metersStaff');
  const day = useReadingDay(meter.period);
  const date = meter.current?.date ?? day;
  const effect = (text) => effectOf(text, { meter, neighbours, date, t });
  const standing = meter.period < meter.firstPeriod ? meter.opening : meter.current;
  const standingText = standing && t('correction.standing', { value: dialText(standing.value, meter) });

  const form = useMeterForm({
    meter,
    draftKey: `correction:${late?.id ?? meter.id}:${meter.period}`,
    saved: { value: late ? dialText(late.value, meter) : '', reason: late ? t('correction.lateReason') : '' },
    version: meter.valuesVersion,
    describe: ({ value, reason }) => [devicePlace(meter), value || standingText, reason],
    fields: { value: dialValue(t), reason: requiredText(t, METER_LIMITS.reason) },
    fieldOfError: { above_next: 'value' },
    question({ value }) {
      const { use, doubts } = effect(value);
      if (doubts.length === 0) return null;
      return {
        title: t('correction.sure', { value }),
        message: [`${t('use', { amount: amountText(use, meter) })}.`, ...doubts].join(' '),
        confirmLabel: t('phoned.saveAs', { value }),
      };
    },
    submit: ({ value, reason }, { clientId, version }) =>
      correctMeter(meter, { clientId, version, value, reason, readingId: late?.id }),
    savedText: t(late ? 'correction.taken' : 'correction.done'),
    onSaved,
  });

  return { form, standingText, previous: beforeCorrections(meter).previous, ...effect(form.values.value) };
}
