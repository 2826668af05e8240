import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Contacts from '@/components/ui/Contacts';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';

export default function AwaitingLink() {
  const { t } = useTranslation('signIn');
  const phone = useMe().data?.user.phone ?? '';
  const signOut = useSignOut();
  return (
    <Screen
      title={t('awaiting.title')}
      back={false}
      action={{ icon: 'log-out-outline', label: t('signOut'), onPress: signOut }}
    >
      <Notice icon="hourglass-outline" text={t('awaiting.text', { phone: formatPhone(phone) })} />
      <Contacts />
    </Screen>
  );
}
