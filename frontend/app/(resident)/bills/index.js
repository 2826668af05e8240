import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BalanceCard from '@/components/money/BalanceCard';
import BillRow from '@/components/money/BillRow';
import PaymentRow from '@/components/money/PaymentRow';
import RefundNotices from '@/components/money/RefundNotices';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import { useAccountPayments, useBalance, useBills } from '@/hooks/money/useBills';
import { useApartment } from '@/hooks/useApartment';

const renderBill = ({ item }) => <BillRow bill={item} onPress={() => router.push(`/bills/${item.id}`)} />;
const renderPayment = ({ item }) => <PaymentRow payment={item} />;

export default function Bills() {
  const { t } = useTranslation('money');
  const { apartment } = useApartment();
  const [shown, setShown] = useState('bills');
  const balance = useBalance(apartment).data;
  const isTracked = balance !== undefined && balance.dueKop !== null;
  const showsPayments = isTracked && shown === 'payments';
  const bills = useBills(apartment);
  const payments = useAccountPayments(showsPayments ? apartment : null);
  if (!apartment) return <Redirect href="/" />;

  const options = ['bills', 'payments'].map((value) => ({ value, label: t(value) }));
  const header = (isTracked || balance?.refunds.length > 0) && (
    <Stack>
      {isTracked && balance.latest && <BalanceCard balance={balance} />}
      <RefundNotices refunds={balance.refunds} />
      {isTracked && <Chips label={t('show')} options={options} value={shown} onChange={setShown} />}
    </Stack>
  );
  return (
    <Screen title={t('bills')} subtitle={t('apartment', { number: apartment.number })} scroll={false}>
      {showsPayments ? (
        <PagedList
          query={payments}
          header={header}
          renderItem={renderPayment}
          empty={<EmptyState icon="wallet" title={t('noPayments')} text={t('bank.delay')} />}
        />
      ) : (
        <PagedList
          query={bills}
          header={header}
          renderItem={renderBill}
          empty={<EmptyState icon="receipt" title={t('noBills')} text={t('noBillsText')} />}
        />
      )}
    </Screen>
  );
}
