import { formatPhone } from '@ras/rules/phone';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import { openLink } from '@/services/device/links';

/** The author's phone or, when there is none, those linked to the apartment. */
export default function RequestContacts({
  request: { phone, residentPhones = [], authorGone, apartmentId },
}) {
  const { t } = useTranslation('requestsStaff');
  return (
    <>
      {authorGone && <Notice tone="warning" text={t('authorGone')} />}
      {(phone ? [phone] : residentPhones).map((each) => (
        <ListRow
          key={each}
          icon="call"
          title={formatPhone(each)}
          subtitle={t('callResident')}
          onPress={() => openLink(`tel:${each}`)}
        />
      ))}
      <ListRow
        icon="chatbubbles"
        title={t('openChat')}
        onPress={() => router.push(`/staff/inbox/apartment/${apartmentId}`)}
      />
    </>
  );
}
