import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApartmentRow from '@/components/building/ApartmentRow';
import ApartmentSearch from '@/components/building/ApartmentSearch';
import ApartmentSheet from '@/components/building/ApartmentSheet';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useApartmentSearch } from '@/hooks/building/useApartments';
import { useIsManager } from '@/hooks/useIsManager';

const open = ({ id }) => router.push(`/staff/apartments/${id}`);

export default function Apartments() {
  const { t } = useTranslation('building');
  const isManager = useIsManager();
  const { query, search, setSearch } = useApartmentSearch();
  const [adding, setAdding] = useState(false);

  const add = <Button icon="add" label={t('apartments.add')} onPress={() => setAdding(true)} />;
  const importRegister = {
    variant: 'secondary',
    label: t('apartments.import'),
    onPress: () => router.push('/staff/import-register'),
  };
  const empty = search ? (
    <EmptyState icon="search" title={t('apartments.notFound')} text={t('apartments.searchHint')} />
  ) : (
    <EmptyState
      icon="business"
      title={t('apartments.empty')}
      text={t('apartments.emptyHint')}
      action={isManager && importRegister}
    />
  );

  return (
    <Screen scroll={false} title={t('apartments.title')} footer={isManager && add}>
      <ApartmentSearch search={search} setSearch={setSearch} />
      <PagedList
        query={query}
        empty={empty}
        renderItem={({ item }) => <ApartmentRow apartment={item} onPress={() => open(item)} />}
      />
      {adding && <ApartmentSheet onClose={() => setAdding(false)} onSaved={open} />}
    </Screen>
  );
}
