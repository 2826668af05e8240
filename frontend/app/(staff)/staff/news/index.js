import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ManagedRow from '@/components/news-staff/ManagedRow';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useManagedPosts, useNewPostDraft } from '@/hooks/news-staff/useManagedPosts';
import { useNow } from '@/hooks/useNow';

export default function ManagedPosts() {
  const { t } = useTranslation('newsStaff');
  const posts = useManagedPosts();
  const draft = useNewPostDraft();
  const now = useNow();
  return (
    <Screen
      scroll={false}
      title={t('home:staff.news.title')}
      footer={
        <Button
          icon={draft ? 'create-outline' : 'add'}
          label={t(draft ? 'continueDraft' : 'newPost')}
          onPress={() => router.push('/staff/news/edit')}
        />
      }
    >
      <PagedList
        query={posts}
        renderItem={({ item }) => <ManagedRow post={item} now={now} />}
        empty={<EmptyState icon="megaphone-outline" title={t('empty.title')} text={t('empty.text')} />}
      />
    </Screen>
  );
}
