import { outageState } from '@ras/rules/news';
import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import { eventTime, lookOf, OUTAGE_TONES, outageHeadline } from '@/services/news/words';

/** When an outage or a meeting is. */
export default function EventCard({ post, now }) {
  const { t } = useTranslation('news');
  const { icon, tone } = lookOf(post);
  const when = eventTime(post, now);
  if (post.kind === 'meeting')
    return <Notice icon={icon} tone={tone} title={t('kinds.meeting')} text={when} />;
  return (
    <Notice
      icon={icon}
      tone={OUTAGE_TONES[outageState(post, now)]}
      title={outageHeadline(post, now)}
      text={when}
    />
  );
}
