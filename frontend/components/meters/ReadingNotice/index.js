import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Contacts from '@/components/ui/Contacts';
import Notice from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { canBeDisputed, holdsValue } from '@/services/delivery/reading-kind';
import { withdrawReading } from '@/services/meters/readings';
import { isSuperseded } from '@/services/meters/standing';
import { dialText } from '@/services/meters/words';
import { discardItem } from '@/services/outbox';
import { showToast } from '@/stores/feedback';
import { fateOf, photoText } from './words';

/** Above the form: the fate of this meter's values that don't count, and what the resident can do about it. */
export default function ReadingNotice({ standing, home, onDispute }) {
  const { t } = useTranslation('meters');
  const { meter, unsent, photoItem, isOpen } = standing;
  const fate = fateOf(t, standing, home);
  const dismiss = (item) => ({ label: t('understood'), onPress: () => discardItem(item.id) });
  const withdraw = useAction({
    question: ({ payload, attempted, error }) => ({
      title: t('discardQuestion', { value: dialText(payload.value, meter) }),
      message: attempted && !error ? t('discardTried') : undefined,
      confirmLabel: t('delete'),
      destructive: true,
    }),
    async run({ id }) {
      if (!(await withdrawReading(id))) showToast(t('discardTooLate'), { tone: 'warning' });
    },
  });

  if (!fate) {
    if (photoItem?.state !== 'refused') return null;
    return <Notice tone="warning" text={photoText(t, photoItem)} action={dismiss(photoItem)} />;
  }
  if (!unsent) return <Notice {...fate} />;
  if (!holdsValue(unsent)) {
    return (
      <>
        <Notice {...fate} action={unsent.state === 'refused' ? dismiss(unsent) : undefined} />
        {!isSuperseded(unsent) && <Contacts />}
      </>
    );
  }
  const { value, period } = unsent.payload;
  return (
    <Notice {...fate} action={{ label: t('discard'), onPress: () => withdraw.start(unsent) }}>
      {isOpen && period === meter.period && canBeDisputed(unsent.error?.code) && (
        <Button
          variant="secondary"
          compact
          label={t('dispute.action')}
          onPress={() => onDispute(parseReading(value))}
        />
      )}
    </Notice>
  );
}
