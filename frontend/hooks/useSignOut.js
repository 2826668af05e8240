import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/auth';
import { confirm } from '@/stores/feedback';
import { useOutboxStore } from '@/stores/outbox';

/** Gives a function that asks before signing out, with a warning if anything is still unsent. */
export function useSignOut() {
  const { t } = useTranslation('signIn');
  return async () => {
    const { unsentCount: count } = useOutboxStore.getState();
    const question = { title: t('leave.title'), message: t('leave.text'), confirmLabel: t('signOut') };
    const warning = {
      title: t('push:unsent.title', { count }),
      message: t('push:unsent.message'),
      confirmLabel: t('push:unsent.signOut'),
    };
    if (await confirm({ ...(count > 0 ? warning : question), destructive: true })) await signOut();
  };
}
