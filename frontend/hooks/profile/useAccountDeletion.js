import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { deleteAccount } from '@/services/auth';
import { openRequestsWarning } from '@/services/requests/leaving';

/** Asks the server about open requests first, so that the question can name them. */
export function useAccountDeletion() {
  const { t } = useTranslation('profile');
  const deletion = useAction({
    namespace: 'profile',
    question: (warning) => ({
      title: t('deletion.question'),
      message: [warning, t('deletion.effect')].filter(Boolean).join('\n\n'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    }),
    run: () => deleteAccount().then(() => t('deletion.done')),
  });
  const asking = useAction({ run: async () => void deletion.start(await openRequestsWarning()) });
  return { start: asking.start, busy: asking.busy || deletion.busy };
}
