import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import ApartmentFacts from '@/components/building/ApartmentFacts';
import NotificationToggles from '@/components/profile/NotificationToggles';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Contacts from '@/components/ui/Contacts';
import LanguageSwitch from '@/components/ui/LanguageSwitch';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import { useAccountDeletion } from '@/hooks/profile/useAccountDeletion';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { openLink } from '@/services/device/links';
import { errorText } from '@/services/format';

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
          subtitle={t(`roles.${user.role}`)}
        />
        {apartments.map((apartment) => (
          <ListRow
            key={apartment.id}
            plain
            icon="home"
            tone="info"
            title={t('apartment', { number: apartment.number })}
            meta={t(`kinds.${apartment.kind}`)}
          >
            <ApartmentFacts apartment={apartment} variant="small" />
          </ListRow>
        ))}
      </Card>
      <NotificationToggles />
      <Card>
        <LanguageSwitch showLabel />
      </Card>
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
      {deletion.error && <Notice tone="danger" text={errorText(deletion.error, 'profile')} />}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.label')}
        busy={deletion.isPending}
        onPress={deletion.ask}
      />
    </>
  );
}
