import { useTranslation } from 'react-i18next';
import MeterHistory from '@/components/meters/MeterHistory';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import { useIsManager } from '@/hooks/useIsManager';
import { useMeterHistory } from '@/hooks/meters/useMeterHistory';

export default function HistorySheet({ meter, name, onMendReplacement, onClose }) {
  const { t } = useTranslation('metersStaff');
  const isManager = useIsManager();
  const replacement = useMeterHistory(meter.id)
    .data?.months.flatMap(({ entries }) => entries)
    .find(({ kind, replaced }) => kind === 'replacement' && !replaced);
  const footer = isManager && replacement && (
    <Button
      variant="secondary"
      label={t('replacement.mend')}
      onPress={() => onMendReplacement(replacement)}
    />
  );
  return (
    <Sheet visible title={name} onClose={onClose} footer={footer}>
      <MeterHistory meter={meter} />
    </Sheet>
  );
}
