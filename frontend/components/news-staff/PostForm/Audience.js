import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Chips from '@/components/ui/Chips';
import Field from '@/components/ui/Field';
import Text from '@/components/ui/Text';
import { useEntrances } from '@/hooks/news-staff/useManagedPosts';
import { reachText, unknownText } from '@/services/news/staff-words';

const EVERYONE = 'everyone';
const CHOSEN = 'chosen';

export default function Audience({ editor: { form, audience } }) {
  const { t } = useTranslation('newsStaff');
  const { entrances, apartmentList } = form.values;
  const offered = new Set([...useEntrances().map(({ entrance }) => entrance), ...(entrances ?? [])]);
  const options = [
    { value: EVERYONE, label: t('news:wholeBuilding') },
    ...[...offered].map((number) => ({ value: number, label: t('entrance', { number }) })),
    { value: CHOSEN, label: t('news:chosenApartments') },
  ];
  const isForEveryone = !entrances && apartmentList === null;
  const picked = isForEveryone
    ? [EVERYONE]
    : [...(entrances ?? []), ...(apartmentList === null ? [] : [CHOSEN])];

  // Taking off the last chip leaves nobody, so that the post never goes to everyone by accident.
  function choose(values) {
    const numbers = values.filter(Number.isInteger).sort((a, b) => a - b);
    const wantsEveryone = isForEveryone ? values.length === 0 : values.includes(EVERYONE);
    const wantsChosen = !wantsEveryone && values.includes(CHOSEN);
    form.change({
      entrances: wantsEveryone || (wantsChosen && numbers.length === 0) ? null : numbers,
      apartmentList: wantsChosen ? (apartmentList ?? '') : null,
    });
  }

  return (
    <Card>
      <Chips
        multiple
        showLabel
        label={t('fields.entrances')}
        options={options}
        value={picked}
        onChange={choose}
        error={picked.length === 0 && t('problems.no_entrance')}
      />
      {apartmentList !== null && (
        <Field
          label={t('fields.apartmentList')}
          hint={t('hints.apartmentList')}
          autoCorrect={false}
          value={apartmentList}
          onChangeText={(text) => form.change({ apartmentList: text })}
          error={form.errorOf('apartmentList') ?? unknownText(audience)}
        />
      )}
      {audience && (
        <Text variant="small" tone="secondary" role="status">
          {reachText(audience)}
        </Text>
      )}
    </Card>
  );
}
