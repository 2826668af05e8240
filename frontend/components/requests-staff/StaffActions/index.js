import { canReschedule, nextStatuses } from '@ras/rules/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import { useRequestMove } from '@/hooks/requests/useRequestMove';
import { formatDateTime } from '@/services/format';
import { isUnpaid } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import RescheduleSheet from './RescheduleSheet';

export default function StaffActions({ request }) {
  const { t } = useTranslation('requestsStaff');
  const online = useConnection((connection) => connection.online);
  const [rescheduling, setRescheduling] = useState(false);
  const buttonFor = useRequestMove(request);
  const [next, cancellation] = nextStatuses(request.status);
  if (!next) return null;
  return (
    <Stack gap="sm">
      {isUnpaid(request) ? (
        <Notice tone="warning" text={t('unpaid', { time: formatDateTime(request.order.payBy) })} />
      ) : (
        <Button {...buttonFor(next)} />
      )}
      {canReschedule(request.status) && (
        <Button
          variant="secondary"
          label={t('reschedule')}
          disabled={!online}
          onPress={() => setRescheduling(true)}
        />
      )}
      {cancellation && <Button variant="danger" {...buttonFor(cancellation)} />}
      {rescheduling && <RescheduleSheet request={request} onClose={() => setRescheduling(false)} />}
    </Stack>
  );
}
