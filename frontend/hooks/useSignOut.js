import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/auth';
import { confirm } from '@/stores/feedback';

/** Signs out after asking. */
export function useSignOut() {
  const { t } = useTranslation('signIn');
  return async () => {
    const question = { title: t('leave.title'), message: t('leave.text'), confirmLabel: t('signOut') };
    if (await confirm({ ...question, destructive: true })) await signOut();
  };
}
