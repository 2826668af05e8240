import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { openDocument } from '@/services/news/documents';
import { addPostToCalendar, sharePost } from '@/services/news/passing-on';

const TOOLS = { calendar: addPostToCalendar, share: sharePost };

/** Gives the props of the button of `calendar` or `share`. */
export function usePostTools(post) {
  const { t } = useTranslation('news');
  const settings = useSettings();
  const { start, running } = useAction({ run: (name) => TOOLS[name](post, settings) });
  return (name) => ({ label: t(`tools.${name}`), busy: running === name, onPress: () => start(name) });
}

export const useDocumentOpener = () => useAction({ run: openDocument });
