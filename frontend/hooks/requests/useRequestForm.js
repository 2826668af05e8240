import { LIMITS } from '@ras/rules/limits';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { limitedText } from '@/hooks/field-rules';
import { useDraft } from '@/hooks/useDraft';
import { newId } from '@/services/device/ids';
import { draftsWritten } from '@/services/drafts';
import { moveRequest, refreshSlots } from '@/services/requests';
import { sendRequest } from '@/services/requests/sending';
import { isSlotRefusal } from '@/services/requests/slots';

const BLANK = { category: '', description: '', photos: [], slot: null };

const schemaIn = (t) =>
  object({
    category: string().required(t('form.needCategory')),
    description: limitedText(t, LIMITS.requestDescription).required(t('form.needDescription')),
    slot: object().required(t('form.needSlot')),
  });

export function useRequestForm(apartmentId, onSent) {
  const { t } = useTranslation('requests');
  const [draft, setDraft, clearDraft] = useDraft(`request:${apartmentId}`, BLANK);
  const [attempt, setAttempt, clearAttempt] = useDraft(`request-attempt:${apartmentId}`, null);
  const form = useFormik({
    initialValues: draft,
    validationSchema: schemaIn(t),
    onSubmit: () => run(() => send(attempt)),
  });

  function change(fields) {
    setDraft((old) => ({ ...old, ...fields }));
    form.setValues((old) => ({ ...old, ...fields }));
    if (fields.slot) form.setStatus(undefined);
  }

  function remember(next) {
    setAttempt(next);
    return draftsWritten();
  }

  function finish(requestId) {
    clearDraft();
    clearAttempt();
    onSent(requestId);
  }

  async function send(earlierAttempt) {
    const thisAttempt = earlierAttempt ?? { clientId: newId(), keys: {} };
    const { request, isAsTyped } = await sendRequest({
      apartmentId,
      values: form.values,
      attempt: thisAttempt,
      remember,
    });
    if (isAsTyped) finish(request.id);
    else setAttempt({ ...thisAttempt, sentId: request.id });
  }

  async function run(work) {
    form.setStatus(undefined);
    await work().catch((error) => {
      form.setStatus(error);
      if (!isSlotRefusal(error)) return;
      change({ slot: null });
      refreshSlots();
    });
  }

  /** Sends the form as a request of its own, first cancelling `replaced` if one is given. */
  async function sendAnew(replaced) {
    if (!form.isValid) return form.submitForm();
    form.setSubmitting(true);
    await run(async () => {
      if (replaced) await moveRequest(replaced, 'cancelled');
      clearAttempt();
      await send(null);
    });
    form.setSubmitting(false);
  }

  return {
    form,
    change,
    failure: form.status,
    /** The request that an unanswered try made before the form was edited. */
    earlierId: attempt?.sentId,
    sendAnew,
    keepEarlier: () => finish(attempt.sentId),
  };
}
