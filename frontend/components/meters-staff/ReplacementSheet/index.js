import { METER_LIMITS } from '@ras/rules/meter';
import { parseReading } from '@ras/rules/reading';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DeviceFields, { deviceValues } from '@/components/meters-staff/DeviceFields';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import { requiredText } from '@/hooks/field-rules';
import { dialValue, useMeterForm } from '@/hooks/meters-staff/useMeterForm';
import { usePeriods } from '@/hooks/meters-staff/usePeriods';
import { correctReplacement, replaceMeter } from '@/services/meters/staff';
import { amountText, dialText, meterPlace } from '@/services/meters/words';

const FIELD_OF_ERROR = {
  below_last: 'finalValue',
  below_reading: 'finalValue',
  above_limit: 'finalValue',
  above_next: 'firstValue',
  meter_exists: 'serial',
};

const bothValues = (t) => ({ finalValue: dialValue(t), firstValue: dialValue(t) });

const recording = (t, meter) => ({
  draftKey: ['replacement', meter.id, meter.generation].filter(Boolean).join(':'),
  saved: { finalValue: '', firstValue: '', serial: '', ...deviceValues({ ...meter, verifyBy: null }) },
  version: meter.version,
  fields: { ...bothValues(t), serial: requiredText(t, METER_LIMITS.serial) },
  send: (fields) =>
    replaceMeter(meter, { ...fields, generation: meter.generation, verifyBy: fields.verifyBy || null }),
});

const mending = (t, meter, replacement) => ({
  draftKey: `replacement:${replacement.id}`,
  saved: {
    finalValue: dialText(replacement.finalValue, meter),
    firstValue: dialText(replacement.value, meter),
  },
  fields: bothValues(t),
  send: (fields) => correctReplacement(meter, replacement, fields),
});

/** Records a replacement, or mends the two values of the one given. */
export default function ReplacementSheet({ meter: live, name, replacement, onClose }) {
  const { t } = useTranslation('metersStaff');
  // Taken for the next device's, the old one's final value would count its whole life as one month's use.
  const [opened] = useState(live);
  const meter = live.generation === opened.generation ? live : opened;
  const { coming } = usePeriods();
  const { send, ...kind } = replacement ? mending(t, meter, replacement) : recording(t, meter);
  // The server names a reading that the list doesn't show.
  const [named, setNamed] = useState(null);
  const month = replacement ? null : [meter, ...meter.later].find(({ period }) => period >= coming);
  const reading = named ?? (month?.current?.readingId && month.current.value);
  const isBelowReading = ({ finalValue }) =>
    Boolean(reading) && parseReading(finalValue) < parseReading(reading);

  const form = useMeterForm({
    ...kind,
    meter,
    describe: ({ finalValue, firstValue, serial }) => [
      finalValue && `${finalValue} → ${firstValue}`,
      meterPlace({ serial: serial || meter.serial }),
    ],
    fieldOfError: FIELD_OF_ERROR,
    question: (values) =>
      isBelowReading(values) && {
        title: t('replacement.belowTitle'),
        message: t('replacement.belowText', { value: values.finalValue, reading: dialText(reading, meter) }),
        confirmLabel: t('phoned.saveAs', { value: values.finalValue }),
      },
    submit: (values, { clientId, version }) =>
      send({ ...values, clientId, version, belowReading: isBelowReading(values) }),
    onRefused: ({ code, details }) => code === 'below_reading' && setNamed(details.reading),
    savedText: t(replacement ? 'saved' : 'replacement.done'),
    onSaved: onClose,
  });
  const finalValue = parseReading(form.values.finalValue);
  const lastValue = t('lastValue', { value: dialText(meter.lastValue, meter) });
  const since = finalValue !== null && amountText(finalValue - parseReading(meter.lastValue), meter);
  const finalHint = since ? `${lastValue} · ${t('replacement.since', { amount: since })}` : lastValue;

  return (
    <Sheet visible onClose={onClose} title={t(replacement ? 'replacement.mend' : 'replacement.title')}>
      <Text tone="secondary">{[name, meterPlace(meter)].filter(Boolean).join(' · ')}</Text>
      <ValueField
        {...{ form, meter }}
        name="finalValue"
        label={t('replacement.finalValue')}
        hint={replacement ? undefined : finalHint}
      />
      <ValueField {...{ form, meter }} name="firstValue" label={t('replacement.firstValue')} />
      {!replacement && (
        <>
          <FormField form={form} name="serial" label={t('replacement.serial')} autoCorrect={false} />
          <DeviceFields form={form} />
        </>
      )}
      <FormActions form={form} />
    </Sheet>
  );
}
