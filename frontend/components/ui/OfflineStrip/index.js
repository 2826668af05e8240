import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/services/format';
import { useConnection } from '@/stores/connection';
import styles from './styles';

function Since({ updatedAt }) {
  const { t } = useTranslation();
  const now = useNow();
  return t('offlineSince', { time: formatMoment(updatedAt, now) });
}

export default function OfflineStrip() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const updatedAt = useConnection((connection) => (connection.online ? null : connection.updatedAt));
  useAnnouncement(!online && t('offline'));
  if (online) return null;
  return (
    <View role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text variant="barSubtitle" tone="warning">
        {updatedAt ? <Since updatedAt={updatedAt} /> : t('offline')}
      </Text>
    </View>
  );
}
