import { useTranslation } from 'react-i18next';
import Contacts from '@/components/ui/Contacts';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';

export default function PaymentsOff({ text }) {
  const { t } = useTranslation('money');
  return (
    <Stack>
      <Text>{text}</Text>
      <Contacts title={t('off.contacts')} />
    </Stack>
  );
}
