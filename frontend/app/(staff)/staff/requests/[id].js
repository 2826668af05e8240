import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RequestContacts from '@/components/requests-staff/RequestContacts';
import StaffActions from '@/components/requests-staff/StaffActions';
import RequestHistory from '@/components/requests/RequestHistory';
import RequestSummary from '@/components/requests/RequestSummary';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useRequest } from '@/hooks/requests/useRequests';

export default function StaffRequest() {
  const { t } = useTranslation('requests');
  const query = useRequest(useLocalSearchParams().id);
  const { number, apartmentNumber } = query.data ?? {};
  return (
    <Screen
      title={query.data ? t('requestNumber', { number }) : t('request')}
      subtitle={query.data && t('apartment', { number: apartmentNumber })}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(request) => (
          <>
            <RequestSummary request={request} />
            <StaffActions request={request} />
            <RequestContacts request={request} />
            <RequestHistory history={request.history} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
