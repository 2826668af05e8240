import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import { openLink } from '@/services/device/links';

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
          <Button
            key={phone}
            variant="ghost"
            compact
            icon="call-outline"
            label={formatPhone(phone)}
            aria-label={t('call', { phone: formatPhone(phone) })}
            onPress={() => openLink(`tel:${phone}`)}
          />
        ))}
      </Stack>
    </ListRow>
  );
}
