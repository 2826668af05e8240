import { isPayable } from '@ras/rules/bill';
import { useTranslation } from 'react-i18next';
import BillStatus from '@/components/money/BillStatus';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { formatDate, formatMoney } from '@/services/format';

/** An amount in large figures, with the status and date of the bill that matters most. */
export default function DueCard({ label, amountKop, bill, isSum, note, children }) {
  const { t } = useTranslation('money');
  const cramped = useCramped();
  const paid = bill.paidAt && t('paidOn', { date: formatDate(bill.paidAt) });
  const due = isPayable(bill) && t(isSum ? 'firstDueBy' : 'dueBy', { date: formatDate(bill.dueDate) });
  return (
    <Card gradient>
      <Stack gap="xs">
        <Stack row spread gap="xs">
          <Text variant="label" tone="neutral">
            {label}
          </Text>
          <BillStatus bill={bill} />
        </Stack>
        <Text variant={cramped ? 'title' : 'display'}>{formatMoney(amountKop)}</Text>
        {[note, paid || due].filter(Boolean).map((line) => (
          <Text key={line} tone="neutral">
            {line}
          </Text>
        ))}
      </Stack>
      {children}
    </Card>
  );
}
