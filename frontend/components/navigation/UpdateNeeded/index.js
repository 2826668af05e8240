import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Contacts from '@/components/ui/Contacts';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { loadNewestRelease } from '@/services/device/release';

export default function UpdateNeeded() {
  const { t } = useTranslation('home');
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen centered>
      <EmptyState
        heading
        icon="cloud-download-outline"
        title={t('update.title')}
        text={t(inBrowser ? 'update.inBrowser' : 'update.onPhone')}
        action={inBrowser ? { label: t('update.action'), onPress: loadNewestRelease } : undefined}
      />
      <Contacts center />
    </Screen>
  );
}
