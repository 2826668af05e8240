import { useTranslation } from 'react-i18next';
import StatusPill from '@/components/ui/StatusPill';
import { useBillStatus } from '@/hooks/money/useBills';

const TONES = { issued: 'warning', partly: 'warning', overdue: 'danger', paid: 'brand', untracked: 'info' };

export default function BillStatus({ bill }) {
  const { t } = useTranslation('money');
  const status = useBillStatus(bill);
  return <StatusPill tone={TONES[status]} label={t([`status.${status}`, 'unknownValue'])} />;
}
