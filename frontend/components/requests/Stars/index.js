import { STARS } from '@ras/rules/requests';
import { useTranslation } from 'react-i18next';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';

export default function Stars({ value }) {
  const { t } = useTranslation('requests');
  return (
    <Stack row gap="xs" accessible role="img" aria-label={t('rate.stars', { count: value })}>
      {STARS.map((stars) => (
        <Icon key={stars} name={stars <= value ? 'star' : 'star-outline'} size={18} tone="warning" />
      ))}
    </Stack>
  );
}
