import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import StarInput from '@/components/requests/StarInput';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useSetDraft } from '@/hooks/useDraft';
import { ratingDraftKey } from '@/services/requests/ratings';
import { detailsOf, titleOf } from '@/services/requests/words';
import styles from './styles';

/** A tap on a star opens Rate with that star chosen. `quoted` names the request. */
export default function RatingPrompt({ request, quoted }) {
  const { t } = useTranslation('requests');
  const setDraft = useSetDraft(ratingDraftKey(request), {});
  function start(stars) {
    setDraft((typed) => ({ ...typed, stars }));
    router.push(`/rate?requestId=${request.id}`);
  }
  return (
    <Card style={styles.card}>
      <Text variant="label">{t('rate.prompt')}</Text>
      {quoted && (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {[titleOf(request), detailsOf(request)].filter(Boolean).join(' · ')}
        </Text>
      )}
      <StarInput value={0} onChange={start} />
    </Card>
  );
}
