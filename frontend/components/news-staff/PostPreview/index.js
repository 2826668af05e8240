import { urgentText } from '@ras/rules/news-input';
import { useTranslation } from 'react-i18next';
import PostView from '@/components/news/PostView';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { formatDateTime } from '@/services/format';
import { fieldsOf } from '@/services/news/draft';
import { entrancesText } from '@/services/news/words';

/** Who will get the post and when, then the post as they will see it. */
export default function PostPreview({ editor: { form, audience, isPublished }, post }) {
  const { t } = useTranslation('newsStaff');
  const settings = useSettings();
  const fields = fieldsOf(form);
  const quiet = isPublished && !form.notify;
  const when = fields.publishAt
    ? t('goesOut', { time: formatDateTime(fields.publishAt) })
    : t(quiet ? 'noNotice' : 'noticeNow');
  return (
    <>
      <Card gradient>
        <ListRow
          plain
          icon="home-outline"
          title={entrancesText(fields.entrances)}
          subtitle={
            audience && t('audience', { count: audience.apartments, linked: audience.linkedApartments })
          }
        />
        <ListRow
          plain
          icon={quiet ? 'notifications-off-outline' : 'notifications-outline'}
          title={when}
          subtitle={fields.pinnedUntil && t('pinnedUntil', { time: formatDateTime(fields.pinnedUntil) })}
        />
        {fields.textUnread && audience && (
          <ListRow
            plain
            icon="chatbox-ellipses-outline"
            tone="warning"
            title={t('hints.textUnread', { count: audience.people })}
            subtitle={urgentText(fields, settings)}
          />
        )}
      </Card>
      <PostView
        post={{ updates: [], publishedAt: fields.publishAt, ...post, ...fields }}
        photoName={form.photos[0]}
      />
    </>
  );
}
