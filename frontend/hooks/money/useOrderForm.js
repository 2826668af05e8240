import { LIMITS } from '@ras/rules/limits';
import { isOrderDate } from '@ras/rules/order';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useServerForm } from '@/hooks/building/useServerForm';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/services/device/ids';
import { placeOrder } from '@/services/orders';

export function useOrderForm({ item, apartment, onPlaced }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const form = useServerForm({
    draftKey: `order:${apartment.id}:${item.id}`,
    saved: { date: '', comment: '' },
    schema: object({
      date: string()
        .required(t('order.dateMissing'))
        .test('date', t('errors.date_passed'), (date) => !date || isOrderDate(date, today)),
      comment: string().max(LIMITS.comment, t('tooLong', { limit: LIMITS.comment })),
    }),
    fieldOfError: { date_passed: 'date' },
    submit: (values) => placeOrder({ ...values, itemId: item.id, apartmentId: apartment.id }),
    onSaved: onPlaced,
  });

  return {
    ...form,
    // Sending the same wish again after a lost answer makes no second order; a changed wish is a new one.
    setFieldValue(name, value) {
      form.setFieldValue('clientId', newId());
      return form.setFieldValue(name, value);
    },
  };
}
