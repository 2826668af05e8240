import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import BalanceCard from '@/components/money/BalanceCard';
import RefundNotices from '@/components/money/RefundNotices';
import Button from '@/components/ui/Button';
import QueryState from '@/components/ui/QueryState';
import { useBalance } from '@/hooks/money/useBills';

function NextStep({ dueKop, creditKop, unpaid, latest }) {
  const { t } = useTranslation('money');
  if (dueKop === null && latest && creditKop === 0) {
    return (
      <Button
        compact
        variant="secondary"
        label={t('home.open')}
        onPress={() => router.push(`/bills/${latest.id}`)}
      />
    );
  }
  const path = unpaid.length === 1 ? `/bills/${unpaid[0].id}` : '/bills';
  return (
    unpaid.length > 0 && <Button compact label={t('home.viewAndPay')} onPress={() => router.push(path)} />
  );
}

export default function HomeMoney({ apartment }) {
  return (
    <QueryState query={useBalance(apartment)}>
      {(balance) => (
        <>
          <BalanceCard balance={balance}>
            <NextStep {...balance} />
          </BalanceCard>
          <RefundNotices refunds={balance.refunds.filter(({ returnedAt }) => !returnedAt)} />
        </>
      )}
    </QueryState>
  );
}
