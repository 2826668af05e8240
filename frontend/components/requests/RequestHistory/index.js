import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import SectionHeading from '@/components/ui/SectionHeading';
import Timeline from '@/components/ui/Timeline';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/services/format';
import { slotText, stepName, toneOf, wordFor } from '@/services/requests/words';
import { useSession } from '@/stores/session';

export default function RequestHistory({ history }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const viewerId = useSession((session) => session.userId);

  function authorOf({ userId, actor, phone }) {
    if (userId === viewerId) return t('actors.you');
    return [wordFor('actors', actor), phone && formatPhone(phone)].filter(Boolean).join('\n');
  }

  const items = history.map((step) => ({
    title: stepName(step),
    subtitle:
      step.slot || step.kind === 'rescheduled'
        ? t('visitAt', { visit: slotText(step.slot, now) })
        : undefined,
    meta: `${formatDateTime(step.at)} · ${authorOf(step)}`,
    tone: toneOf(step.status),
  }));
  return (
    <>
      <SectionHeading title={t('history')} />
      <Card>
        <Timeline items={items} />
      </Card>
    </>
  );
}
