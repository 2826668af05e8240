import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import SwitchRow from '@/components/ui/SwitchRow';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { openSystemSettings } from '@/services/device/links';

function PermissionNotice({ permission, request }) {
  const { t } = useTranslation('profile');
  const denied =
    Platform.OS === 'web'
      ? { text: t('notifications.deniedInBrowser') }
      : {
          text: t('notifications.denied'),
          action: { label: t('photos:openSettings'), onPress: openSystemSettings },
        };
  const notice = {
    denied: { tone: 'warning', ...denied },
    undecided: {
      text: t('notifications.undecided'),
      action: { label: t('notifications.allow'), onPress: request },
    },
    unavailable: { text: t('notifications.unavailable') },
  }[permission];
  return notice ? <Notice icon="notifications-off-outline" {...notice} /> : null;
}

export default function NotificationToggles() {
  const { t } = useTranslation('profile');
  const { permission, requestPermission, categories, setEnabled } = useNotificationSettings();
  return (
    <>
      <SectionHeading title={t('notifications.title')} />
      <PermissionNotice permission={permission} request={requestPermission} />
      <Card>
        <Stack gap="xs">
          {categories.map(({ name, enabled }) => (
            <SwitchRow
              key={name}
              label={t(`push:categories.${name}`)}
              value={enabled}
              onChange={(value) => setEnabled(name, value)}
            />
          ))}
        </Stack>
      </Card>
    </>
  );
}
