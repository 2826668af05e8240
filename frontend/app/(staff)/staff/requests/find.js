import { LIMITS } from '@ras/rules/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StaffRequestRow from '@/components/requests-staff/StaffRequestRow';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import SearchField from '@/components/ui/SearchField';
import { useFoundRequests } from '@/hooks/requests/useRequests';
import { useDebounced } from '@/hooks/useDebounced';

function Found({ search }) {
  const { t } = useTranslation('requestsStaff');
  return (
    <PagedList
      query={useFoundRequests(search)}
      renderItem={({ item }) => <StaffRequestRow request={item} />}
      empty={<EmptyState icon="search" title={t('board.empty')} text={t('find.hint')} />}
    />
  );
}

export default function FindRequest() {
  const { t } = useTranslation('requestsStaff');
  const [search, setSearch] = useState('');
  const wanted = useDebounced(search.trim());
  return (
    <Screen scroll={false} title={t('find.title')}>
      <SearchField
        autoFocus
        label={t('find.number')}
        value={search}
        maxLength={LIMITS.apartmentNumber}
        onChangeText={setSearch}
      />
      {wanted ? <Found search={wanted} /> : <EmptyState icon="search" title={t('find.hint')} />}
    </Screen>
  );
}
