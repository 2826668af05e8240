import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useStrangerActions } from '@/hooks/chat/useThreadActions';

/** What a manager can do about a phone that is linked to no apartment. */
export default function StrangerSheet({ person, onClose }) {
  const { t } = useTranslation('chat');
  const { start, busy, running } = useStrangerActions(person, onClose);
  return (
    <Sheet visible title={formatPhone(person.phone)} onClose={onClose}>
      <Text tone="secondary">{t(person.blocked ? 'about.blocked' : 'stranger.hint')}</Text>
      {[person.blocked ? 'unblock' : 'block', 'erase'].map((name) => (
        <Button
          key={name}
          variant={name === 'unblock' ? 'secondary' : 'danger'}
          label={t(`stranger.${name}`)}
          busy={running === name}
          disabled={busy}
          onPress={() => start(name)}
        />
      ))}
    </Sheet>
  );
}
