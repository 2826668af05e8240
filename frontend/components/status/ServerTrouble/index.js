import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useServerTroubles } from '@/hooks/useServerTroubles';
import { formatDate } from '@/services/format';

const GRAVE = ['database_damaged', 'photos_missing', 'low_disk'];

/** For the manager: what on the server needs attention. Draws nothing while all is well. */
export default function ServerTrouble() {
  const { t } = useTranslation('status');
  return useServerTroubles().map(({ code, count, lastBackupOn }) => (
    <Notice
      key={code}
      tone={GRAVE.includes(code) ? 'danger' : 'warning'}
      title={t([`${code}.title`, 'unknown.title'], { number: count })}
      text={t([`${code}.text`, 'unknown.text'])}
    >
      {lastBackupOn ? <Text>{t('lastBackup', { date: formatDate(lastBackupOn) })}</Text> : null}
    </Notice>
  ));
}
