import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { newId } from '@/services/device/ids';
import { changedFields, fieldsOf, formOf, formProblems } from '@/services/news/draft';
import { audienceQuery, createPost, editPost } from '@/services/news/staff';
import { uploadPhoto } from '@/services/photos';
import { usePreparingPhoto } from '@/stores/photos';

const NO_CHANGES = {};

/** The editor of `post`, or of a new one. The draft holds only the values that differ from the post's own. */
export function usePostEditor(post, onSaved) {
  const now = useNow();
  const draftId = `post:${post?.id ?? 'new'}`;
  const [draft, setDraft, clearDraft] = useDraft(draftId, NO_CHANGES);
  const [isChecked, setChecked] = useState(false);
  const change = (values) => setDraft((old) => ({ ...old, ...values }));

  const original = formOf(post, now);
  const isPublished = Boolean(post?.publishedAt);
  const form = { ...original, ...draft, ...(isPublished && { later: false }) };
  const problems = formProblems(form, now);

  async function publish(fields) {
    const clientId = draft.clientId ?? newId();
    change({ clientId });
    const created = await createPost({ clientId, ...fields });
    // An earlier try may have been stored with its answer lost, and the draft changed since.
    const unsent = draft.clientId ? changedFields(created, fields) : {};
    return Object.keys(unsent).length > 0 ? editPost(created.id, unsent) : created;
  }

  const saving = useMutation({
    async mutationFn() {
      const fields = fieldsOf(form);
      if (form.photos.length > 0) fields.imageKey = await uploadPhoto(form.photos[0]);
      if (!post) return publish(fields);
      return editPost(post.id, { ...changedFields(fieldsOf(original), fields), notify: form.notify });
    },
    onSuccess(saved) {
      clearDraft();
      onSaved(saved);
    },
  });

  return {
    form,
    change,
    isPublished,
    draftId,
    isPreparingPhoto: usePreparingPhoto(draftId),
    hasDraft: draft !== NO_CHANGES,
    problems: isChecked ? problems : {},
    audience: useQuery({ ...audienceQuery(form.entrances), enabled: form.entrances?.length !== 0 }).data,
    saving,
    /** Shows each field's problem from now on, and says whether there are none. */
    check() {
      setChecked(true);
      return Object.keys(problems).length === 0;
    },
    discard() {
      clearDraft();
      setChecked(false);
    },
  };
}
