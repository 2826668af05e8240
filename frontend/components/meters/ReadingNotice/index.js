import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Contacts from '@/components/ui/Contacts';
import Notice from '@/components/ui/Notice';
import { useOutbox } from '@/hooks/useOutbox';
import { dialText } from '@/services/meters/words';
import { isLate, READING_KIND } from '@/services/delivery/reading-kind';
import { confirm } from '@/stores/feedback';
import { photoText, unsentText } from './words';

/** Above the form: the fate of this meter's outbox items, and what the resident can do about it. */
export default function ReadingNotice({ standing, home }) {
  const { t } = useTranslation('meters');
  const { discard } = useOutbox(READING_KIND);
  const { meter, unsent, photoItem, state } = standing;
  const value = unsent && dialText(unsent.payload.value, meter);
  const dismiss = (item) => ({ label: t('understood'), onPress: () => discard(item.id) });

  async function withdraw() {
    const question = { title: t('discardQuestion', { value }), confirmLabel: t('delete'), destructive: true };
    if (await confirm(question)) await discard(unsent.id);
  }

  if (unsent && isLate(unsent) && state === 'refused') {
    return (
      <>
        <Notice tone="danger" title={t('refusedValue', { value })} text={unsentText(t, standing, home)}>
          {unsent.state === 'refused' && <Button variant="secondary" compact {...dismiss(unsent)} />}
        </Notice>
        <Contacts />
      </>
    );
  }
  if (state === 'refused') {
    const action = { label: t('discard'), onPress: withdraw };
    return (
      <Notice
        tone="danger"
        title={t('refusedValue', { value })}
        text={unsentText(t, standing, home)}
        action={action}
      />
    );
  }
  if (state === 'queued') {
    return <Notice tone="warning" icon="cloud-offline" title={value} text={unsentText(t, standing, home)} />;
  }
  if (photoItem?.state === 'refused') {
    return <Notice tone="warning" text={photoText(t, photoItem)} action={dismiss(photoItem)} />;
  }
  return null;
}
