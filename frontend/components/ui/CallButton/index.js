import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { openLink } from '@/services/device/links';

/** Shows the number alone, or with `spelledOut` the whole "Call …" that a screen reader hears. */
export default function CallButton({ phone, spelledOut, compact = true }) {
  const { t } = useTranslation();
  const invitation = t('call', { phone: formatPhone(phone) });
  return (
    <Button
      variant="ghost"
      compact={compact}
      icon="call-outline"
      label={spelledOut ? invitation : formatPhone(phone)}
      aria-label={invitation}
      onPress={() => openLink(`tel:${phone}`)}
    />
  );
}
