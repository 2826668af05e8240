import { formatPhone, parsePhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { phoneText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { sendCode, skipSending } from '@/services/sign-in';
import { useSignInAttempt } from '@/stores/sign-in';
import { useSecondsLeft } from './useSecondsLeft';

const NO_TEXT_FOR_NOW = ['too_many_codes', 'sms_failed', 'not_mobile'];

export function usePhoneForm(openCodeEntry) {
  const { t } = useTranslation('signIn');
  const attempt = useSignInAttempt();
  const form = useServerForm({
    saved: { phone: formatPhone(attempt.phone ?? '') },
    schema: object({ phone: phoneText(t) }),
    submit: (values) => sendCode(parsePhone(values.phone)),
    onSaved: openCodeEntry,
  });
  const phone = parsePhone(form.values.phone);
  const lockedFor = useSecondsLeft(attempt.phone === phone ? attempt.lock : null);

  function enterOwnCode() {
    skipSending(phone);
    form.setStatus(undefined);
    openCodeEntry();
  }

  const isStuck = phone && (lockedFor > 0 || NO_TEXT_FOR_NOW.includes(form.status?.code));
  return { form, failure: form.status, lockedFor, enterOwnCode: isStuck ? enterOwnCode : null };
}
