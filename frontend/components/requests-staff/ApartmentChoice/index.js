import { useTranslation } from 'react-i18next';
import ApartmentRow from '@/components/building/ApartmentRow';
import ApartmentSearch from '@/components/building/ApartmentSearch';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useApartmentSearch } from '@/hooks/building/useApartments';

export default function ApartmentChoice({ onChoose }) {
  const { t } = useTranslation('requestsStaff');
  const { query, ...search } = useApartmentSearch();
  return (
    <Screen scroll={false} title={t('requests:form.title')} subtitle={t('whichApartment')}>
      <ApartmentSearch {...search} />
      <PagedList
        query={query}
        renderItem={({ item }) => <ApartmentRow apartment={item} onPress={() => onChoose(item)} />}
        empty={<EmptyState icon="search" title={t('noApartment')} />}
      />
    </Screen>
  );
}
