import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';

export default function HomeNews() {
  const { t } = useTranslation('news');
  const count = useMe().data?.unreadNews;
  return (
    <ListRow
      icon="newspaper"
      tone="info"
      title={t('title')}
      subtitle={count ? t('unreadCount', { count }) : t('allRead')}
      unread={count > 0}
      onPress={() => router.navigate('/news')}
    />
  );
}
