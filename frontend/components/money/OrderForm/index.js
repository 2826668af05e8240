import { LIMITS } from '@ras/rules/limits';
import { lastOrderDate } from '@ras/rules/order';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PaymentsOff from '@/components/money/PaymentsOff';
import Card from '@/components/ui/Card';
import FormActions from '@/components/ui/FormActions';
import FormDate from '@/components/ui/FormDate';
import FormField from '@/components/ui/FormField';
import Text from '@/components/ui/Text';
import { usePaymentsEnabled } from '@/hooks/money/useBills';
import { useOrderForm } from '@/hooks/money/useOrderForm';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/services/format';
import { useConnection } from '@/stores/connection';

const openPayment = (order) => router.replace({ pathname: '/pay', params: { orderId: order.id } });

function Fields({ item, apartment }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const online = useConnection((connection) => connection.online);
  const form = useOrderForm({ item, apartment, onPlaced: openPayment });
  return (
    <>
      <FormDate form={form} name="date" label={t('order.date')} min={today} max={lastOrderDate(today)} />
      <FormField form={form} name="comment" label={t('order.comment')} limit={LIMITS.comment} multiline />
      <Text variant="small" tone="secondary">
        {t(online ? 'order.terms' : 'order.offline')}
      </Text>
      <FormActions
        form={form}
        label={t('order.submit')}
        labels={{
          anyway: t('order.submitFor', { amount: formatMoney(item.priceKop) }),
          anew: t('order.another'),
        }}
        disabled={!online}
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
