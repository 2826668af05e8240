import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import { errorText } from '@/services/format';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { offline } = error;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'warning' : 'danger'}
      title={t('loadFailed')}
      text={errorText(error)}
      action={onRetry && { label: t('retry'), variant: 'secondary', icon: 'refresh', onPress: onRetry }}
    />
  );
}
