import { isOutageOver, isPinned, outageState } from '@ras/rules/news';
import { useTranslation } from 'react-i18next';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { OUTAGE_TONES } from '@/services/news/words';

/** A post's pills, then a few quiet words such as its time. */
export default function PostMarks({ post, now, note, showsOutage = true }) {
  const { t } = useTranslation('news');
  const state = showsOutage && outageState(post, now);
  return (
    <Stack row gap="sm">
      {isPinned(post, now) && <StatusPill tone="brand" icon="pin" label={t('pinned')} />}
      {post.urgent && !isOutageOver(post, now) && (
        <StatusPill tone="danger" icon="alert-circle" label={t('urgent')} />
      )}
      {state && state !== 'ended' && <StatusPill tone={OUTAGE_TONES[state]} label={t(`states.${state}`)} />}
      <Text variant="small" tone="secondary">
        {note}
      </Text>
    </Stack>
  );
}
