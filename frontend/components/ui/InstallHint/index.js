import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import { offerInstall, useInstallWay } from '@/services/device/install';

/** Shown in a phone's browser until the app is on the home screen. */
export default function InstallHint() {
  const { t } = useTranslation();
  const way = useInstallWay();
  if (!way) return null;
  return (
    <Notice
      icon="phone-portrait-outline"
      title={t('install.title')}
      text={t(`install.${way}`)}
      action={way === 'offered' ? { label: t('install.action'), onPress: offerInstall } : undefined}
    />
  );
}
