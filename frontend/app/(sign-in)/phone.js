import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SignInFailure from '@/components/sign-in/SignInFailure';
import SignInFrame from '@/components/sign-in/SignInFrame';
import Button from '@/components/ui/Button';
import EmergencyCall from '@/components/ui/EmergencyCall';
import FormField from '@/components/ui/FormField';
import InstallHint from '@/components/ui/InstallHint';
import LanguageSwitch from '@/components/ui/LanguageSwitch';
import TextSizeSwitch from '@/components/ui/TextSizeSwitch';
import { usePhoneForm } from '@/hooks/sign-in/usePhoneForm';
import { useSettings } from '@/hooks/useSettings';
import { openLink } from '@/services/device/links';

export default function PhoneEntry() {
  const { t } = useTranslation('signIn');
  const privacyUrl = useSettings()?.privacyUrl;
  const { form, failure, lockedFor, enterOwnCode } = usePhoneForm(() => router.navigate('/code'));

  const next = (
    <>
      <EmergencyCall />
      <TextSizeSwitch center />
    </>
  );
  const below = (
    <>
      <LanguageSwitch />
      {privacyUrl ? (
        <Button variant="ghost" role="link" label={t('privacy')} onPress={() => openLink(privacyUrl)} />
      ) : null}
    </>
  );
  // The install hint comes first, since an app installed on an iPhone doesn't share the browser's sign-in.
  return (
    <SignInFrame
      title={t('phone.title')}
      text={t('phone.text')}
      above={<InstallHint />}
      next={next}
      below={below}
    >
      <FormField
        form={form}
        name="phone"
        label={t('phone.label')}
        icon="call-outline"
        placeholder="+7 900 000-00-00"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
      />
      <SignInFailure failure={failure} lockedFor={lockedFor} />
      <Button
        label={t('phone.submit')}
        busy={form.isSubmitting}
        disabled={lockedFor > 0}
        onPress={form.submitForm}
      />
      {enterOwnCode && <Button variant="secondary" label={t('phone.haveCode')} onPress={enterOwnCode} />}
    </SignInFrame>
  );
}
