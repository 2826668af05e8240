import { isDate } from '@ras/rules/calendar';
import { LIMITS } from '@ras/rules/limits';
import { lastOrderDate } from '@ras/rules/order';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { limitedText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatMoney } from '@/services/format';
import { placeOrder } from '@/services/money/orders';

/** The order names the version of `item` that the buyer saw, so it is never placed at another price unasked. */
export function useOrderForm({ item, apartment, onPlaced }) {
  const { t } = useTranslation('money');
  const today = useToday();
  return useServerForm({
    draftKey: `order:${apartment.id}:${item.id}`,
    saved: { service: `${item.title}: ${formatMoney(item.priceKop)}`, date: '', comment: '' },
    version: item.version,
    describe: ({ service, date, comment }) => [service, isDate(date) && formatDate(date), comment],
    schema: object({
      date: string()
        .required(t('order.dateMissing'))
        .test(
          'far',
          t('errors.date_too_far'),
          (date) => !date || (isDate(date) && date <= lastOrderDate(today)),
        )
        .test('passed', t('errors.date_passed'), (date) => !date || date >= today),
      comment: limitedText(t, LIMITS.comment),
    }),
    namespace: 'money',
    fieldOfError: { date_passed: 'date', date_too_far: 'date' },
    submit: ({ date, comment }, { clientId, version }) =>
      placeOrder({ clientId, version, date, comment, itemId: item.id, apartmentId: apartment.id }),
    onSaved: onPlaced,
  });
}
