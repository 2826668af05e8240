import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import PaymentsOff from '@/components/money/PaymentsOff';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { usePaymentsEnabled } from '@/hooks/money/useBills';
import { useConnection } from '@/stores/connection';

/** `subject` is `{ billId, amountKop }` or `{ orderId }`. */
export default function PayButton({ subject }) {
  const { t } = useTranslation('money');
  const paymentsEnabled = usePaymentsEnabled();
  const online = useConnection((connection) => connection.online);
  const [explaining, setExplaining] = useState(false);
  const blocked = paymentsEnabled && !online;
  const pay = () =>
    paymentsEnabled ? router.push({ pathname: '/pay', params: subject }) : setExplaining(true);

  return (
    <Stack gap="sm">
      {blocked && (
        <Text variant="small" tone="secondary" center>
          {t('payOffline')}
        </Text>
      )}
      <Button icon="card-outline" label={t('pay')} disabled={blocked} onPress={pay} />
      <Sheet visible={explaining} title={t('off.title')} onClose={() => setExplaining(false)}>
        <PaymentsOff text={t('off.bill')} />
      </Sheet>
    </Stack>
  );
}
