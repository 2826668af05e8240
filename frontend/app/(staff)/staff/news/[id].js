import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostActions from '@/components/news-staff/PostActions';
import ReachCard from '@/components/news-staff/ReachCard';
import TextsReport from '@/components/news-staff/TextsReport';
import UnreadApartment from '@/components/news-staff/UnreadApartment';
import PagedList from '@/components/ui/PagedList';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import { useReach } from '@/hooks/news-staff/useManagedPosts';
import { useNow } from '@/hooks/useNow';
import { kindName } from '@/services/news/words';

export default function PostReach() {
  const { t } = useTranslation('newsStaff');
  const query = useReach(useLocalSearchParams().id);
  const now = useNow();
  return (
    <Screen scroll={false} title={kindName(query.data?.post.kind ?? 'notice')}>
      <QueryState query={query}>
        {(reach) => (
          <PagedList
            query={query}
            items={reach.unread}
            header={
              <>
                <ReachCard reach={reach} now={now} />
                <TextsReport reach={reach} now={now} />
                <PostActions post={reach.post} now={now} />
                {reach.unread.length > 0 && (
                  <SectionHeading title={t('notRead', { number: reach.unread.length })} />
                )}
              </>
            }
            renderItem={({ item }) => <UnreadApartment apartment={item} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
