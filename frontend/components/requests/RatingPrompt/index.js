import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import StarInput from '@/components/requests/StarInput';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useRatingDraft } from '@/hooks/requests/useRatingForm';
import { detailsOf, titleOf } from '@/services/requests/words';

/** A tap on a star opens Rate with that star chosen. `quoted` names the request. */
export default function RatingPrompt({ request, quoted }) {
  const { t } = useTranslation('requests');
  const { change } = useRatingDraft(request);
  function start(stars) {
    change({ stars });
    router.push(`/rate?requestId=${request.id}`);
  }
  return (
    <Card>
      <Text variant="subheading">{t('rate.prompt')}</Text>
      {quoted && (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {[titleOf(request), detailsOf(request)].filter(Boolean).join(' · ')}
        </Text>
      )}
      <StarInput value={0} onChange={start} />
    </Card>
  );
}
