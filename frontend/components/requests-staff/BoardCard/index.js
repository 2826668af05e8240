import { isMissed, nextStatuses } from '@ras/rules/requests';
import { View } from 'react-native';
import StaffRequestRow from '@/components/requests-staff/StaffRequestRow';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useRequestMove } from '@/hooks/requests/useRequestMove';
import { useNow } from '@/hooks/useNow';
import { formatRelative } from '@/services/format';
import { isUnpaid } from '@/services/requests/words';
import styles from './styles';

export default function BoardCard({ request }) {
  const now = useNow();
  const buttonFor = useRequestMove(request);
  const [next] = isUnpaid(request) || isMissed(request, now) ? [] : nextStatuses(request.status);
  return (
    <View role="article" style={styles.card}>
      <StaffRequestRow plain unusualOnly icon={null} request={request} />
      <Stack row spread gap="sm">
        <Text variant="small" tone="secondary">
          {formatRelative(request.createdAt, now)}
        </Text>
        {next && <Button compact variant="secondary" {...buttonFor(next)} />}
      </Stack>
    </View>
  );
}
