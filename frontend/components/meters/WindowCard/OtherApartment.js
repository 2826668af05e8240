import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMetersConcern } from '@/components/meters/MetersConcern';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import styles from './styles';

export default function OtherApartment({ apartment }) {
  const { t } = useTranslation('meters');
  const concern = useMetersConcern(apartment.id);
  if (!concern) return null;
  return (
    <Tappable onPress={() => router.navigate(`/meters?apartment=${apartment.id}`)} style={styles.other}>
      <Icon name={concern.icon} tone={concern.tone} />
      <Text variant="label" tone={concern.tone} style={styles.words}>
        {`${t('apartmentShort', apartment)}: ${concern.text.toLowerCase()}`}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}
