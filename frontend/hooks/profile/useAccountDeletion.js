import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/services/auth';
import { confirm, showToast } from '@/stores/feedback';

export function useAccountDeletion() {
  const { t } = useTranslation('profile');
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('deletion.done')),
  });

  async function ask() {
    const agreed = await confirm({
      title: t('deletion.question'),
      message: t('deletion.effect'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (agreed) mutate();
  }

  return { ask, isPending, error };
}
