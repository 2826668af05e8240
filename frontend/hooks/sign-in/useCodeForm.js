import { SIGN_IN } from '@ras/rules/sign-in';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useAction } from '@/hooks/useAction';
import { useServerForm } from '@/hooks/useServerForm';
import { hapticError } from '@/services/device/haptics';
import { enterCode, sendCode } from '@/services/sign-in';
import { useSignInAttempt } from '@/stores/sign-in';
import { useSecondsLeft } from './useSecondsLeft';

const schema = object({ code: string().required().length(SIGN_IN.codeLength) });

// A code that the server never judged is kept for another try.
const wasJudged = (failure) => failure?.status === 400 || failure?.status === 423;

export function useCodeForm() {
  const { t } = useTranslation('signIn');
  const { phone, text, resend, lock } = useSignInAttempt();
  const form = useServerForm({
    saved: { code: '' },
    schema,
    submit: (values) => enterCode(phone, values.code),
    onRefused: hapticError,
  });
  const code = wasJudged(form.status) ? '' : form.values.code;

  async function type(typed) {
    const digits = typed.replace(/\D/g, '').slice(0, SIGN_IN.codeLength);
    if (form.isSubmitting || digits === code) return;
    form.setStatus(undefined);
    await form.change({ code: digits });
    if (digits.length === SIGN_IN.codeLength) await form.submitForm();
  }

  const resending = useAction({
    namespace: 'signIn',
    async run() {
      form.setStatus(undefined);
      await form.change({ code: '' });
      return (await sendCode(phone)) === 'sent' && t('code.resent');
    },
  });

  return {
    phone,
    text,
    code,
    type,
    submit: () => code && form.submitForm(),
    checking: form.isSubmitting,
    failure: form.status,
    resending,
    resendIn: useSecondsLeft(resend),
    lockedFor: useSecondsLeft(lock),
  };
}
