import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { newId } from '@/services/device/ids';
import { instantOf, momentOf } from '@/services/news-draft';
import { addOutageUpdate } from '@/services/news-staff';

function problemsOf({ type, text, endsAt }, post, now) {
  const end = Date.parse(instantOf(endsAt));
  const endProblem =
    (!end && 'required') || (end <= Date.parse(post.startsAt) && 'before_start') || (end <= now && 'past');
  return {
    endsAt: type === 'newEnd' && endProblem,
    text: text.length > UPDATE_LIMITS.text ? 'too_long' : type === 'note' && !text.trim() && 'required',
  };
}

export function useOutageUpdate(post, onSent) {
  const now = useNow();
  const blank = { type: 'newEnd', text: '', endsAt: momentOf(post.endsAt), notify: true };
  const [form, setForm, clearForm] = useDraft(`outage-update:${post.id}`, blank);
  const [isChecked, setChecked] = useState(false);
  const problems = problemsOf(form, post, now);

  const sending = useMutation({
    mutationFn() {
      const clientId = form.clientId ?? newId();
      setForm({ ...form, clientId });
      return addOutageUpdate(post.id, {
        clientId,
        text: form.text.trim(),
        endsAt: form.type === 'newEnd' ? instantOf(form.endsAt) : undefined,
        restored: form.type === 'restored',
        notify: form.notify,
      });
    },
    onSuccess() {
      clearForm();
      onSent();
    },
  });

  return {
    form,
    // Other words are another update, so they must not be taken for a repeat.
    change: (values) => setForm((old) => ({ ...old, ...values, clientId: undefined })),
    problems: isChecked ? problems : {},
    sending,
    send() {
      setChecked(true);
      if (!problems.endsAt && !problems.text) sending.mutate();
    },
  };
}
