import { canReschedule, isMissed, nextStatuses } from '@ras/rules/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Stack from '@/components/ui/Stack';
import SwitchRow from '@/components/ui/SwitchRow';
import { useEmergencyMark, useRequestMove } from '@/hooks/requests/useRequestMove';
import { useNow } from '@/hooks/useNow';
import { isUnpaid } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import RescheduleSheet from './RescheduleSheet';

export default function StaffActions({ request }) {
  const { t } = useTranslation('requestsStaff');
  const online = useConnection((connection) => connection.online);
  const missed = isMissed(request, useNow());
  const [rescheduling, setRescheduling] = useState(false);
  const buttonFor = useRequestMove(request);
  const mark = useEmergencyMark(request);
  const [next, cancellation] = nextStatuses(request.status);
  if (!next) return null;
  const obstacle = isUnpaid(request) ? t('unpaid') : missed && t('missed');
  return (
    <Stack gap="sm">
      {obstacle ? <Notice tone="warning" text={obstacle} /> : <Button {...buttonFor(next)} />}
      {canReschedule(request.status) && (
        <Button
          variant={missed ? 'primary' : 'secondary'}
          label={t('reschedule')}
          disabled={!online}
          onPress={() => setRescheduling(true)}
        />
      )}
      {cancellation && <Button variant="danger" {...buttonFor(cancellation)} />}
      <SwitchRow
        label={t('requests:emergency')}
        hint={t('emergencyHint')}
        value={request.emergency}
        disabled={!online || mark.busy}
        onChange={mark.start}
      />
      {rescheduling && <RescheduleSheet request={request} onClose={() => setRescheduling(false)} />}
    </Stack>
  );
}
