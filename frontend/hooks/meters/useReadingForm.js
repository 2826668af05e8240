import { formatReading, parseReading } from '@ras/rules/reading';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useAction } from '@/hooks/useAction';
import { useServerForm } from '@/hooks/useServerForm';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { questionOn } from '@/services/meters/question';
import { photoKeyToKeep, saveReading } from '@/services/meters/readings';
import { dialText } from '@/services/meters/words';
import { useSession } from '@/stores/session';
import { holdTaps } from '@/stores/taps';
import { useReadingPhoto } from './useReadingPhoto';
import { useTypedReadingOnRequest } from './useTypedReading';

export function useReadingForm(standing, standings, onSaved) {
  const { t } = useTranslation('meters');
  const { meter } = standing;
  const userId = useSession((session) => session.userId);
  const typed = useTypedReadingOnRequest(standing, standings);
  const photo = useReadingPhoto(standing);
  const photos = { photo: photo.name, photoKey: photoKeyToKeep(standing, standings, userId) };
  const [questionedText, setQuestionedText] = useState(null);
  const questionAbout = (text) => questionOn(typed.checkOf(text), standing, standings, photos);
  const question = questionedText === null ? null : questionAbout(questionedText);
  const previous = dialText(meter.previous.value, meter);

  async function save(entries) {
    for (const [each, entry] of entries) await saveReading(each, entry, userId);
    hapticSuccess();
    holdTaps();
    setQuestionedText(null);
    typed.clear();
    photo.clear();
    if (entries.some(([each]) => each === standing)) onSaved();
  }

  const saveHere = (entry) => save([[standing, { ...photos, ...entry }]]);

  // The dial keeps its own text, so that a key doesn't draw the whole form. It is fetched when checked.
  const text = string()
    .default(typed.text)
    .test((value, { createError }) => {
      const { refusal } = typed.checkOf(value);
      return !refusal || createError({ message: refusal });
    });
  const form = useServerForm({
    direct: true,
    saved: {},
    schema: object({ text }),
    submit: (values) => saveHere({ value: parseReading(values.text) }),
  });
  const refusal = form.errorOf('text');
  const clearRefusal = () => refusal && form.setErrors({});

  const takeOffer = useAction({ run: () => save(question.entries).then(() => form.setErrors({})) });
  const sendUnchanged = useAction({
    question: () => ({
      title: t('question.unchanged.title', { suggested: previous }),
      confirmLabel: t('question.unchanged.yes', { suggested: previous }),
    }),
    run: () => saveHere({ value: parseReading(meter.previous.value) }),
  });
  const dispute = useAction({
    question: (value) => ({
      title: t('dispute.title', { value: dialText(formatReading(value), meter) }),
      message: t(photos.photo || photos.photoKey ? 'dispute.withPhoto' : 'dispute.withoutPhoto', {
        previous,
      }),
      confirmLabel: t('dispute.yes'),
      cancelLabel: t('back'),
    }),
    run: (value) => saveHere({ value, disputed: true }),
  });

  function submit() {
    if (photo.isPreparing) return;
    const check = typed.checkOf(typed.text());
    const isQuestioned = check.warnings.length > 0;
    if (check.refusal) hapticError();
    if (isQuestioned) {
      holdTaps();
      setQuestionedText(typed.text());
    }
    if (check.refusal || !isQuestioned) form.submitForm();
  }

  return {
    photo,
    refusal,
    clearRefusal,
    failure: form.status,
    busy: photo.isPreparing || form.isSubmitting,
    submit,
    sendUnchanged: sendUnchanged.start,
    dispute: dispute.start,
    question,
    takeOffer: takeOffer.start,
    keepTyped: form.submitForm,
    closeQuestion: () => setQuestionedText(null),
  };
}
