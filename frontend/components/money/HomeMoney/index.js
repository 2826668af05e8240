import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DueCard from '@/components/money/DueCard';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import QueryState from '@/components/ui/QueryState';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useBalance } from '@/hooks/money/useBills';
import { formatMonth } from '@/services/format';

function QuietCard({ icon, title, text }) {
  return (
    <Card gradient>
      <TintedIcon name={icon} />
      <Text variant="heading">{title}</Text>
      <Text tone="neutral">{text}</Text>
    </Card>
  );
}

function Balance({ dueKop, unpaid, latest }) {
  const { t } = useTranslation('money');
  if (!latest) return <QuietCard icon="receipt" title={t('noBills')} text={t('noBillsText')} />;
  if (dueKop === 0)
    return <QuietCard icon="checkmark-circle" title={t('home.settled')} text={t('home.settledText')} />;

  if (dueKop === null) {
    return (
      <DueCard
        label={t('home.latest')}
        amountKop={latest.totalKop}
        bill={latest}
        note={formatMonth(latest.month)}
      >
        <Button
          variant="secondary"
          label={t('home.open')}
          onPress={() => router.push(`/bills/${latest.id}`)}
        />
      </DueCard>
    );
  }

  const soonest = unpaid.reduce((first, bill) => (bill.dueDate < first.dueDate ? bill : first));
  const isOne = unpaid.length === 1;
  return (
    <DueCard
      label={t('home.due')}
      amountKop={dueKop}
      bill={soonest}
      isSum={!isOne}
      note={isOne ? formatMonth(soonest.month) : t('home.unpaid', { count: unpaid.length })}
    >
      <Button
        label={t('home.viewAndPay')}
        onPress={() => router.push(isOne ? `/bills/${soonest.id}` : '/bills')}
      />
    </DueCard>
  );
}

export default function HomeMoney({ apartment }) {
  return <QueryState query={useBalance(apartment)}>{(balance) => <Balance {...balance} />}</QueryState>;
}
