import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { openLink } from '@/services/device/links';
import styles from './styles';

/** The building's emergency number, or the country's until the manager has given one. */
export default function EmergencyCall() {
  const { t } = useTranslation();
  const phone = useSettings()?.emergencyPhone || '112';
  return (
    <Tappable onPress={() => openLink(`tel:${phone}`)} style={styles.row}>
      <Icon name="call" size={20} tone="danger" />
      <Text variant="smallLabel" style={styles.label}>
        {t('emergency')}
      </Text>
      <Text variant="smallLabel" tone="danger">
        {formatPhone(phone)}
      </Text>
    </Tappable>
  );
}
