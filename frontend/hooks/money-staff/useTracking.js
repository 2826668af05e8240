import { addMonths } from '@ras/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '@/hooks/useServerForm';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/services/format';
import { saveTracking, trackingQuery } from '@/services/money/staff';
import { showToast } from '@/stores/feedback';

export const useTracking = () => useQuery(trackingQuery);

export const trackingText = (t, fromMonth) =>
  fromMonth ? t('tracking.from', { month: formatMonth(fromMonth) }) : t('tracking.all');

export function useTrackingForm(tracking, onDone) {
  const { t } = useTranslation('moneyStaff');
  const lastMonth = addMonths(useToday(), -1);
  const monthOf = ({ allMonths, fromMonth }) => (allMonths ? null : fromMonth);
  return useServerForm({
    draftKey: 'tracked-month',
    saved: { allMonths: tracking.tracked && !tracking.fromMonth, fromMonth: tracking.fromMonth ?? lastMonth },
    version: tracking.version,
    describe: (values) => [trackingText(t, monthOf(values))],
    submit: (values, { clientId, version }) =>
      saveTracking({ clientId, version, fromMonth: monthOf(values) }),
    onSaved() {
      onDone();
      showToast(t('saved'));
    },
  });
}
