import { formatPhone } from '@ras/rules/phone';
import { SIGN_IN } from '@ras/rules/sign-in';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CodeCells from '@/components/sign-in/CodeCells';
import SignInFailure from '@/components/sign-in/SignInFailure';
import SignInFrame from '@/components/sign-in/SignInFrame';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useCodeForm } from '@/hooks/sign-in/useCodeForm';
import { formatWait } from '@/services/format';
import { showToast } from '@/stores/feedback';

const NO_BREAK_SPACE = '\u00a0';

export default function CodeEntry() {
  const { t } = useTranslation('signIn');
  const entry = useCodeForm(() => showToast(t('code.resent')));
  const { phone, code, failure, lockedFor, resendIn } = entry;
  if (!phone) return <Redirect href="/phone" />;

  const resend =
    resendIn > 0 ? (
      <Text tone="secondary" center>
        {t('code.resendIn', { wait: formatWait(resendIn) })}
      </Text>
    ) : (
      <Button variant="secondary" label={t('code.resend')} busy={entry.resending} onPress={entry.sendAgain} />
    );
  return (
    <SignInFrame
      title={t('code.title')}
      text={t('code.text', { phone: formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE) })}
    >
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
      <Button variant="ghost" label={t('code.otherNumber')} onPress={() => router.dismissTo('/phone')} />
    </SignInFrame>
  );
}
