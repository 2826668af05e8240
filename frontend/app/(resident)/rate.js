import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RatingForm from '@/components/requests/RatingForm';
import RequestRow from '@/components/requests/RequestRow';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useNextRatingAt } from '@/hooks/requests/useRatings';
import { useRequest } from '@/hooks/requests/useRequests';
import { useDraft } from '@/hooks/useDraft';
import { attemptKey } from '@/services/attempts';
import { formatDateTime } from '@/services/format';
import { ratingDraftKey } from '@/services/requests/ratings';

/** While a try has had no answer its form stays, so that the user learns what was stored. */
const useIsUnanswered = (request) => useDraft(attemptKey(ratingDraftKey(request)), null)[0] !== null;

function RateAssociation() {
  const { t } = useTranslation('requests');
  const nextAt = useNextRatingAt();
  if (useIsUnanswered() || !nextAt) return <RatingForm />;
  return <Notice title={t('rate.nextAt', { time: formatDateTime(nextAt) })} text={t('rate.generalLimit')} />;
}

function RateRequest({ id }) {
  const { t } = useTranslation('requests');
  const isUnanswered = useIsUnanswered({ id });
  return (
    <QueryState query={useRequest(id)}>
      {(request) => (
        <>
          <RequestRow request={request} onPress={undefined} />
          {request.canRate || isUnanswered ? (
            <RatingForm request={request} />
          ) : (
            <Notice text={t(request.stars === null ? 'rate.requestLimit' : 'errors.already_rated')} />
          )}
        </>
      )}
    </QueryState>
  );
}

export default function Rate() {
  const { t } = useTranslation('requests');
  const { requestId } = useLocalSearchParams();
  return (
    <Screen title={t('rate.title')}>
      {requestId ? <RateRequest id={requestId} /> : <RateAssociation />}
    </Screen>
  );
}
