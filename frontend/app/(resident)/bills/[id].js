import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import BankTransfer from '@/components/money/BankTransfer';
import BillLines from '@/components/money/BillLines';
import DueCard from '@/components/money/DueCard';
import PayButton from '@/components/money/PayButton';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import { useBill } from '@/hooks/money/useBills';
import { useApartment } from '@/hooks/useApartment';
import { useSettings } from '@/hooks/useSettings';
import { isWithdrawn } from '@/services/cache';
import { formatMonth } from '@/services/format';

export default function BillDetail() {
  const { t } = useTranslation('money');
  const query = useBill(useLocalSearchParams().id);
  const bill = isWithdrawn(query) ? undefined : query.data;
  const { bank, paymentsEnabled } = useSettings() ?? {};
  const apartment = useApartment().apartments.find(({ id }) => id === bill?.apartmentId);
  const canPay = Boolean(apartment) && bill.restKop > 0 && !bill.former;
  const transfer = canPay && bank && { bank, apartment, bill };
  const mainAction =
    transfer && !paymentsEnabled ? (
      <BankTransfer transfer={transfer} />
    ) : (
      canPay && <PayButton subject={{ billId: bill.id, amountKop: bill.restKop }} />
    );
  return (
    <Screen
      title={bill ? formatMonth(bill.month) : t('bill')}
      subtitle={apartment && t('apartment', { number: apartment.number })}
      onRefresh={query.refetch}
      footer={mainAction}
    >
      <QueryState query={query}>
        {() => (
          <>
            <DueCard bill={bill} accountNo={apartment?.accountNo} />
            {transfer && paymentsEnabled && <BankTransfer transfer={transfer} variant="secondary" />}
            <SectionHeading title={t('charges')} />
            <BillLines bill={bill} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
