import { isManager } from '@ras/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SetUpHint from '@/components/home/SetUpHint';
import StaffMenu from '@/components/home/StaffMenu';
import ServerTrouble from '@/components/status/ServerTrouble';
import Screen from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';

export default function Staff() {
  const { t } = useTranslation('home');
  const { data: me, refetch } = useMe();
  const role = me?.user.role;
  return (
    <Screen
      wide
      title={t('tabs.staff')}
      subtitle={[t(`roles.${role}`), me?.settings.associationName].filter(Boolean).join(' · ')}
      action={{ icon: 'person-outline', label: t('profile'), onPress: () => router.push('/profile') }}
      onRefresh={refetch}
    >
      {isManager(role) && <SetUpHint />}
      {isManager(role) && <ServerTrouble />}
      <StaffMenu
        role={role}
        counts={{
          inbox: me?.unreadInbox,
          refunds: me?.refundsDue,
          'unmatched-payments': me?.unmatchedPayments,
        }}
      />
    </Screen>
  );
}
