import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import FileButtons from '@/components/meters-staff/FileButtons';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useIsManager } from '@/hooks/useIsManager';
import { formatMonth } from '@/services/format';
import { saveRoundSheet } from '@/services/meters/staff';
import { printRoundSheet } from '@/services/meters/staff-round';

export default function RoundSheet({ summary: { window, counts }, onClose }) {
  const { t } = useTranslation('metersStaff');
  const isManager = useIsManager();
  const { period } = window;
  const print = useAction({ run: () => printRoundSheet(period) });
  const save = useAction({ run: (format) => saveRoundSheet({ period, format }).then(onClose) });

  function openImport() {
    onClose();
    router.push('/staff/import-readings');
  }

  return (
    <Sheet visible title={t('round.title', { month: formatMonth(period) })} onClose={onClose}>
      <Text tone="secondary">{t('round.text', { number: counts.missing })}</Text>
      <Button icon="print-outline" label={t('round.print')} busy={print.busy} onPress={() => print.start()} />
      <FileButtons action={save} />
      {isManager && <Button variant="ghost" label={t('round.load')} onPress={openImport} />}
    </Sheet>
  );
}
