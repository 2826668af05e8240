import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import RatingPrompt from '@/components/requests/RatingPrompt';
import ListRow from '@/components/ui/ListRow';
import { useCurrentRequests } from '@/hooks/requests/useRequests';
import { useNow } from '@/hooks/useNow';
import { iconOf, statusOf, visitOf } from '@/services/requests/words';

/** However many requests are open, they take one row, which tells of the newest. */
export default function HomeRequests({ apartment }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const { open, toRate } = useCurrentRequests(apartment.id);
  const [newest] = open;
  const status = newest && statusOf(newest, now);
  return (
    <>
      {newest && (
        <ListRow
          icon={iconOf(newest)}
          tone={status.tone}
          title={t('openRequests', { total: open.length })}
          subtitle={`${status.label} · ${visitOf(newest, now)}`}
          onPress={() => router.push(open.length > 1 ? '/requests' : `/requests/${newest.id}`)}
        />
      )}
      {toRate && <RatingPrompt request={toRate} quoted />}
    </>
  );
}
