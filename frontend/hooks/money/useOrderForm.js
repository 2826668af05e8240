import { LIMITS } from '@ras/rules/limits';
import { isOrderDate } from '@ras/rules/order';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { limitedText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { useRepeatableSend } from '@/hooks/useRepeatableSend';
import { useToday } from '@/hooks/useToday';
import { placeOrder } from '@/services/money/orders';

export function useOrderForm({ item, apartment, onPlaced }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const draftKey = `order:${apartment.id}:${item.id}`;
  const sendRepeatably = useRepeatableSend(draftKey);
  return useServerForm({
    draftKey,
    saved: { date: '', comment: '' },
    schema: object({
      date: string()
        .required(t('order.dateMissing'))
        .test('date', t('errors.date_passed'), (date) => !date || isOrderDate(date, today)),
      comment: limitedText(t, LIMITS.comment),
    }),
    fieldOfError: { date_passed: 'date' },
    submit: (values) => sendRepeatably({ ...values, itemId: item.id, apartmentId: apartment.id }, placeOrder),
    onSaved: onPlaced,
  });
}
