import { useTranslation } from 'react-i18next';
import StatusPill from '@/components/ui/StatusPill';

export const STATE_LOOKS = {
  due: { tone: 'info', icon: 'create-outline' },
  queued: { tone: 'warning', icon: 'cloud-offline' },
  sending: { tone: 'info', icon: 'arrow-up-circle' },
  accepted: { tone: 'brand', icon: 'checkmark-circle' },
  review: { tone: 'info', icon: 'time' },
  missed: { tone: 'warning', icon: 'remove-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

export default function StandingPill({ state }) {
  const { t } = useTranslation('meters');
  if (!STATE_LOOKS[state]) return null;
  return <StatusPill {...STATE_LOOKS[state]} label={t(`states.${state}`)} />;
}
