import { METER_LIMITS } from '@ras/rules/meter';
import { parseReading, parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import ValueField from '@/components/meters-staff/ValueField';
import Sheet from '@/components/modals/Sheet';
import PhotoZoom from '@/components/photos/PhotoZoom';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { requiredText } from '@/hooks/field-rules';
import { dialValue, useMeterForm } from '@/hooks/meters-staff/useMeterForm';
import { formatMonth } from '@/services/format';
import { amountText, dialText, meterPlace } from '@/services/meters/words';
import { correctMeter } from '@/services/meters/staff';

// Counted from the present use where there is one, since that holds a replaced device's part too.
const periodUse = ({ current, previous }, value) =>
  current
    ? parseUse(current.use) + value - parseReading(current.value)
    : value - parseReading(previous.value);

/** Corrects the value of the meter's period or the one before it. With `late`, takes that reading. */
export default function CorrectionSheet({ meter, name, late, onClose }) {
  const { t } = useTranslation('metersStaff');
  const { period, opening, current } = meter;
  const form = useMeterForm({
    meter,
    draftKey: `correction:${late?.id ?? meter.id}:${period}`,
    saved: {
      period,
      value: late ? dialText(late.value, meter) : '',
      reason: late ? t('correction.lateReason') : '',
    },
    fields: { value: dialValue(t), reason: requiredText(t, METER_LIMITS.reason) },
    fieldOfError: { above_next: 'value' },
    save: (values) => correctMeter(meter, { ...values, readingId: late?.id }),
    savedText: t(late ? 'correction.taken' : 'correction.done'),
    onSaved: onClose,
  });

  // Until a meter's first period opens, its starting value is all that there is to correct.
  const isOpening = form.values.period <= opening.period;
  const standing = isOpening ? opening : current;
  const reading = late ?? (isOpening ? null : current);
  const suggestion = reading?.warnings[0]?.suggestion;
  const value = parseReading(form.values.value);
  const use = value === null || isOpening ? null : periodUse(meter, value);
  const openingLabel = opening.source === 'start' ? t('form.startValue') : formatMonth(opening.period);

  return (
    <Sheet visible title={t(late ? 'correction.takeTitle' : 'correction.title')} onClose={onClose}>
      <Text tone="secondary">{`${name} · ${meterPlace(meter)}`}</Text>
      {!late && opening.period < period && (
        <Chips
          showLabel
          label={t('correction.which')}
          options={[
            { value: period, label: formatMonth(period) },
            { value: opening.period, label: openingLabel },
          ]}
          value={form.values.period}
          onChange={(chosen) => form.setFieldValue('period', chosen)}
        />
      )}
      {reading?.photoKey && <PhotoZoom photoKey={reading.photoKey} label={name} />}
      <Text>
        {[
          !isOpening && t('previous', { value: dialText(opening.value, meter) }),
          standing && t('correction.standing', { value: dialText(standing.value, meter) }),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <ValueField
        {...{ form, meter }}
        name="value"
        label={t('correction.value')}
        hint={use === null ? undefined : t('use', { amount: amountText(use, meter) })}
      />
      {suggestion && parseReading(suggestion) !== value && (
        <Button
          variant="secondary"
          label={t('useSuggestion', { value: dialText(suggestion, meter) })}
          onPress={() => form.setFieldValue('value', dialText(suggestion, meter))}
        />
      )}
      {use < 0 && <Notice tone="warning" text={t('correction.negative')} />}
      <FormField form={form} name="reason" label={t('correction.reason')} hint={t('correction.reasonHint')} />
      <FormActions form={form} label={late && t('late.take')} />
    </Sheet>
  );
}
