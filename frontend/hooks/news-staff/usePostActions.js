import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { printHtml, shareHtml } from '@/services/device/sharing';
import { goBack } from '@/services/navigation';
import { lobbyNotice } from '@/services/news/notice';
import { editPost, withdrawPost } from '@/services/news/staff';

export function usePostActions(post) {
  const { t } = useTranslation('newsStaff');
  const today = useToday();
  const settings = useSettings();

  const actions = {
    print: () => printHtml(lobbyNotice(post, settings)),
    share: () => shareHtml({ name: `notice-${today}`, html: lobbyNotice(post, settings) }),
    async unpin() {
      await editPost(post.id, { pinned: false });
      return t('done.unpinned');
    },
    async withdraw() {
      await withdrawPost(post.id);
      goBack();
      return t('done.withdrawn');
    },
  };

  const withdrawal = {
    title: t('withdraw.title'),
    message: t('withdraw.message'),
    confirmLabel: t('actions.withdraw'),
    destructive: true,
  };
  const { start, running } = useAction({
    question: (name) => name === 'withdraw' && withdrawal,
    run: (name) => actions[name](),
  });
  /** The props of an action's button. */
  return (name) => ({
    label: t(`actions.${name}`),
    busy: running === name,
    onPress: () => start(name),
  });
}
