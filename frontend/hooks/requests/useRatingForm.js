import { LIMITS } from '@ras/rules/limits';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDraft } from '@/hooks/useDraft';
import { sendRating } from '@/services/requests/ratings';
import { showToast } from '@/stores/feedback';

const BLANK = { stars: 0, comment: '' };

/** The unsent rating of a request, or of the association when there is none. Home's prompt shares it. */
export function useRatingDraft(request) {
  const [rating, setRating, clear] = useDraft(`rating:${request?.id ?? 'general'}`, BLANK);
  return { rating, change: (fields) => setRating((old) => ({ ...old, ...fields })), clear };
}

export function useRatingForm(request, onSent) {
  const { t } = useTranslation('requests');
  const { rating, change, clear } = useRatingDraft(request);
  const sending = useMutation({
    mutationFn: () => sendRating(request, rating),
    onSuccess() {
      clear();
      showToast(t('rate.thanks'));
      onSent();
    },
  });
  const isTooLong = rating.comment.length > LIMITS.comment;
  return {
    rating,
    change,
    commentError: isTooLong ? t('tooLong', { limit: LIMITS.comment }) : undefined,
    isReady: rating.stars > 0 && !isTooLong,
    send: sending.mutate,
    busy: sending.isPending,
    failure: sending.error,
  };
}
