import { useTranslation } from 'react-i18next';
import BillStatus from '@/components/money/BillStatus';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { formatDate, formatMoney } from '@/services/format';

// From here the largest figures no longer fit a small phone's line.
const WIDE_KOP = 100_000_00;

/** What a bill asks for in large figures, or its total once it asks for nothing. */
export default function DueCard({ bill, accountNo }) {
  const { t } = useTranslation('money');
  const cramped = useCramped();
  const isOwed = bill.restKop > 0;
  const shownKop = isOwed ? bill.restKop : bill.totalKop;
  const notes = [
    accountNo && t('account', { number: accountNo }),
    bill.paidOn && t('paidOn', { date: formatDate(bill.paidOn) }),
    isOwed && t('dueBy', { date: formatDate(bill.dueDate) }),
    isOwed && !bill.tracked && t('untrackedText'),
    bill.history && bill.status !== 'paid' && t('historyText'),
  ];
  return (
    <Card gradient>
      <Stack gap="xs">
        <Stack row spread gap="xs">
          <Text variant="label" tone="neutral">
            {t(isOwed && bill.restKop !== bill.totalKop ? 'toPay' : 'bill')}
          </Text>
          <BillStatus bill={bill} />
        </Stack>
        <Text variant={cramped || shownKop >= WIDE_KOP ? 'title' : 'display'}>{formatMoney(shownKop)}</Text>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} tone="neutral">
            {note}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
