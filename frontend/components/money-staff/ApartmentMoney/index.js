import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BalanceCard from '@/components/money/BalanceCard';
import BillRow from '@/components/money/BillRow';
import PaymentRow from '@/components/money/PaymentRow';
import RefundNotices from '@/components/money/RefundNotices';
import BillSheet from '@/components/money-staff/BillSheet';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import ListRow from '@/components/ui/ListRow';
import QueryState from '@/components/ui/QueryState';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useAccountPayments, useBalance, useBills } from '@/hooks/money/useBills';
import { useAssignment } from '@/hooks/money-staff/useAccounts';
import { useIsManager } from '@/hooks/useIsManager';
import { listItems } from '@/services/cache';
import { formatMoney, formatMonth } from '@/services/format';

const AT_FIRST = 3;
const MORE = 12;

function ShortList({ query, empty, renderItem }) {
  const { t } = useTranslation('moneyStaff');
  const [count, setCount] = useState(AT_FIRST);
  const items = listItems(query.data);
  function showMore() {
    setCount(count + MORE);
    if (count + MORE > items.length && query.hasNextPage) query.fetchNextPage();
  }
  return (
    <QueryState query={query}>
      {() => (
        <Stack gap="sm">
          {items.length === 0 ? <Text tone="secondary">{empty}</Text> : items.slice(0, count).map(renderItem)}
          {(items.length > count || query.hasNextPage) && (
            <Button variant="ghost" label={t('account.more')} onPress={showMore} />
          )}
        </Stack>
      )}
    </QueryState>
  );
}

function Bills({ apartment }) {
  const { t } = useTranslation('money');
  const query = useBills(apartment);
  const [openId, setOpenId] = useState(null);
  const open = listItems(query.data).find(({ id }) => id === openId);
  return (
    <>
      <ShortList
        query={query}
        empty={t('moneyStaff:account.noBills')}
        renderItem={(bill) => <BillRow key={bill.id} bill={bill} onPress={() => setOpenId(bill.id)} />}
      />
      {open && <BillSheet bill={open} onClose={() => setOpenId(null)} />}
    </>
  );
}

function Payments({ apartment }) {
  const { t } = useTranslation('moneyStaff');
  const isManager = useIsManager();
  const { start } = useAssignment();
  const renderPayment = (payment) => (
    <PaymentRow key={payment.id} payment={payment}>
      {isManager && payment.assigned && (
        <Button compact variant="ghost" label={t('unmatched.undo')} onPress={() => start({ payment })} />
      )}
    </PaymentRow>
  );
  return (
    <ShortList
      query={useAccountPayments(apartment)}
      empty={t('money:noPayments')}
      renderItem={renderPayment}
    />
  );
}

function FormerOwner({ untilMonth, accountNo, dueKop, creditKop }) {
  const { t } = useTranslation('moneyStaff');
  const facts = [
    t('account.until', { month: formatMonth(untilMonth) }),
    accountNo && t('money:account', { number: accountNo }),
  ];
  const standing = dueKop > 0 ? 'owes' : creditKop > 0 ? 'credit' : dueKop === 0 && 'settled';
  return (
    <ListRow title={t('money:formerOwner')} subtitle={facts.filter(Boolean).join(' · ')}>
      {standing && (
        <Text tone={dueKop > 0 ? 'danger' : undefined}>
          {t(`account.${standing}`, { amount: formatMoney(dueKop || creditKop) })}
        </Text>
      )}
    </ListRow>
  );
}

/** The balance, bills and payments on staff's page of an apartment. */
export default function ApartmentMoney({ apartment }) {
  const { t } = useTranslation('moneyStaff');
  const [shown, setShown] = useState('bills');
  const options = ['bills', 'payments'].map((value) => ({ value, label: t(`money:${value}`) }));
  return (
    <>
      <SectionHeading title={t('account.title')} />
      <QueryState query={useBalance(apartment)}>
        {(balance) => (
          <>
            {(balance.latest || balance.creditKop > 0) && <BalanceCard balance={balance} />}
            <RefundNotices refunds={balance.refunds} />
            {balance.formerOwners.map((owner) => (
              <FormerOwner key={owner.untilMonth} {...owner} />
            ))}
            <Chips label={t('account.title')} options={options} value={shown} onChange={setShown} />
            {shown === 'bills' ? <Bills apartment={apartment} /> : <Payments apartment={apartment} />}
          </>
        )}
      </QueryState>
    </>
  );
}
