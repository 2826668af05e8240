import { formatPhone } from '@ras/rules/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChatScreen from '@/components/chat/ChatScreen';
import Sheet from '@/components/modals/Sheet';
import ProfileSections from '@/components/profile/ProfileSections';
import Contacts from '@/components/ui/Contacts';
import EmergencyCall from '@/components/ui/EmergencyCall';
import Notice from '@/components/ui/Notice';
import { useMe } from '@/hooks/useMe';

export default function AwaitingLink() {
  const { t, i18n } = useTranslation('chat');
  const user = useMe().data?.user;
  const [showsProfile, setShowsProfile] = useState(false);
  if (!user) return null;

  const intro = (
    <>
      <Notice icon="hourglass-outline" text={t('awaiting.text', { phone: formatPhone(user.phone) })} />
      <EmergencyCall />
      <Contacts />
    </>
  );
  return (
    <>
      <ChatScreen
        key={i18n.language}
        thread={{ threadUserId: user.id }}
        title={t('awaiting.title')}
        back={false}
        action={{ icon: 'person-outline', label: t('profile:title'), onPress: () => setShowsProfile(true) }}
        intro={intro}
      />
      <Sheet visible={showsProfile} onClose={() => setShowsProfile(false)} title={t('profile:title')}>
        <ProfileSections />
      </Sheet>
    </>
  );
}
