import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useMarkReturned } from '@/hooks/money-staff/useRefunds';
import { formatDate, formatDateTime, formatMonth, formatMoney } from '@/services/format';
import { refundReason } from '@/services/money/words';

export default function RefundCard({ refund }) {
  const { t } = useTranslation('moneyStaff');
  const { start: markReturned, busy } = useMarkReturned(refund);
  const payer = refund.phone ? formatPhone(refund.phone) : t('refunds.deletedPayer');
  return (
    <Card>
      <Stack row spread gap="xs">
        <Text variant="subheading">{t('apartment', { number: refund.apartmentNumber })}</Text>
        <Text variant="subheading">{formatMoney(refund.amountKop)}</Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="label">
          {refund.orderTitle ?? t('refunds.bill', { month: formatMonth(refund.billMonth) })}
        </Text>
        <Text>{refundReason(refund.reason)}</Text>
        <Text variant="small" tone="secondary" selectable>
          {payer} · {formatDateTime(refund.createdAt)}
        </Text>
        <Text variant="small" tone="secondary" selectable>
          {t('refunds.reference', { reference: refund.providerRef ?? refund.paymentId })}
        </Text>
      </Stack>
      {refund.returnedAt ? (
        <Stack row>
          <StatusPill tone="brand" label={t('refunds.returnedOn', { date: formatDate(refund.returnedAt) })} />
        </Stack>
      ) : (
        <Button variant="secondary" label={t('refunds.mark')} busy={busy} onPress={markReturned} />
      )}
    </Card>
  );
}
