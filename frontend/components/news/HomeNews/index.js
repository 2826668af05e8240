import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';

export default function HomeNews() {
  const { t } = useTranslation('news');
  const count = useMe().data?.unreadNews ?? 0;
  return (
    <ListRow
      icon="newspaper-outline"
      tone="info"
      title={t('title')}
      subtitle={count > 0 ? t('unreadCount', { count }) : t('nothingNew')}
      count={count}
      onPress={() => router.navigate('/news')}
    />
  );
}
