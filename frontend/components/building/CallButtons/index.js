import { useTranslation } from 'react-i18next';
import CallButton from '@/components/ui/CallButton';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import styles from './styles';

/** An apartment's phones, each of which rings when pressed. */
export default function CallButtons({ phones }) {
  const { t } = useTranslation('building');
  if (phones.length === 0) {
    return (
      <Text variant="small" tone="secondary">
        {t('link.none')}
      </Text>
    );
  }
  return (
    <Stack row style={styles.row}>
      {phones.map((phone) => (
        <CallButton key={phone} phone={phone} />
      ))}
    </Stack>
  );
}
