import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PostEditor from '@/components/news-staff/PostEditor';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { useReach } from '@/hooks/news-staff/useManagedPosts';

function ExistingPost({ id }) {
  const { t } = useTranslation('newsStaff');
  const reach = useReach(id);
  if (reach.data) return <PostEditor post={reach.data.post} />;
  return (
    <Screen title={t('editPost')}>
      <QueryState query={reach} />
    </Screen>
  );
}

export default function EditPost() {
  const { id } = useLocalSearchParams();
  return id ? <ExistingPost id={id} /> : <PostEditor />;
}
