import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { printHtml, shareHtml } from '@/services/device/sharing';
import { errorText } from '@/services/format';
import { goBack } from '@/services/navigation';
import { lobbyNotice } from '@/services/news-notice';
import { editPost, withdrawPost } from '@/services/news-staff';
import { confirm, showToast } from '@/stores/feedback';

export function usePostActions(post) {
  const { t } = useTranslation('newsStaff');
  const today = useToday();
  const settings = useSettings();

  const actions = {
    print: () => printHtml(lobbyNotice(post, settings)),
    share: () => shareHtml({ name: `notice-${today}`, html: lobbyNotice(post, settings) }),
    async unpin() {
      await editPost(post.id, { pinned: false });
      showToast(t('done.unpinned'));
    },
    async withdraw() {
      const question = {
        title: t('withdraw.title'),
        message: t('withdraw.message'),
        confirmLabel: t('actions.withdraw'),
      };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await withdrawPost(post.id);
      showToast(t('done.withdrawn'));
      goBack();
    },
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (name) => actions[name](),
    onError: (error) => showToast(errorText(error, 'newsStaff'), { tone: 'danger' }),
  });
  /** The props of an action's button. */
  return (name) => ({
    label: t(`actions.${name}`),
    busy: isPending && variables === name,
    onPress: () => mutate(name),
  });
}
