import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import ValueField from '@/components/meters-staff/ValueField';
import PhotoZoom from '@/components/photos/PhotoZoom';
import Button from '@/components/ui/Button';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useCorrectionForm } from '@/hooks/meters-staff/useCorrectionForm';
import { devicePlace } from '@/services/meters/staff-words';
import { amountText, dialText } from '@/services/meters/words';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

export default function CorrectionForm({ name, ...subject }) {
  const { t } = useTranslation('metersStaff');
  const { meter, late } = subject;
  const {
    form,
    standingText,
    previous,
    use,
    nextText,
    doubts,
    suggestion: offered,
  } = useCorrectionForm(subject);
  const reading = late ?? meter.current;
  const suggestion = offered ?? reading?.warnings[0]?.suggestion;
  const isStart = meter.period < meter.firstPeriod;

  return (
    <>
      <Text tone="secondary">{joined(name, devicePlace(meter))}</Text>
      {reading?.photoKey && <PhotoZoom photoKey={reading.photoKey} label={name} />}
      <Text>
        {joined(!isStart && t('previous', { value: dialText(previous.value, meter) }), standingText)}
      </Text>
      <ValueField
        {...{ form, meter }}
        name="value"
        label={t('correction.value')}
        hint={joined(use !== null && t('use', { amount: amountText(use, meter) }), nextText) || undefined}
      />
      {suggestion && parseReading(suggestion) !== parseReading(form.values.value) && (
        <Button
          variant="secondary"
          label={t('useSuggestion', { value: dialText(suggestion, meter) })}
          onPress={() => form.setFieldValue('value', dialText(suggestion, meter))}
        />
      )}
      <FormField form={form} name="reason" label={t('correction.reason')} hint={t('correction.reasonHint')} />
      {doubts.length > 0 && <Notice tone="warning" text={doubts.join(' ')} />}
      <FormActions form={form} label={late && t('late.take')} />
    </>
  );
}
