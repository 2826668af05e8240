import { LIMITS } from '@ras/rules/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PaymentsOff from '@/components/money/PaymentsOff';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import DateField from '@/components/ui/DateField';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { usePaymentsEnabled } from '@/hooks/money/useBills';
import { useOrderForm } from '@/hooks/money/useOrderForm';
import { useToday } from '@/hooks/useToday';
import { formatMoney, errorText } from '@/services/format';
import { useConnection } from '@/stores/connection';

const openPayment = (order) => router.replace({ pathname: '/pay', params: { orderId: order.id } });

function Fields({ item, apartment }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const online = useConnection((connection) => connection.online);
  const form = useOrderForm({ item, apartment, onPlaced: openPayment });
  return (
    <>
      <DateField
        label={t('order.date')}
        value={form.values.date}
        min={today}
        error={form.submitCount > 0 ? form.errors.date : undefined}
        onChange={(date) => form.setFieldValue('date', date)}
      />
      <FormField form={form} name="comment" label={t('order.comment')} limit={LIMITS.comment} multiline />
      {form.status ? <Notice tone="danger" text={errorText(form.status)} /> : null}
      <Text variant="small" tone="secondary">
        {t(online ? 'order.terms' : 'order.offline')}
      </Text>
      <Button
        label={t('order.submit')}
        busy={form.isSubmitting}
        disabled={!online}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export default function OrderForm({ item, apartment }) {
  const { t } = useTranslation('money');
  const paymentsEnabled = usePaymentsEnabled();
  return (
    <>
      <Card gradient>
        <Text variant="subheading">{item.title}</Text>
        <Text variant="title">{formatMoney(item.priceKop)}</Text>
      </Card>
      {paymentsEnabled ? <Fields item={item} apartment={apartment} /> : <PaymentsOff text={t('off.order')} />}
    </>
  );
}
