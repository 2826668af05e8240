import { useTranslation } from 'react-i18next';
import ProfileSections from '@/components/profile/ProfileSections';
import Screen from '@/components/ui/Screen';

export default function Profile() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('title')}>
      <ProfileSections />
    </Screen>
  );
}
