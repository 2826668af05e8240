import { SLOT_CAPACITY_LIMIT, visitTimes } from '@ras/rules/requests';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';
import { useToday } from '@/hooks/useToday';
import { addSlotSeries } from '@/services/requests/slots';
import { showToast } from '@/stores/feedback';

const USUAL_WEEK = {
  weekdays: [0, 1, 2, 3, 4],
  categories: ['plumbing', 'electrical'],
  from: '09:00',
  until: '17:00',
  minutes: 120,
  capacity: '1',
};

const isCapacity = (text = '') =>
  /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= SLOT_CAPACITY_LIMIT;

/** Days are kept as weekdays, so the same pattern serves the next week too. */
export function useSlotSeriesForm(week, onAdded) {
  const { t } = useTranslation('requestsStaff');
  const today = useToday();
  const datesOf = (weekdays) => weekdays.map((day) => week[day]).filter((date) => date >= today);
  const form = useFormik({
    initialValues: USUAL_WEEK,
    validationSchema: object({
      weekdays: array().test('days', t('series.needDays'), (weekdays) => datesOf(weekdays).length > 0),
      categories: array().min(1, t('series.needCategories')),
      until: string().test('hours', t('series.needHours'), (_, { parent }) =>
        Boolean(parent.from && parent.until && visitTimes(parent).length),
      ),
      capacity: string().test(
        'capacity',
        t('series.needCapacity', { limit: SLOT_CAPACITY_LIMIT }),
        isCapacity,
      ),
    }),
    async onSubmit(values, { setStatus }) {
      const { weekdays, categories, capacity } = values;
      const series = {
        dates: datesOf(weekdays),
        times: visitTimes(values),
        categories,
        capacity: Number(capacity),
      };
      setStatus(undefined);
      await addSlotSeries(series).then(({ created, skipped }) => {
        showToast(t(skipped > 0 ? 'series.addedSome' : 'series.added', { created, skipped }));
        onAdded(categories);
      }, setStatus);
    },
  });
  return { form, times: visitTimes(form.values), failure: form.status };
}
