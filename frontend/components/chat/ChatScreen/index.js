import { useTranslation } from 'react-i18next';
import Composer from '@/components/chat/Composer';
import MessageList from '@/components/chat/MessageList';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { threadIdOf } from '@/services/chat/threads';

/** One thread with its composer. `children` stay above it, while `intro` is its beginning and scrolls away. */
export default function ChatScreen({ thread, asStaff = false, intro, children, ...screen }) {
  const { t } = useTranslation('chat');
  const id = threadIdOf(thread);
  const empty = !intro && (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.title')}
      text={t(asStaff ? 'empty.staff' : 'empty.resident')}
    />
  );
  return (
    <Screen scroll={false} footer={<Composer key={id} thread={thread} asStaff={asStaff} />} {...screen}>
      {children}
      <MessageList key={id} thread={thread} asStaff={asStaff} intro={intro} empty={empty} />
    </Screen>
  );
}
