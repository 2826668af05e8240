import { parsePhone } from '@ras/rules/phone';
import { useFormik } from 'formik';
import { object, string } from 'yup';
import { sendCode } from '@/services/sign-in';
import { useSignInAttempt } from '@/stores/sign-in';
import { useSecondsLeft } from './useSecondsLeft';

const validationSchema = object({
  phone: string().test('phone', 'invalid_phone', (text = '') => parsePhone(text) !== null),
});

export function usePhoneForm(onSent) {
  const attempt = useSignInAttempt();
  const form = useFormik({
    initialValues: { phone: '' },
    validationSchema,
    async onSubmit({ phone }, { setStatus }) {
      setStatus(undefined);
      await sendCode(parsePhone(phone)).then(onSent, setStatus);
    },
  });
  const lockedFor = useSecondsLeft(attempt.phone === parsePhone(form.values.phone) ? attempt.lock : null);
  return { form, failure: form.status, lockedFor };
}
