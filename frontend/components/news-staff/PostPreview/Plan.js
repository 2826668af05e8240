import { startsTexts } from '@ras/rules/news';
import { urgentText } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { formatDateTime } from '@/services/format';
import { reachText, textsPromise, unknownText } from '@/services/news/staff-words';
import { audienceText } from '@/services/news/words';

function whoIsNotified({ form, post, audience }) {
  if (!post?.publishedAt || form.values.notify) return 'everyone';
  return audience?.addedApartments > 0 ? 'added' : 'nobody';
}

/** Who will get the post, when, and by what means. */
export default function Plan({ editor }) {
  const { t } = useTranslation('newsStaff');
  const settings = useSettings();
  const { post, made, audience, now } = editor;
  const notified = whoIsNotified(editor);
  const { publishAt, pinned, pinnedUntil } = made;
  return (
    <Card gradient>
      <ListRow
        plain
        icon="home-outline"
        title={audienceText(made)}
        subtitle={audience && (unknownText(audience) ?? reachText(audience))}
      />
      <ListRow
        plain
        icon={notified === 'nobody' ? 'notifications-off-outline' : 'notifications-outline'}
        title={
          publishAt
            ? t('goesOut', { time: formatDateTime(publishAt) })
            : t(`notified.${notified}`, { number: audience?.addedApartments })
        }
        subtitle={pinned && pinnedUntil && t('pinnedUntil', { time: formatDateTime(pinnedUntil) })}
      />
      {audience && startsTexts(post ?? {}, made, notified !== 'nobody', now) && (
        <ListRow
          plain
          icon="chatbox-ellipses-outline"
          tone="warning"
          title={textsPromise(audience)}
          subtitle={audience.areTextsSetUp && audience.peopleToText > 0 && urgentText(made, settings)}
        />
      )}
    </Card>
  );
}
