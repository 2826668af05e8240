import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { hideSplash } from '@/services/device/appearance';
import { reportCrash } from '@/services/device/crash-reports';
import styles from './styles';

export default function CrashScreen({ error, retry, onDiscard }) {
  const { t } = useTranslation('home');
  useEffect(() => {
    hideSplash();
    reportCrash(error);
  }, [error]);

  // A screen whose file failed to download stays failed until the page is loaded again.
  const restart = () => (process.env.EXPO_OS === 'web' ? window.location.reload() : retry());
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        heading
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('retry'), onPress: restart }}
      />
      {onDiscard && (
        <Button variant="danger" label={t('crash.discard')} onPress={onDiscard} style={styles.discard} />
      )}
    </ScrollView>
  );
}
