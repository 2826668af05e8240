import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RequestRow from '@/components/requests/RequestRow';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useRequests } from '@/hooks/requests/useRequests';
import { useApartment } from '@/hooks/useApartment';

function RequestList({ apartment }) {
  const { t } = useTranslation('requests');
  const query = useRequests(apartment.id);
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={t('apartment', apartment)}
      footer={<Button icon="add" label={t('form.title')} onPress={() => router.push('/requests/new')} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestRow request={item} />}
        empty={<EmptyState icon="construct" title={t('empty.title')} text={t('empty.text')} />}
      />
    </Screen>
  );
}

export default function Requests() {
  const { apartment } = useApartment();
  return apartment ? <RequestList apartment={apartment} /> : <Redirect href="/" />;
}
