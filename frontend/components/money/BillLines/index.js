import { useTranslation } from 'react-i18next';
import AmountRow from '@/components/money/AmountRow';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { formatDate } from '@/services/format';
import { balanceRows, lineDetails, lineName } from '@/services/money/words';

export default function BillLines({ bill }) {
  const { t } = useTranslation('money');
  const rows = balanceRows(bill);
  return (
    <Card>
      {bill.lines.map((line, position) => (
        <AmountRow
          key={position}
          label={lineName(line)}
          details={lineDetails(line)}
          amountKop={line.amountKop}
        />
      ))}
      <AmountRow isTotal label={t(rows.length > 0 ? 'monthTotal' : 'total')} amountKop={bill.totalKop} />
      {rows.map(([label, amountKop]) => (
        <AmountRow key={label} label={label} amountKop={amountKop} />
      ))}
      {rows.length > 0 && <AmountRow isTotal label={t('toPay')} amountKop={bill.restKop} />}
      {bill.statedOn && !bill.history ? (
        <Text variant="small" tone="secondary">
          {t('statedOn', { date: formatDate(bill.statedOn) })}
        </Text>
      ) : null}
    </Card>
  );
}
