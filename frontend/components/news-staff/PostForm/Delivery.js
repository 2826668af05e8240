import { useTranslation } from 'react-i18next';
import MomentField from '@/components/news-staff/MomentField';
import Card from '@/components/ui/Card';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import { textsPromise } from '@/services/news/staff-words';
import Audience from './Audience';

export default function Delivery({ editor }) {
  const { t } = useTranslation('newsStaff');
  const { form, post, audience } = editor;
  const { kind, urgent, pinned, pinEnds, later } = form.values;
  const toggle = (name, hint) => (
    <SwitchRow
      label={t(`fields.${name}`)}
      hint={hint}
      value={form.values[name]}
      onChange={(value) => form.setFieldValue(name, value)}
    />
  );

  return (
    <>
      <SectionHeading title={t('delivery')} />
      <Audience editor={editor} />
      <Card>
        {toggle('urgent', t('hints.urgent'))}
        {urgent && toggle('textUnread', audience && textsPromise(audience))}
        {toggle('pinned')}
        {pinned && kind !== 'notice' && !pinEnds && toggle('pinFollows')}
        {pinned && toggle('pinEnds')}
        {pinned && pinEnds && <MomentField form={form} name="pinnedUntil" implies={{ pinned, pinEnds }} />}
        {/* A post may go out while its new time is being typed. */}
        {(!post?.publishedAt || later) && toggle('later')}
        {later && <MomentField form={form} name="publishAt" implies={{ later }} />}
        {post?.publishedAt && toggle('notify', t('hints.notify'))}
      </Card>
    </>
  );
}
