import { nextStatuses } from '@ras/rules/requests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useRequestMove } from '@/hooks/requests/useRequestMove';
import { useNow } from '@/hooks/useNow';
import { formatRelative } from '@/services/format';
import { detailsOf, isUnpaid, statusOf, titleOf, visitOf } from '@/services/requests/words';
import styles from './styles';

export default function BoardCard({ request }) {
  const { t } = useTranslation('requestsStaff');
  const now = useNow();
  const buttonFor = useRequestMove(request);
  const [next] = nextStatuses(request.status);
  return (
    <View role="article" style={styles.card}>
      <ListRow
        plain
        title={`${t('apartmentShort', { number: request.apartmentNumber })} · ${titleOf(request)}`}
        subtitle={detailsOf(request)}
        subtitleLines={2}
        onPress={() => router.push(`/staff/requests/${request.id}`)}
      >
        <Text variant="small">{visitOf(request, now)}</Text>
      </ListRow>
      <Stack row spread gap="sm">
        <Text variant="small" tone="secondary">
          {formatRelative(request.createdAt, now)}
        </Text>
        {isUnpaid(request) ? (
          <StatusPill {...statusOf(request)} />
        ) : (
          next && <Button compact variant="secondary" {...buttonFor(next)} />
        )}
      </Stack>
    </View>
  );
}
