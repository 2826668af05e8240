import { UPDATE_LIMITS } from '@ras/rules/news-input';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { useRepeatableSend } from '@/hooks/useRepeatableSend';
import { instantOf, momentOf } from '@/services/news/draft';
import { addOutageUpdate } from '@/services/news/staff';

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
  const draftKey = `outage-update:${post.id}`;
  const [form, setForm, clearForm] = useDraft(draftKey, blank);
  const sendRepeatably = useRepeatableSend(draftKey);
  const [isChecked, setChecked] = useState(false);
  const problems = problemsOf(form, post, now);

  const sending = useMutation({
    mutationFn() {
      const update = {
        text: form.text.trim(),
        endsAt: form.type === 'newEnd' ? instantOf(form.endsAt) : undefined,
        restored: form.type === 'restored',
        notify: form.notify,
      };
      return sendRepeatably(update, (fields) => addOutageUpdate(post.id, fields));
    },
    onSuccess() {
      clearForm();
      onSent();
    },
  });

  return {
    form,
    change: (values) => setForm((old) => ({ ...old, ...values })),
    problems: isChecked ? problems : {},
    sending,
    send() {
      setChecked(true);
      if (!problems.endsAt && !problems.text) sending.mutate();
    },
  };
}
