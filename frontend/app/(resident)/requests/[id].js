import { isMissed } from '@ras/rules/requests';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RatingPrompt from '@/components/requests/RatingPrompt';
import RequestHistory from '@/components/requests/RequestHistory';
import RequestSummary from '@/components/requests/RequestSummary';
import ResidentActions, { DispatcherNotice } from '@/components/requests/ResidentActions';
import Stars from '@/components/requests/Stars';
import ListRow from '@/components/ui/ListRow';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useRequest } from '@/hooks/requests/useRequests';
import { useNow } from '@/hooks/useNow';

export default function RequestDetail() {
  const { t } = useTranslation('requests');
  const query = useRequest(useLocalSearchParams().id);
  const now = useNow();
  return (
    <Screen
      title={
        query.data
          ? t(query.data.order ? 'orderNumber' : 'requestNumber', { number: query.data.number })
          : t('request')
      }
      subtitle={query.data && t('apartment', { number: query.data.apartmentNumber })}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(request) => (
          <>
            <RequestSummary request={request} />
            {isMissed(request, now) && (
              <DispatcherNotice tone="warning" request={request} text={t('missed.text')} />
            )}
            {request.canRate && <RatingPrompt request={request} />}
            {request.stars !== null && (
              <ListRow title={t('rate.yourRating')} trailing={<Stars value={request.stars} />} />
            )}
            <RequestHistory history={request.history} />
            <ResidentActions request={request} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
