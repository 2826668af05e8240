import { formatPhone } from '@ras/rules/phone';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkPhoneSheet from '@/components/building/LinkPhoneSheet';
import ChatScreen from '@/components/chat/ChatScreen';
import Button from '@/components/ui/Button';
import { useIsManager } from '@/hooks/useIsManager';
import { usePerson } from '@/hooks/chat/useInbox';
import { isWithdrawn } from '@/services/cache';

export default function PersonalThread() {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams();
  const query = usePerson(id);
  const person = isWithdrawn(query) ? null : query.data;
  const isManager = useIsManager();
  const [linking, setLinking] = useState(false);
  const homes = person?.apartments.map(({ number }) => t('apartment', { number })).join(', ');

  return (
    <ChatScreen
      asStaff
      thread={{ threadUserId: id }}
      title={person ? formatPhone(person.phone) : t('personal')}
      subtitle={person && (homes || t(isManager ? 'about.unlinked' : 'about.askManager'))}
    >
      {isManager && person && !homes && (
        <Button variant="secondary" icon="link" label={t('link')} onPress={() => setLinking(true)} />
      )}
      {linking && person && <LinkPhoneSheet phone={person.phone} onClose={() => setLinking(false)} />}
    </ChatScreen>
  );
}
