import { useTranslation } from 'react-i18next';
import StatusPill from '@/components/ui/StatusPill';

const TONES = { awaiting_payment: 'warning', paid: 'brand', refundOwed: 'warning', refundReturned: 'info' };

function stateOf({ status, refunds = [] }) {
  if (status === 'done') return 'paid';
  if (status !== 'cancelled') return status;
  if (refunds.length === 0) return 'unpaid';
  return refunds.every(({ returnedAt }) => returnedAt) ? 'refundReturned' : 'refundOwed';
}

/** Where an order's money stands. */
export default function OrderBadge({ order }) {
  const { t } = useTranslation('money');
  const state = stateOf(order);
  return <StatusPill tone={TONES[state]} label={t([`order.states.${state}`, 'unknownValue'])} />;
}
