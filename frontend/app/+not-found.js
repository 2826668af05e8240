import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';

const FIRST_SCREENS = { signedOut: '/phone', unlinked: '/awaiting-link' };

export default function NotFound() {
  const { t } = useTranslation('home');
  const firstScreen = FIRST_SCREENS[useAccess()] ?? '/';
  return (
    <Screen centered>
      <EmptyState
        heading
        icon="compass-outline"
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(firstScreen) }}
      />
    </Screen>
  );
}
