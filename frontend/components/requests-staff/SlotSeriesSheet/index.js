import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Chips from '@/components/ui/Chips';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import TimeField from '@/components/ui/TimeField';
import { timesText, useSlotSeriesForm } from '@/hooks/requests/useSlotSeriesForm';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/services/format';
import { categoryOptions } from '@/services/requests/words';

const VISIT_HOURS = [1, 2, 3, 4];

export default function SlotSeriesSheet({ week, visible, onClose, onAdded }) {
  const { t } = useTranslation('requestsStaff');
  const today = useToday();
  const form = useSlotSeriesForm(week, onAdded);
  const times = timesText(form.values);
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

  return (
    <Sheet visible={visible} title={t('series.title')} onClose={onClose}>
      <Chips multiple showLabel options={categoryOptions()} {...bound('categories')} />
      <Chips multiple showLabel options={days} {...bound('weekdays')} />
      <TimeField {...bound('from')} />
      <TimeField {...bound('until')} />
      <Chips showLabel options={lengths} {...bound('minutes')} />
      {times !== '' && (
        <Text variant="small" tone="secondary">
          {t('series.preview', { times })}
        </Text>
      )}
      <FormField form={form} name="capacity" label={t('series.capacity')} inputMode="numeric" />
      <FormActions form={form} label={t('add')} />
    </Sheet>
  );
}
