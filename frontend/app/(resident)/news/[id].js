import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostTools from '@/components/news/PostTools';
import PostView from '@/components/news/PostView';
import EmptyState from '@/components/ui/EmptyState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { usePost } from '@/hooks/news/usePost';
import { kindName } from '@/services/news/words';

export default function Post() {
  const { t } = useTranslation('news');
  const query = usePost(useLocalSearchParams().id);
  return (
    <Screen title={query.data ? kindName(query.data.kind) : t('title')}>
      {query.isGone ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('gone.title')}
          text={t('gone.text')}
          action={{ label: t('showAll'), onPress: () => router.dismissTo('/news') }}
        />
      ) : (
        <QueryState query={query}>
          {(post) => (
            <>
              <PostView post={post} />
              <PostTools post={post} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
