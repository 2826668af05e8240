import { useTranslation } from 'react-i18next';
import OrderBadge from '@/components/money/OrderBadge';
import PayButton from '@/components/money/PayButton';
import RefundNotices from '@/components/money/RefundNotices';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useApartment } from '@/hooks/useApartment';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatDateTime, formatMoney } from '@/services/format';

/** An order's price and what became of the money. Only its household can pay. */
export default function OrderPayment({ order }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const isOwn = useApartment().apartments.some(({ id }) => id === order.apartmentId);
  const isAwaited = order.status === 'awaiting_payment';
  const canPay = isAwaited && isOwn;
  return (
    <Stack gap="ms">
      <Stack row spread gap="xs">
        <Text variant="subheading">{formatMoney(order.priceKop)}</Text>
        <OrderBadge order={order} />
      </Stack>
      {order.paidAt ? <Text tone="secondary">{t('paidOn', { date: formatDate(order.paidAt) })}</Text> : null}
      {isAwaited && <Text tone="secondary">{t('order.payBy', { time: formatDateTime(order.payBy) })}</Text>}
      <RefundNotices refunds={order.refunds ?? []} />
      {canPay && order.date < today && (
        <Notice
          tone="warning"
          title={t('order.late', { date: formatDate(order.date) })}
          text={t('order.lateText')}
        />
      )}
      {canPay && <PayButton subject={{ orderId: order.id }} />}
    </Stack>
  );
}
