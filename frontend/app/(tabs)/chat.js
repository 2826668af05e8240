import { useTranslation } from 'react-i18next';
import ChatScreen from '@/components/chat/ChatScreen';
import Chips from '@/components/ui/Chips';
import { useOwnThreads } from '@/hooks/chat/useOwnThreads';
import { useCramped } from '@/hooks/useCramped';
import { threadIdOf } from '@/services/chat/threads';

export default function Chat() {
  const { t } = useTranslation('chat');
  const { thread, threads, choose } = useOwnThreads();
  const cramped = useCramped();
  const options = threads.map((other) => ({
    value: threadIdOf(other),
    label: other.apartmentId ? t('apartmentShort', { number: other.number }) : t('personal'),
    icon: other.unread > 0 ? 'mail-unread' : undefined,
    count: other.unread || undefined,
  }));
  return (
    <ChatScreen
      thread={thread}
      title={t('title')}
      subtitle={!cramped && t(thread.apartmentId ? 'about.shared' : 'about.personal')}
    >
      {options.length > 1 && (
        <Chips scroll label={t('threads')} options={options} value={threadIdOf(thread)} onChange={choose} />
      )}
    </ChatScreen>
  );
}
