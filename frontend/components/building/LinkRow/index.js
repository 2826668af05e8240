import { formatPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { formatDate } from '@/services/format';
import styles from './styles';

export default function LinkRow({ link, canChange, onEdit, onUnlink }) {
  const { t } = useTranslation('building');
  const phone = formatPhone(link.phone);
  const since = t('link.since', {
    kind: t([`kinds.${link.kind}`, 'unknownValue']),
    date: formatDate(link.linkedAt),
  });
  return (
    <ListRow title={phone} subtitle={[link.name, since].filter(Boolean).join('\n')}>
      <Text variant="small" tone={link.hasSignedIn ? 'brand' : 'warning'}>
        {t(link.hasSignedIn ? 'link.signedIn' : 'link.neverSignedIn')}
      </Text>
      {canChange && (
        <Stack row gap="sm" style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            label={t('edit')}
            aria-label={t('link.edit', { phone })}
            onPress={onEdit}
          />
          <Button
            compact
            variant="danger"
            label={t('unlink.button')}
            aria-label={t('unlink.label', { phone })}
            onPress={onUnlink}
          />
        </Stack>
      )}
    </ListRow>
  );
}
