import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limitedText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { ratingDraftKey, sendRating } from '@/services/requests/ratings';
import { showToast } from '@/stores/feedback';

/** Rates `request`, or the association when there is none. */
export function useRatingForm(request, onSent) {
  const { t } = useTranslation('requests');
  return useServerForm({
    draftKey: ratingDraftKey(request),
    saved: { stars: 0, comment: '' },
    schema: object({ comment: limitedText(t, LIMITS.comment) }),
    describe: ({ stars, comment }) => [t('rate.stars', { count: stars }), comment],
    submit: (values, { clientId }) => sendRating(request, { ...values, clientId }),
    namespace: 'requests',
    onSaved() {
      showToast(t('rate.thanks'));
      onSent();
    },
  });
}
