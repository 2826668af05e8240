import { isPayable } from '@ras/rules/bill';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AmountRow from '@/components/money/AmountRow';
import DueCard from '@/components/money/DueCard';
import PayButton from '@/components/money/PayButton';
import Card from '@/components/ui/Card';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import { useBill } from '@/hooks/money/useBills';
import { useApartment } from '@/hooks/useApartment';
import { formatMonth } from '@/services/format';

export default function BillDetail() {
  const { t } = useTranslation('money');
  const query = useBill(useLocalSearchParams().id);
  const bill = query.data;
  const apartment = useApartment().apartments.find(({ id }) => id === bill?.apartmentId);
  return (
    <Screen
      title={bill ? formatMonth(bill.month) : t('bill')}
      subtitle={apartment && t('apartment', { number: apartment.number })}
      onRefresh={query.refetch}
      footer={bill && isPayable(bill) && <PayButton subject={{ billId: bill.id }} />}
    >
      <QueryState query={query}>
        {({ lines, totalKop }) => (
          <>
            <DueCard
              label={t('bill')}
              amountKop={totalKop}
              bill={bill}
              note={apartment?.accountNo && t('account', { number: apartment.accountNo })}
            />
            <SectionHeading title={t('charges')} />
            <Card>
              {lines.map(({ category, label, amountKop }, position) => (
                <AmountRow
                  key={position}
                  label={label || t(`categories.${category}`)}
                  amountKop={amountKop}
                />
              ))}
              <AmountRow isTotal label={t('total')} amountKop={totalKop} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
