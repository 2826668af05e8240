import { monthOf } from '@ras/rules/calendar';
import { LIMITS } from '@ras/rules/limits';
import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limitedText, phoneText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/services/format';
import { refusalText } from '@/services/meters/words';
import { changeOwner } from '@/services/money/staff';
import { showToast } from '@/stores/feedback';

export const readingField = (meter) => `reading:${meter.id}`;

export function useOwnerChangeForm({ apartment, meters, onDone }) {
  const { t } = useTranslation('moneyStaff');
  const today = useToday();
  const typedFor = (values) => meters.filter((meter) => values[readingField(meter)]?.trim());
  const describe = ({ phone, name, fromMonth, accountNo }) => [
    phone,
    name,
    t('owner.from', { month: formatMonth(fromMonth) }),
    accountNo && t('money:account', { number: accountNo }),
  ];
  return useServerForm({
    draftKey: `owner-change:${apartment.id}`,
    saved: {
      phone: '',
      name: '',
      fromMonth: monthOf(today),
      accountNo: '',
      ...Object.fromEntries(meters.map((meter) => [readingField(meter), ''])),
    },
    describe,
    schema: object({
      phone: phoneText(t),
      name: limitedText(t, LIMITS.name),
      accountNo: limitedText(t, LIMITS.accountNo),
    }),
    validate: (values) =>
      Object.fromEntries(
        typedFor(values)
          .filter((meter) => parseReading(values[readingField(meter)]) === null)
          .map((meter) => [readingField(meter), t('owner.badReading')]),
      ),
    question: (values) => ({
      title: t('owner.question'),
      message: [...describe(values), t('owner.about')].filter(Boolean).join('\n'),
      confirmLabel: t('owner.confirm'),
      destructive: true,
    }),
    namespace: 'moneyStaff',
    fieldOfError(error) {
      const meter = meters.find(({ id }) => id === error.details?.meterId);
      if (meter) return { field: readingField(meter), text: refusalText(error, meter) };
      return { field: error.code === 'invalid_phone' && 'phone' };
    },
    submit: ({ phone, name, fromMonth, accountNo, ...values }, { clientId }) =>
      changeOwner(apartment.id, {
        clientId,
        phone,
        name,
        fromMonth,
        accountNo,
        readings: typedFor(values).map((meter) => ({
          meterId: meter.id,
          value: values[readingField(meter)],
        })),
      }),
    onSaved() {
      onDone();
      showToast(t('owner.done'));
    },
  });
}
