import { wantsTexts } from '@ras/rules/news';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CallButtons from '@/components/building/CallButtons';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import { formatMoment } from '@/services/format';

const PHONES_AT_ONCE = 10;

/** What became of a post's text messages, and whom to call in their place. */
export default function TextsReport({ reach: { post, texts }, now }) {
  const { t } = useTranslation('newsStaff');
  const [shown, setShown] = useState(PHONES_AT_ONCE);
  const { isSetUp, dueAt, retryAt, waiting, sent, failed, failedPhones } = texts;
  const progress = [
    isSetUp && dueAt && t('texts.due', { time: formatMoment(dueAt, now) }),
    isSetUp && waiting > 0 && t('texts.waiting', { number: waiting }),
    sent > 0 && t('texts.sent', { number: sent }),
  ].filter(Boolean);
  return (
    <>
      {wantsTexts(post, now) && !isSetUp && (
        <Notice tone="warning" title={t('texts.notSetUp')} text={t('texts.notSetUpAdvice')} />
      )}
      {progress.length > 0 && <Notice icon="chatbox-ellipses-outline" text={progress.join('\n')} />}
      {failed > 0 && (
        <Notice
          tone="danger"
          title={t('texts.failed', { number: failed })}
          text={retryAt ? t('texts.retry', { time: formatMoment(retryAt, now) }) : t('texts.call')}
        >
          <CallButtons phones={failedPhones.slice(0, shown)} />
          {failed > shown && (
            <Button
              variant="secondary"
              compact
              label={t('texts.more')}
              onPress={() => setShown(shown + PHONES_AT_ONCE)}
            />
          )}
        </Notice>
      )}
    </>
  );
}
