import { METER_LIMITS } from '@ras/rules/meter';
import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import DeviceFields, { deviceValues } from '@/components/meters-staff/DeviceFields';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import { requiredText } from '@/hooks/field-rules';
import { dialValue, useMeterForm } from '@/hooks/meters-staff/useMeterForm';
import { amountText, dialText, meterPlace } from '@/services/meters/words';
import { correctReplacement, replaceMeter } from '@/services/meters/staff';

const FIELD_OF_ERROR = {
  below_last: 'finalValue',
  above_limit: 'finalValue',
  above_next: 'firstValue',
  meter_exists: 'serial',
};

const bothValues = (t) => ({ finalValue: dialValue(t), firstValue: dialValue(t) });

const recording = (t, meter) => ({
  draftKey: `replacement:${meter.id}:${meter.generation}`,
  saved: {
    finalValue: '',
    firstValue: '',
    serial: '',
    ...deviceValues({ ...meter, verifyBy: null }),
  },
  fields: { ...bothValues(t), serial: requiredText(t, METER_LIMITS.serial) },
  save: (values) => replaceMeter(meter, { ...values, ...deviceValues(values) }),
});

const mending = (t, meter, replacement) => ({
  draftKey: `replacement:${replacement.id}`,
  saved: {
    finalValue: dialText(replacement.finalValue, meter),
    firstValue: dialText(replacement.value, meter),
  },
  fields: bothValues(t),
  save: (values) => correctReplacement(meter, replacement, values),
});

/** Records a replacement, or mends the two values of the one given. */
export default function ReplacementSheet({ meter, name, replacement, onClose }) {
  const { t } = useTranslation('metersStaff');
  const form = useMeterForm({
    ...(replacement ? mending(t, meter, replacement) : recording(t, meter)),
    meter,
    fieldOfError: FIELD_OF_ERROR,
    savedText: t(replacement ? 'saved' : 'replacement.done'),
    onSaved: onClose,
  });
  const finalValue = parseReading(form.values.finalValue);
  const lastValue = t('lastValue', { value: dialText(meter.lastValue, meter) });
  const since = finalValue !== null && amountText(finalValue - parseReading(meter.lastValue), meter);
  const finalHint = since ? `${lastValue} · ${t('use', { amount: since })}` : lastValue;

  return (
    <Sheet visible onClose={onClose} title={t(replacement ? 'replacement.mend' : 'replacement.title')}>
      <Text tone="secondary">{`${name} · ${meterPlace(meter)}`}</Text>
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
