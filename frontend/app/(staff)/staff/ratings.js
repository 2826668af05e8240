import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RatingSummary from '@/components/requests-staff/RatingSummary';
import Stars from '@/components/requests/Stars';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useRatings, useRatingSummary } from '@/hooks/requests/useRatings';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/services/format';
import { categoryName } from '@/services/requests/words';

function RatingRow({ rating: { requestId, apartmentNumber, category, stars, comment, createdAt } }) {
  const now = useNow();
  const { t } = useTranslation('requestsStaff');
  const subject = requestId
    ? {
        title: `${t('apartmentShort', { number: apartmentNumber })} · ${categoryName(category)}`,
        onPress: () => router.push(`/staff/requests/${requestId}`),
      }
    : { title: t('ratings.general') };
  return (
    <ListRow {...subject} meta={formatDay(createdAt, { short: true, now })}>
      <Stars value={stars} />
      {comment ? <Text>{comment}</Text> : null}
    </ListRow>
  );
}

export default function Ratings() {
  const { t } = useTranslation('requestsStaff');
  const { data: summary } = useRatingSummary();
  return (
    <Screen scroll={false} title={t('ratings.title')}>
      <PagedList
        query={useRatings()}
        header={summary?.all.count > 0 && <RatingSummary summary={summary} />}
        renderItem={({ item }) => <RatingRow rating={item} />}
        empty={<EmptyState icon="star" title={t('ratings.emptyTitle')} text={t('ratings.emptyText')} />}
      />
    </Screen>
  );
}
