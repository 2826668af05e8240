import { formatPhone } from '@ras/rules/phone';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { closeThread, deleteThread, setBlocked } from '@/services/chat/office';
import { messagesQuery } from '@/services/chat/threads';

/** `close` takes a thread off the unanswered list, as of the last message that this screen has. */
export function useThreadClosing(thread) {
  const { t } = useTranslation('chat');
  const page = useInfiniteQuery(messagesQuery(thread)).data?.pages[0];
  const { start, busy } = useAction({
    run: (message) => closeThread(message).then(() => t('closing.done')),
    namespace: 'chat',
  });
  const isUnanswered = Boolean(page?.unanswered);
  const last = page?.items[0];
  return { isUnanswered, lastId: last?.id, busy, close: () => isUnanswered && start(last) };
}

export function useStrangerActions(person, onDone) {
  const { t } = useTranslation('chat');
  const asking = (name) => ({
    title: t(`stranger.${name}Title`, { phone: formatPhone(person.phone) }),
    message: t(`stranger.${name}Text`),
    confirmLabel: t(`stranger.${name}Yes`),
    destructive: true,
  });
  return useAction({
    question: (name) => name !== 'unblock' && asking(name),
    async run(name) {
      await (name === 'erase' ? deleteThread(person.id) : setBlocked(person.id, name === 'block'));
      onDone();
      return t(`stranger.${name}Done`);
    },
    namespace: 'chat',
  });
}
