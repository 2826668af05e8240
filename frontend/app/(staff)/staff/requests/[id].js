import { formatPhone } from '@ras/rules/phone';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import StaffActions from '@/components/requests-staff/StaffActions';
import RequestHistory from '@/components/requests/RequestHistory';
import RequestSummary from '@/components/requests/RequestSummary';
import ListRow from '@/components/ui/ListRow';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useRequest } from '@/hooks/requests/useRequests';
import { openLink } from '@/services/device/links';

export default function StaffRequest() {
  const { t } = useTranslation('requestsStaff');
  const query = useRequest(useLocalSearchParams().id);
  const title = query.data ? t('apartment', { number: query.data.apartmentNumber }) : t('requests:request');
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(request) => (
          <>
            <RequestSummary request={request} />
            <StaffActions request={request} />
            {request.phone ? (
              <ListRow
                icon="call"
                title={formatPhone(request.phone)}
                subtitle={t('callResident')}
                onPress={() => openLink(`tel:${request.phone}`)}
              />
            ) : null}
            <ListRow
              icon="chatbubbles"
              title={t('openChat')}
              onPress={() => router.push(`/staff/inbox/apartment/${request.apartmentId}`)}
            />
            <RequestHistory history={request.history} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
