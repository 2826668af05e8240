import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import QrCode from '@/components/ui/QrCode';
import SectionHeading from '@/components/ui/SectionHeading';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { copyText } from '@/services/device/clipboard';
import { formatMoney } from '@/services/format';
import { codeOf, detailsOf, printReceipt, saveCodePicture } from '@/services/money/bank-transfer';
import styles from './styles';

const CODE_SIZE = 280;

function Ways({ transfer }) {
  const { t } = useTranslation('money');
  const save = useAction({ run: () => saveCodePicture(transfer) });
  const print = useAction({ run: () => printReceipt(transfer) });
  const copy = useAction({ run: (text) => copyText(text).then(() => t('bank.copied')) });
  const details = detailsOf(transfer);
  const allDetails = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return (
    <>
      <Stack gap="sm" style={styles.centre}>
        <QrCode text={codeOf(transfer)} label={t('bank.code')} size={CODE_SIZE} />
        <Text variant="title">{formatMoney(transfer.bill.restKop)}</Text>
      </Stack>
      <Text>{t('bank.how')}</Text>
      <Button icon="download-outline" label={t('bank.save')} busy={save.busy} onPress={save.start} />
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('bank.print')}
        busy={print.busy}
        onPress={print.start}
      />
      <Text tone="secondary">{t(transfer.bill.tracked ? 'bank.delay' : 'untrackedText')}</Text>
      <SectionHeading title={t('bank.details')} />
      {details.map(({ label, value }) => (
        <View key={label} style={styles.detail}>
          <View style={styles.words}>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
            {/* Groups of five let a long number wrap, and be read out. */}
            <Text>{/^\d{11,}$/.test(value) ? value.replace(/\d{5}(?=\d)/g, '$& ') : value}</Text>
          </View>
          <IconButton
            icon="copy-outline"
            label={t('bank.copy', { label })}
            onPress={() => copy.start(value)}
          />
        </View>
      ))}
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('bank.copyAll')}
        onPress={() => copy.start(allDetails)}
      />
    </>
  );
}

/** The button that opens a bill's code, details and receipt. `transfer` is `{ bank, apartment, bill }`. */
export default function BankTransfer({ transfer, variant }) {
  const { t } = useTranslation('money');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon="qr-code-outline" label={t('bank.open')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('bank.title')} onClose={() => setOpen(false)}>
        <Ways transfer={transfer} />
      </Sheet>
    </>
  );
}
