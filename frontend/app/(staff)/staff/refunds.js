import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RefundCard from '@/components/money-staff/RefundCard';
import Chips from '@/components/ui/Chips';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useRefunds } from '@/hooks/money-staff/useRefunds';

const renderRefund = ({ item }) => <RefundCard refund={item} />;

export default function Refunds() {
  const { t } = useTranslation('moneyStaff');
  const [shown, setShown] = useState('due');
  const options = ['due', 'returned'].map((value) => ({ value, label: t(`refunds.${value}.label`) }));
  return (
    <Screen title={t('refunds.title')} scroll={false}>
      <Chips label={t('refunds.title')} options={options} value={shown} onChange={setShown} />
      <PagedList
        query={useRefunds(shown === 'returned')}
        renderItem={renderRefund}
        empty={
          <EmptyState icon="arrow-undo" title={t(`refunds.${shown}.empty`)} text={t('refunds.emptyText')} />
        }
      />
    </Screen>
  );
}
