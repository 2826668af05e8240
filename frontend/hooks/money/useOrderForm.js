import { LIMITS } from '@ras/rules/limits';
import { isOrderDate } from '@ras/rules/order';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useDraft } from '@/hooks/useDraft';
import { newId } from '@/services/device/ids';
import { today } from '@/services/format';
import { placeOrder } from '@/services/orders';

const EMPTY = { date: '', comment: '' };

export function useOrderForm({ item, apartment, onPlaced }) {
  const { t } = useTranslation('money');
  const [draft, setDraft, clearDraft] = useDraft(`order:${apartment.id}:${item.id}`, EMPTY);
  const form = useFormik({
    initialValues: draft,
    validationSchema: object({
      date: string()
        .required(t('order.dateMissing'))
        .test('date', t('errors.date_passed'), (date) => !date || isOrderDate(date, today())),
      comment: string().max(LIMITS.comment, t('tooLong', { limit: LIMITS.comment })),
    }),
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        const order = await placeOrder({ ...values, itemId: item.id, apartmentId: apartment.id });
        clearDraft();
        onPlaced(order);
      } catch (error) {
        setStatus(error);
      }
    },
  });

  // Sending the same wish again after a lost answer makes no second order; a changed wish is a new one.
  function change(fields) {
    const values = { ...form.values, ...fields, clientId: newId() };
    form.setValues(values);
    setDraft(values);
  }

  return { form, change, failure: form.status };
}
