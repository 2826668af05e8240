import { parseReading } from '@ras/rules/reading';
import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { useDraft } from '@/hooks/useDraft';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { lastEntry, saveReading } from '@/services/meters/readings';
import { refusalText } from '@/services/meters/words';
import { usePreparingPhoto } from '@/stores/photos';
import { useSession } from '@/stores/session';
import { useTypedReadingOnRequest } from './useTypedReading';

/** The chosen photo, kept across restarts, and otherwise the unsent one of this period. */
function usePhoto(standing, key) {
  const { period } = standing.meter;
  const [draft, setDraft, clear] = useDraft(key, null);
  const name = draft?.period === period ? draft.name : lastEntry(standing).photo;
  return { name, choose: ([chosen]) => setDraft({ period, name: chosen ?? null }), clear };
}

// Kept out of the hook, which the React Compiler would skip for a loop inside `try`.
async function saveInTurn(entries, userId) {
  for (const [standing, value, photo] of entries) await saveReading(standing, { value, photo }, userId);
}

export function useReadingForm(standing, standings, onSaved) {
  const { meter } = standing;
  const userId = useSession((session) => session.userId);
  const typed = useTypedReadingOnRequest(standing, standings);
  const pickerId = `reading-photo:${meter.id}`;
  const photo = usePhoto(standing, pickerId);
  const isPreparing = usePreparingPhoto(pickerId);
  const [questioned, setQuestioned] = useState(null);
  const [failure, setFailure] = useState(null);

  /** Takes `[standing, value, photo]` for each meter. Says whether all are safely on the phone. */
  async function save(...entries) {
    setQuestioned(null);
    setFailure(null);
    try {
      await saveInTurn(entries, userId);
    } catch (error) {
      setFailure(error);
      return false;
    }
    hapticSuccess();
    typed.clear();
    photo.clear();
    return true;
  }

  const send = async (value) => (await save([standing, value, photo.name])) && onSaved();

  const form = useFormik({
    initialValues: { text: '' },
    validateOnChange: false,
    validationSchema: object({
      text: string().test((text, { createError }) => {
        const { refusal } = typed.checkOf(text);
        return !refusal || createError({ message: () => refusalText({ code: refusal }, meter) });
      }),
    }),
    async onSubmit({ text }) {
      const check = typed.checkOf(text);
      if (check.warnings.length > 0) setQuestioned(check);
      else await send(check.value);
    },
  });

  async function submit() {
    if (isPreparing || form.isSubmitting) return;
    const text = typed.text();
    const check = typed.checkOf(text);
    await form.setValues({ text }, false);
    await form.submitForm();
    if (!check.refusal) return;
    hapticError();
    if (check.warnings.length > 0) setQuestioned(check);
  }

  function questionOn(check) {
    const [hint] = check.warnings;
    const other = standings.find((each) => each.meter.id === hint.otherMeterId);

    // A value that belongs to another meter goes there with its photo; in a swap, that meter's comes here.
    async function takeSuggestion() {
      const entries = other ? [[other, check.value, photo.name]] : [];
      const photoHere = other ? lastEntry(other).photo : photo.name;
      if (hint.suggestion) entries.push([standing, parseReading(hint.suggestion), photoHere]);
      if (!(await save(...entries))) return;
      if (hint.suggestion) onSaved();
      else form.resetForm();
    }

    return { check, hint, other: other?.meter, takeSuggestion, keepTyped: () => send(check.value) };
  }

  return {
    photos: photo.name ? [photo.name] : [],
    setPhotos: photo.choose,
    pickerId,
    error: form.errors.text,
    clearError: () => form.errors.text && form.setErrors({}),
    failure,
    busy: isPreparing || form.isSubmitting,
    submit,
    question: questioned && questionOn(questioned),
    closeQuestion: () => setQuestioned(null),
  };
}
