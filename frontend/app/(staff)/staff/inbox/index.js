import { formatPhone } from '@ras/rules/phone';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import { useBlocked, useInbox } from '@/hooks/chat/useInbox';
import { useNow } from '@/hooks/useNow';
import { listItems } from '@/services/cache';
import { staffPathOf } from '@/services/chat/threads';
import { formatRelative } from '@/services/format';

function ThreadRow({ thread }) {
  const { t } = useTranslation('chat');
  const now = useNow();
  const { apartmentId, apartmentNumber, phone, unanswered, unread, last } = thread;
  const preview = last.text || t('photos:photo');
  return (
    <ListRow
      icon={apartmentId ? 'home' : 'person'}
      tone={unanswered ? 'warning' : 'neutral'}
      title={apartmentId ? t('apartment', { number: apartmentNumber }) : formatPhone(phone)}
      meta={formatRelative(last.sentAt, now)}
      subtitle={last.fromStaff ? t('inbox.answer', { preview }) : preview}
      subtitleLines={2}
      count={unread}
      onPress={() => router.push(staffPathOf(thread))}
    >
      {unanswered && (
        <Stack row>
          <StatusPill tone="warning" label={t('inbox.unanswered')} />
        </Stack>
      )}
    </ListRow>
  );
}

export default function Inbox() {
  const { t } = useTranslation('chat');
  const query = useInbox();
  const hasBlocked = listItems(useBlocked().data).length > 0;
  return (
    <Screen
      scroll={false}
      title={t('inbox.title')}
      action={{ icon: 'search', label: t('inbox.find'), onPress: () => router.push('/staff/apartments') }}
    >
      <PagedList
        query={query}
        header={
          hasBlocked && (
            <ListRow
              icon="ban"
              tone="neutral"
              title={t('blocked.title')}
              onPress={() => router.push('/staff/inbox/blocked')}
            />
          )
        }
        empty={<EmptyState icon="chatbubbles-outline" title={t('empty.title')} text={t('inbox.empty')} />}
        renderItem={({ item }) => <ThreadRow thread={item} />}
      />
    </Screen>
  );
}
