import { useTranslation } from 'react-i18next';
import MomentField from '@/components/news-staff/MomentField';
import Card from '@/components/ui/Card';
import Chips from '@/components/ui/Chips';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useEntrances } from '@/hooks/news-staff/useManagedPosts';

const EVERYONE = 0;

function Audience({ editor: { form, change, audience } }) {
  const { t } = useTranslation('newsStaff');
  const inUse = useEntrances().map(({ entrance }) => entrance);
  const entrances = [...new Set([...inUse, ...(form.entrances ?? [])])];
  const options = [
    { value: EVERYONE, label: t('news:wholeBuilding') },
    ...entrances.map((number) => ({ value: number, label: t('entrance', { number }) })),
  ];
  function choose(values) {
    const chosen = values.filter((value) => value !== EVERYONE).sort((a, b) => a - b);
    const wantsEveryone = form.entrances ? values.includes(EVERYONE) : chosen.length === 0;
    change({ entrances: wantsEveryone ? null : chosen });
  }
  const isNobody = form.entrances?.length === 0;
  return (
    <Card>
      <Chips
        multiple
        showLabel
        label={t('fields.entrances')}
        options={options}
        value={form.entrances ?? [EVERYONE]}
        onChange={choose}
        error={isNobody && t('problems.no_entrance')}
      />
      {audience && !isNobody && (
        <Text variant="small" tone="secondary" role="status">
          {t('audience', { count: audience.apartments, linked: audience.linkedApartments })}
        </Text>
      )}
    </Card>
  );
}

export default function Delivery({ editor }) {
  const { t } = useTranslation('newsStaff');
  const { form, change, problems, audience, isPublished } = editor;
  const bound = (name) => ({ value: form[name], onChange: (value) => change({ [name]: value }) });
  const toggle = (name, hint) => <SwitchRow label={t(`fields.${name}`)} hint={hint} {...bound(name)} />;
  const moment = (name) => <MomentField name={name} problem={problems[name]} {...bound(name)} />;

  return (
    <>
      <SectionHeading title={t('delivery')} />
      <Audience editor={editor} />
      <Card>
        {toggle('urgent', t('hints.urgent'))}
        {form.urgent && toggle('textUnread', audience && t('hints.textUnread', { count: audience.people }))}
        {toggle('pinned')}
        {form.pinned && toggle('pinEnds')}
        {form.pinned && form.pinEnds && moment('pinnedUntil')}
        {isPublished ? toggle('notify', t('hints.notify')) : toggle('later')}
        {form.later && moment('publishAt')}
      </Card>
    </>
  );
}
