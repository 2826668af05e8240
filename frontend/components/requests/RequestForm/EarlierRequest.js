import { residentCanCancel } from '@ras/rules/requests';
import { useTranslation } from 'react-i18next';
import RequestRow from '@/components/requests/RequestRow';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import QueryState from '@/components/ui/QueryState';
import { useRequest } from '@/hooks/requests/useRequests';
import { useNow } from '@/hooks/useNow';

/** Asks what to do with edits made after a try that did get through. */
export default function EarlierRequest({ id, disabled, onSendAnew, onKeep }) {
  const { t } = useTranslation('requests');
  const query = useRequest(id);
  const now = useNow();
  return (
    <>
      <Notice tone="warning" title={t('earlier.title')} text={t('earlier.text')} />
      <QueryState query={query}>
        {(request) => (
          <>
            <RequestRow request={request} />
            {residentCanCancel(request, now) && (
              <Button label={t('earlier.replace')} disabled={disabled} onPress={() => onSendAnew(request)} />
            )}
          </>
        )}
      </QueryState>
      <Button variant="secondary" label={t('earlier.separate')} disabled={disabled} onPress={onSendAnew} />
      <Button variant="ghost" label={t('earlier.keep')} disabled={disabled} onPress={onKeep} />
    </>
  );
}
