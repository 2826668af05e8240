import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import UnmatchedPayment from '@/components/money-staff/UnmatchedPayment';
import ListRow from '@/components/ui/ListRow';
import QueryState from '@/components/ui/QueryState';
import SearchField from '@/components/ui/SearchField';
import Text from '@/components/ui/Text';
import { useApartmentSearch } from '@/hooks/building/useApartments';
import { useAssignment } from '@/hooks/money-staff/useAccounts';
import { listItems } from '@/services/cache';

const MOST_SHOWN = 5;

export default function AssignSheet({ payment, onClose }) {
  const { t } = useTranslation('moneyStaff');
  const { search, setSearch, query } = useApartmentSearch();
  const { start } = useAssignment(onClose);
  const found = listItems(query.data).slice(0, MOST_SHOWN);
  const renderApartment = (apartment) => (
    <ListRow
      key={apartment.id}
      title={t('apartment', { number: apartment.number })}
      subtitle={apartment.accountNo && t('money:account', { number: apartment.accountNo })}
      onPress={() => start({ payment, apartment })}
    />
  );
  return (
    <Sheet visible title={t('unmatched.whose')} onClose={onClose}>
      <UnmatchedPayment payment={payment} />
      <SearchField value={search} onChangeText={setSearch} label={t('unmatched.search')} />
      <QueryState query={query}>
        {() =>
          found.length > 0 ? (
            found.map(renderApartment)
          ) : (
            <Text tone="secondary">{t('unmatched.notFound')}</Text>
          )
        }
      </QueryState>
    </Sheet>
  );
}
