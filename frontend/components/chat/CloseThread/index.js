import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useThreadClosing } from '@/hooks/chat/useThreadActions';
import { useConnection } from '@/stores/connection';

export default function CloseThread({ thread }) {
  const { t } = useTranslation('chat');
  const online = useConnection((connection) => connection.online);
  const { isUnanswered, busy, close } = useThreadClosing(thread);
  if (!isUnanswered) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon="checkmark-done"
      label={t('closing.action')}
      busy={busy}
      disabled={!online}
      onPress={close}
    />
  );
}
