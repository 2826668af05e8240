import { formatPhone } from '@ras/rules/phone';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { useBlocked } from '@/hooks/chat/useInbox';
import { useIsManager } from '@/hooks/useIsManager';
import { staffPathOf } from '@/services/chat/threads';

const renderPhone = ({ item }) => (
  <ListRow
    icon="ban"
    tone="neutral"
    title={formatPhone(item.phone)}
    onPress={() => router.push(staffPathOf({ threadUserId: item.id }))}
  />
);

export default function BlockedPhones() {
  const { t } = useTranslation('chat');
  const query = useBlocked();
  if (!useIsManager()) return <Redirect href="/staff/inbox" />;
  return (
    <Screen scroll={false} title={t('blocked.title')}>
      <PagedList
        query={query}
        renderItem={renderPhone}
        empty={<EmptyState icon="ban" title={t('blocked.none')} text={t('blocked.hint')} />}
      />
    </Screen>
  );
}
