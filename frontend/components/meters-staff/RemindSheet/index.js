import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { formatMoment, formatTime } from '@/services/format';
import { remindMissing, reminderQuery } from '@/services/meters/staff';

function Reminder({ withApp, unreachable, toText, remindedAt, allowedAt, texts, onSent }) {
  const { t } = useTranslation('metersStaff');
  const now = useNow();
  const [wantsTexts, setWantsTexts] = useState(false);
  const canText = texts.isSetUp && toText > 0;
  const byText = wantsTexts && canText;
  const isPaused = allowedAt !== null && now < Date.parse(allowedAt);
  const remind = useAction({
    namespace: 'metersStaff',
    async run(fields, { clientId }) {
      const sent = await remindMissing({ ...fields, clientId });
      onSent();
      const done = [sent.reminded > 0 && t('remind.done', sent), sent.texts > 0 && t('remind.queued', sent)];
      return done.filter(Boolean).join('. ') || t('remind.nobody');
    },
  });
  const lines = [
    remindedAt && t('remind.last', { time: formatMoment(remindedAt, now) }),
    isPaused && t('remind.paused', { time: formatTime(allowedAt) }),
    texts.sent + texts.waiting + texts.failed > 0 && t('remind.texts', texts),
  ].filter(Boolean);

  return (
    <>
      <Text>{t('remind.withApp', { number: withApp })}</Text>
      {unreachable > 0 && <Text tone="warning">{t('remind.withoutApp', { number: unreachable })}</Text>}
      <SwitchRow
        label={t('remind.byText')}
        hint={texts.isSetUp ? t('remind.toText', { number: toText }) : t('errors.texts_not_set_up')}
        value={byText}
        disabled={!canText}
        onChange={setWantsTexts}
      />
      {lines.length > 0 && <Notice text={lines.join('\n')} />}
      <Button
        label={t('remind.confirm')}
        busy={remind.busy}
        disabled={!byText && (isPaused || withApp === 0)}
        onPress={() => remind.start({ byText })}
      />
    </>
  );
}

export default function RemindSheet({ onClose }) {
  const { t } = useTranslation('metersStaff');
  const query = useQuery(reminderQuery);
  return (
    <Sheet visible title={t('remind.title')} onClose={onClose}>
      <QueryState query={query}>{(preview) => <Reminder {...preview} onSent={onClose} />}</QueryState>
    </Sheet>
  );
}
