import { useTranslation } from 'react-i18next';
import CallButton from '@/components/ui/CallButton';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';

export default function UnreadApartment({ apartment: { number, entrance, phones } }) {
  const { t } = useTranslation('newsStaff');
  return (
    <ListRow
      title={t('apartment', { number })}
      meta={entrance && t('entrance', { number: entrance })}
      subtitle={phones.length === 0 && t('noPhones')}
    >
      <Stack row gap="xs">
        {phones.map((phone) => (
          <CallButton key={phone} phone={phone} />
        ))}
      </Stack>
    </ListRow>
  );
}
