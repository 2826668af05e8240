import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import TimeField from '@/components/ui/TimeField';
import { useSlotSeriesForm } from '@/hooks/requests/useSlotSeriesForm';
import { useToday } from '@/hooks/useToday';
import { errorText, formatDate } from '@/services/format';
import { categoryOptions } from '@/services/requests/words';

const VISIT_HOURS = [1, 2, 3, 4];

export default function SlotSeriesSheet({ week, visible, onClose, onAdded }) {
  const { t } = useTranslation('requestsStaff');
  const today = useToday();
  const { form, times, failure } = useSlotSeriesForm(week, onAdded);
  const bound = (name) => ({
    label: t(`series.${name}`),
    value: form.values[name],
    error: form.errors[name],
    onChange: (value) => form.setFieldValue(name, value),
  });
  const days = week
    .map((date, value) => ({ value, label: formatDate(date, { weekday: true, short: true, year: false }) }))
    .filter(({ value }) => week[value] >= today);
  const lengths = VISIT_HOURS.map((hours) => ({ value: hours * 60, label: t('series.hours', { hours }) }));
  const footer = (
    <>
      {failure && <Notice tone="danger" text={errorText(failure, 'requestsStaff')} />}
      <Button label={t('add')} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet visible={visible} title={t('series.title')} onClose={onClose} footer={footer}>
      <Chips multiple showLabel options={categoryOptions()} {...bound('categories')} />
      <Chips multiple showLabel options={days} {...bound('weekdays')} />
      <TimeField {...bound('from')} />
      <TimeField {...bound('until')} />
      <Chips showLabel options={lengths} {...bound('minutes')} />
      {times.length > 0 && (
        <Text variant="small" tone="secondary">
          {t('series.preview', { times: times.map(({ from, until }) => `${from}–${until}`).join(', ') })}
        </Text>
      )}
      <FormField form={form} name="capacity" label={t('series.capacity')} inputMode="numeric" />
    </Sheet>
  );
}
