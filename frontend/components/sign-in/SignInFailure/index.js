import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { errorText, formatWait } from '@/services/format';
import { isLockout } from '@/services/sign-in';

export default function SignInFailure({ failure, lockedFor }) {
  const { t } = useTranslation('signIn');
  if (lockedFor > 0) {
    // The countdown is no alert, or a screen reader would speak it every second.
    return (
      <Notice tone="warning" icon="lock-closed">
        <Text variant="label" role="alert">
          {t('locked')}
        </Text>
        <Text>{t('lockedFor', { wait: formatWait(lockedFor) })}</Text>
      </Notice>
    );
  }
  if (!failure || isLockout(failure)) return null;
  return <Notice tone="danger" text={errorText(failure, 'signIn')} />;
}
