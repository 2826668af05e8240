import { visitTimes } from '@ras/rules/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { addSlotSeries } from '@/services/requests/slots';
import { categoryName } from '@/services/requests/words';
import { capacityRule } from './capacity-rule';

const USUAL_WEEK = {
  weekdays: [0, 1, 2, 3, 4],
  categories: ['plumbing', 'electrical'],
  from: '09:00',
  until: '17:00',
  minutes: 120,
  capacity: '1',
};

export const timesText = (values) =>
  visitTimes(values)
    .map(({ from, until }) => `${from}–${until}`)
    .join(', ');

/** Days are kept as weekdays, so the pattern last sent serves the next week too. */
export function useSlotSeriesForm(week, onAdded) {
  const { t } = useTranslation('requestsStaff');
  const today = useToday();
  const [pattern, setPattern] = useState(USUAL_WEEK);
  const datesOf = (weekdays) => weekdays.map((day) => week[day]).filter((date) => date >= today);
  return useServerForm({
    draftKey: `slots:${week[0]}`,
    saved: pattern,
    schema: object({
      weekdays: array().test('days', t('series.needDays'), (weekdays) => datesOf(weekdays).length > 0),
      categories: array().min(1, t('series.needCategories')),
      until: string().test('hours', t('series.needHours'), (_, { parent }) => visitTimes(parent).length > 0),
      capacity: capacityRule(t),
    }),
    describe: (values) => [values.categories.map(categoryName).join(', '), timesText(values)],
    async submit(values, { clientId }) {
      const { weekdays, categories, capacity } = values;
      const series = { dates: datesOf(weekdays), times: visitTimes(values), categories };
      return { ...(await addSlotSeries({ ...series, capacity: Number(capacity), clientId })), values };
    },
    namespace: 'requestsStaff',
    onSaved({ values, ...counts }) {
      setPattern(values);
      onAdded(counts, values.categories);
    },
  });
}
