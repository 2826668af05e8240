import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { printHtml } from '@/services/device/sharing';
import { goBack } from '@/services/navigation';
import { lobbyNotice } from '@/services/news/notice';
import { sharePost } from '@/services/news/passing-on';
import { editPost, withdrawPost } from '@/services/news/staff';

export function usePostActions(post) {
  const { t } = useTranslation('newsStaff');
  const settings = useSettings();

  const actions = {
    print: async () => printHtml(await lobbyNotice(post, settings)),
    share: () => sharePost(post, settings),
    async unpin(clientId) {
      await editPost(post.id, { clientId, version: post.version, pinned: false });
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
    run: (name, { clientId }) => actions[name](clientId),
    namespace: 'newsStaff',
  });
  /** The props of an action's button. */
  return (name) => ({
    label: t(`actions.${name}`),
    busy: running === name,
    onPress: () => start(name),
  });
}
