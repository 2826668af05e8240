import { LIMITS } from '@ras/rules/limits';
import { useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { sendMessage } from '@/services/chat/sending';
import { threadIdOf } from '@/services/chat/threads';
import { usePreparingPhoto } from '@/stores/photos';

// `attaching` is kept too: the picker must be on screen again if Android closes the app for the camera.
const EMPTY = { text: '', photos: [], attaching: false };

export function useComposer(thread, asStaff) {
  const id = `${asStaff ? 'answer' : 'chat'}:${threadIdOf(thread)}`;
  const [draft, setDraft, clearDraft] = useDraft(id, EMPTY);
  const [error, setError] = useState(null);
  const text = draft.text.trim();
  const isTooLong = text.length > LIMITS.chatMessage;
  const isPreparingPhoto = usePreparingPhoto(id);
  const canSend = !isTooLong && !isPreparingPhoto && (text !== '' || draft.photos.length > 0);

  async function send() {
    if (!canSend) return;
    setError(null);
    // Clearing first keeps a double tap from sending twice.
    clearDraft();
    await sendMessage(thread, { text, photo: draft.photos[0], asStaff }).catch((failure) => {
      setDraft((since) => ({ ...draft, text: draft.text + since.text }));
      setError(failure);
    });
  }

  const change = (changes) => setDraft((earlier) => ({ ...earlier, ...changes }));
  return { id, draft, change, isTooLong, canSend, send, error };
}
