import { formatPhone } from '@ras/rules/phone';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChatScreen from '@/components/chat/ChatScreen';
import CloseThread from '@/components/chat/CloseThread';
import StrangerSheet from '@/components/chat/StrangerSheet';
import ThreadLinkSheet from '@/components/chat/ThreadLinkSheet';
import Button from '@/components/ui/Button';
import { usePerson } from '@/hooks/chat/useInbox';
import { useIsManager } from '@/hooks/useIsManager';
import { isWithdrawn } from '@/services/cache';

export default function PersonalThread() {
  const { t } = useTranslation('chat');
  const thread = { threadUserId: useLocalSearchParams().id };
  const query = usePerson(thread.threadUserId);
  const person = isWithdrawn(query) ? null : query.data;
  const isManager = useIsManager();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const homes = person?.apartments.map(({ number }) => t('apartment', { number })).join(', ');
  const canManage = isManager && person && !homes;
  const unlinked = isManager ? 'about.unlinked' : 'about.askManager';

  return (
    <ChatScreen
      asStaff
      thread={thread}
      title={person ? formatPhone(person.phone) : t('personal')}
      subtitle={person && (homes || t(person.blocked ? 'about.blocked' : unlinked))}
      action={
        canManage
          ? { icon: 'ban', label: t('stranger.open'), onPress: () => setSheet('stranger') }
          : undefined
      }
    >
      {canManage && !person.blocked && (
        <Button variant="secondary" icon="link" label={t('link')} onPress={() => setSheet('link')} />
      )}
      <CloseThread thread={thread} />
      {sheet === 'link' && person && (
        <ThreadLinkSheet thread={thread} phone={person.phone} onClose={closeSheet} />
      )}
      {sheet === 'stranger' && person && <StrangerSheet person={person} onClose={closeSheet} />}
    </ChatScreen>
  );
}
