import { formatPhone } from '@ras/rules/phone';
import { SIGN_IN } from '@ras/rules/sign-in';
import { router, useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CodeCells from '@/components/sign-in/CodeCells';
import SignInFailure from '@/components/sign-in/SignInFailure';
import SignInFrame from '@/components/sign-in/SignInFrame';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useCodeForm } from '@/hooks/sign-in/useCodeForm';
import { formatWait } from '@/services/format';

const NO_BREAK_SPACE = '\u00a0';

const backToPhone = () => router.dismissTo('/phone');

// A redirect would put a second Phone entry on top of the one that may lie under this screen.
function BackToPhone() {
  useFocusEffect(backToPhone);
  return null;
}

export default function CodeEntry() {
  const { t } = useTranslation('signIn');
  const entry = useCodeForm();
  const { phone, text, code, failure, lockedFor, resendIn, resending } = entry;
  if (!phone) return <BackToPhone />;

  const resend =
    resendIn > 0 ? (
      <Text tone="secondary" center>
        {t('code.resendIn', { wait: formatWait(resendIn) })}
      </Text>
    ) : (
      <Button
        variant="secondary"
        label={t('code.resend')}
        busy={resending.busy}
        onPress={() => resending.start()}
      />
    );
  return (
    <SignInFrame
      title={t('code.title')}
      text={t(text === 'sent' ? 'code.text' : 'code.textUnsent', {
        phone: formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE),
      })}
    >
      {text === 'doubtful' && <Notice tone="warning" text={t('code.doubtful')} />}
      {lockedFor === 0 && (
        <CodeCells
          label={t('code.label')}
          value={code}
          invalid={failure?.status === 400}
          onChangeText={entry.type}
          onSubmitEditing={entry.submit}
        />
      )}
      <SignInFailure failure={failure} lockedFor={lockedFor} />
      {code.length === SIGN_IN.codeLength && (
        <Button label={t('code.submit')} busy={entry.checking} onPress={entry.submit} />
      )}
      {lockedFor === 0 && resend}
      <Button variant="ghost" label={t('code.otherNumber')} onPress={backToPhone} />
    </SignInFrame>
  );
}
