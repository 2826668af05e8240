import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SignInFailure from '@/components/sign-in/SignInFailure';
import SignInFrame from '@/components/sign-in/SignInFrame';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import LanguageSwitch from '@/components/ui/LanguageSwitch';
import { usePhoneForm } from '@/hooks/sign-in/usePhoneForm';
import { useSettings } from '@/hooks/useSettings';
import { openLink } from '@/services/device/links';

export default function PhoneEntry() {
  const { t } = useTranslation('signIn');
  const privacyUrl = useSettings()?.privacyUrl;
  const { form, failure, lockedFor } = usePhoneForm(() => router.navigate('/code'));
  const problem = form.touched.phone && form.errors.phone;

  const below = (
    <>
      <LanguageSwitch />
      {privacyUrl ? (
        <Button variant="ghost" role="link" label={t('privacy')} onPress={() => openLink(privacyUrl)} />
      ) : null}
    </>
  );
  return (
    <SignInFrame title={t('phone.title')} text={t('phone.text')} below={below}>
      <FormField
        form={form}
        name="phone"
        label={t('phone.label')}
        error={problem ? t(`errors.${problem}`) : undefined}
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
    </SignInFrame>
  );
}
