import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import ApartmentFacts from '@/components/building/ApartmentFacts';
import NotificationToggles from '@/components/profile/NotificationToggles';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Contacts from '@/components/ui/Contacts';
import InstallHint from '@/components/ui/InstallHint';
import LanguageSwitch from '@/components/ui/LanguageSwitch';
import ListRow from '@/components/ui/ListRow';
import TextSizeSwitch from '@/components/ui/TextSizeSwitch';
import { useAccountDeletion } from '@/hooks/profile/useAccountDeletion';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { openLink } from '@/services/device/links';

export default function ProfileSections() {
  const { t } = useTranslation('profile');
  const me = useMe().data;
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  if (!me) return null;
  const { user, apartments, settings } = me;

  return (
    <>
      <Card gradient>
        <ListRow
          plain
          icon="person"
          tone="brand"
          title={formatPhone(user.phone)}
          subtitle={t([`roles.${user.role}`, 'unknownValue'])}
        />
        {apartments.map((apartment) => (
          <ListRow
            key={apartment.id}
            plain
            icon="home"
            tone="info"
            title={t('apartment', { number: apartment.number })}
            meta={t([`kinds.${apartment.kind}`, 'unknownValue'])}
          >
            <ApartmentFacts apartment={apartment} variant="small" />
          </ListRow>
        ))}
      </Card>
      <InstallHint />
      <Card>
        <TextSizeSwitch />
        <LanguageSwitch showLabel />
      </Card>
      <NotificationToggles />
      {settings.contactText ? (
        <Card>
          <Contacts title={settings.associationName || t('contacts')} />
        </Card>
      ) : null}
      {settings.privacyUrl ? (
        <ListRow
          role="link"
          icon="shield-checkmark"
          tone="neutral"
          title={t('signIn:privacy')}
          onPress={() => openLink(settings.privacyUrl)}
        />
      ) : null}
      <Button variant="secondary" icon="log-out-outline" label={t('signOut')} onPress={signOut} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.label')}
        busy={deletion.busy}
        onPress={() => deletion.start()}
      />
    </>
  );
}
