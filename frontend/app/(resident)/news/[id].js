import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostView from '@/components/news/PostView';
import EmptyState from '@/components/ui/EmptyState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { usePost } from '@/hooks/news/usePost';

export default function Post() {
  const { t } = useTranslation('news');
  const query = usePost(useLocalSearchParams().id);
  return (
    <Screen title={query.data ? t(`kinds.${query.data.kind}`) : t('title')}>
      {query.isGone ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('gone.title')}
          text={t('gone.text')}
          action={{ label: t('showAll'), onPress: () => router.dismissTo('/news') }}
        />
      ) : (
        <QueryState query={query}>{(post) => <PostView post={post} />}</QueryState>
      )}
    </Screen>
  );
}
