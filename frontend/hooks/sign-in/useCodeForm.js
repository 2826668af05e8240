import { SIGN_IN } from '@ras/rules/sign-in';
import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { hapticError } from '@/services/device/haptics';
import { enterCode, sendCode } from '@/services/sign-in';
import { useSignInAttempt } from '@/stores/sign-in';
import { useSecondsLeft } from './useSecondsLeft';

const validationSchema = object({ code: string().required().length(SIGN_IN.codeLength) });

export function useCodeForm(onResent) {
  const { phone, resend, lock } = useSignInAttempt();
  const [resending, setResending] = useState(false);
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema,
    onSubmit: ({ code }, { setStatus, setFieldValue }) =>
      enterCode(phone, code).catch((error) => {
        hapticError();
        setStatus(error);
        // A code that the server never judged is kept for another try.
        if (error.status === 400 || error.status === 423) setFieldValue('code', '');
      }),
  });

  async function type(text) {
    if (form.isSubmitting) return;
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN.codeLength);
    if (code === form.values.code) return;
    form.setStatus(undefined);
    await form.setFieldValue('code', code);
    if (code.length === SIGN_IN.codeLength) await form.submitForm();
  }

  async function sendAgain() {
    setResending(true);
    form.resetForm();
    await sendCode(phone).then(onResent, form.setStatus);
    setResending(false);
  }

  return {
    phone,
    code: form.values.code,
    type,
    submit: form.submitForm,
    checking: form.isSubmitting,
    failure: form.status,
    sendAgain,
    resending,
    resendIn: useSecondsLeft(resend),
    lockedFor: useSecondsLeft(lock),
  };
}
