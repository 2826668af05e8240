import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Contacts from '@/components/ui/Contacts';
import EmptyState from '@/components/ui/EmptyState';
import Stack from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { errorText, formatMoney } from '@/services/format';
import { refundReason } from '@/services/money/words';

const LOOKS = {
  succeeded: { icon: 'checkmark-circle', tone: 'brand' },
  refund: { icon: 'arrow-undo', tone: 'warning', showsContacts: true },
  failed: { icon: 'close-circle', tone: 'danger', canRetry: true },
  cancelled: { icon: 'time', tone: 'warning', canRetry: true },
  payment_pending: { icon: 'time', tone: 'warning', canRetry: true },
  already_paid: { icon: 'checkmark-circle', tone: 'brand' },
  order_cancelled: { icon: 'close-circle', tone: 'warning' },
  nothing_to_pay: { icon: 'checkmark-circle', tone: 'brand' },
  amount_changed: { icon: 'information-circle', tone: 'warning' },
  bill_is_history: { icon: 'information-circle', tone: 'info' },
  refunded: { icon: 'arrow-undo', tone: 'brand' },
  unknown: { icon: 'information-circle', tone: 'neutral', showsContacts: true },
  payments_off: { icon: 'information-circle', tone: 'info', showsContacts: true },
  notStarted: { icon: 'alert-circle', tone: 'danger', canRetry: true },
};

function ofPayment({ status, amountKop, refund }, t) {
  const ended = LOOKS[status] ? status : 'unknown';
  if (!refund) return { kind: ended, text: t(`result.${ended}.text`, { amount: formatMoney(amountKop) }) };
  const amount = formatMoney(refund.amountKop);
  const kind = refund.returnedAt ? 'refunded' : 'refund';
  return {
    kind,
    text: `${refundReason(refund.reason)} ${t(`result.${kind}.text`, { amount })}`,
  };
}

function ofRefusal(refusal, t) {
  if (!LOOKS[refusal.code]) return { kind: 'notStarted', text: errorText(refusal, 'money') };
  const { retryAfterSeconds = 0 } = refusal.details;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return { kind: refusal.code, text: t(`result.${refusal.code}.text`, { minutes }) };
}

/** How a payment ended, or the refusal that kept it from starting. */
export default function PaymentResult({ payment, refusal, leaveLabel, onLeave, onRetry }) {
  const { t } = useTranslation('money');
  const { kind, text } = refusal ? ofRefusal(refusal, t) : ofPayment(payment, t);
  const { icon, tone, canRetry, showsContacts } = LOOKS[kind];
  const title = t(`result.${kind}.title`);
  useAnnouncement(title);
  return (
    <Stack gap="ms">
      <Stack role="alert">
        <EmptyState {...{ icon, tone, title, text }} />
      </Stack>
      {showsContacts && <Contacts center />}
      {canRetry && <Button label={t('retry')} onPress={onRetry} />}
      <Button variant={canRetry ? 'secondary' : 'primary'} label={leaveLabel} onPress={onLeave} />
    </Stack>
  );
}
