import { router } from 'expo-router';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { TRADE_ICONS, detailsOf, statusOf, titleOf, visitOf } from '@/services/requests/words';
import styles from './styles';

export default function RequestRow({ request, ...row }) {
  const now = useNow();
  const status = statusOf(request);
  return (
    <ListRow
      icon={request.order ? 'sparkles' : TRADE_ICONS[request.category]}
      tone={status.tone}
      title={titleOf(request)}
      subtitle={detailsOf(request)}
      subtitleLines={2}
      onPress={() => router.push(`/requests/${request.id}`)}
      {...row}
    >
      <Text variant="small">{visitOf(request, now)}</Text>
      <Stack row style={styles.status}>
        <StatusPill {...status} />
      </Stack>
    </ListRow>
  );
}
