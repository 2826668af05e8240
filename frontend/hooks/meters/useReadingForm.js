import { parseReading } from '@ras/rules/reading';
import { checkReading } from '@ras/rules/reading-hints';
import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { dialText, refusalText } from '@/services/meters/words';
import { lastEntry, metersAsEntered, saveReading } from '@/services/meters/readings';
import { usePreparingPhoto } from '@/stores/photos';
import { useSession } from '@/stores/session';

/** The typed text and photo, kept across restarts, and otherwise what was last given in this period. */
function useEntry(standing) {
  const { meter } = standing;
  const [draft, setDraft, clear] = useDraft(`reading:${meter.id}`, null);
  const { value, photo } = lastEntry(standing);
  const given = {
    period: meter.period,
    text: value ? dialText(value, meter) : '',
    photos: photo ? [photo] : [],
  };
  const current = (stored) => (stored?.period === meter.period ? stored : given);
  const change = (fields) => setDraft((stored) => ({ ...current(stored), ...fields }));
  const setPhotos = (photos) => change({ photos });
  return { ...current(draft), change, setPhotos, clear };
}

// Kept out of the hook, which the React Compiler would skip for a loop inside `try`.
async function saveInTurn(entries, userId) {
  for (const [standing, value, photo] of entries) await saveReading(standing, { value, photo }, userId);
}

export function useReadingForm(standing, standings, onSaved) {
  const today = useToday();
  const { meter } = standing;
  const userId = useSession((session) => session.userId);
  const entry = useEntry(standing);
  const pickerId = `reading:${meter.id}`;
  const isPreparing = usePreparingPhoto(pickerId);
  const [isAsking, setAsking] = useState(false);
  const [failure, setFailure] = useState(null);

  const neighbours = metersAsEntered(standings);
  const checkOf = (text) => checkReading({ text, date: today, meter, neighbours });
  const check = checkOf(entry.text);
  const [hint] = check.warnings;
  const other = standings.find((each) => each.meter.id === hint?.otherMeterId);
  const photo = entry.photos[0] ?? null;

  /** Takes `[standing, value, photo]` for each meter. Says whether all are safely on the phone. */
  async function save(...entries) {
    setAsking(false);
    setFailure(null);
    try {
      await saveInTurn(entries, userId);
    } catch (error) {
      setFailure(error);
      return false;
    }
    hapticSuccess();
    entry.clear();
    return true;
  }

  const keepTyped = async () => (await save([standing, check.value, photo])) && onSaved();

  const form = useFormik({
    initialValues: { text: entry.text },
    validateOnChange: false,
    validationSchema: object({
      text: string().test((text, { createError }) => {
        const { refusal } = checkOf(text);
        return !refusal || createError({ message: () => refusalText({ code: refusal }, meter) });
      }),
    }),
    onSubmit: async () => (hint ? setAsking(true) : keepTyped()),
  });

  async function submit() {
    if (isPreparing || form.isSubmitting) return;
    await form.setValues({ text: entry.text }, false);
    await form.submitForm();
    if (!check.refusal) return;
    hapticError();
    setAsking(Boolean(hint));
  }

  /** A value that belongs to another meter goes there with its photo; in a swap, that meter's comes here. */
  async function takeSuggestion() {
    const suggested = parseReading(hint.suggestion);
    const entries = other ? [[other, check.value, photo]] : [];
    if (hint.suggestion) entries.push([standing, suggested, other ? lastEntry(other).photo : photo]);
    if (!(await save(...entries))) return;
    if (hint.suggestion) onSaved();
    else form.resetForm();
  }

  return {
    text: entry.text,
    photos: entry.photos,
    setText(text) {
      entry.change({ text });
      if (form.errors.text) form.setErrors({});
    },
    setPhotos: entry.setPhotos,
    check,
    error: form.errors.text,
    failure,
    busy: isPreparing || form.isSubmitting,
    pickerId,
    submit,
    question: isAsking && hint && { hint, other: other?.meter, takeSuggestion, keepTyped },
    closeQuestion: () => setAsking(false),
  };
}
