import { router } from 'expo-router';
import RequestMarks from '@/components/requests/RequestMarks';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { detailsOf, iconOf, numberOf, statusOf, titleOf, visitOf } from '@/services/requests/words';
import styles from './styles';

export default function RequestRow({ request, unusualOnly, ...row }) {
  const now = useNow();
  return (
    <ListRow
      icon={iconOf(request)}
      tone={statusOf(request, now).tone}
      title={titleOf(request)}
      meta={numberOf(request)}
      subtitle={detailsOf(request)}
      subtitleLines={2}
      onPress={() => router.push(`/requests/${request.id}`)}
      {...row}
    >
      <Text variant="small">{visitOf(request, now)}</Text>
      <RequestMarks request={request} unusualOnly={unusualOnly} style={styles.status} />
    </ListRow>
  );
}
