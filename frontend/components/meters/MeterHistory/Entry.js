import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { formatDateTime } from '@/services/format';
import { authorText, dialText } from '@/services/meters/words';
import { useSession } from '@/stores/session';
import styles from './styles';

const FATE_TONES = {
  accepted: 'brand',
  replaced: 'neutral',
  late: 'danger',
  lateTaken: 'info',
  correction: 'info',
  replacement: 'info',
};

function fateOf({ kind, status, replaced, review }) {
  if (status === 'rejected') return review === 'taken' ? 'lateTaken' : 'late';
  if (kind === 'replacement') return kind;
  if (replaced) return 'replaced';
  return kind === 'reading' ? 'accepted' : kind;
}

export default function Entry({ entry, meter }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const fate = fateOf(entry);
  const value = dialText(entry.value, meter);
  const note = entry.finalValue
    ? t('replacementNote', { ...entry, finalValue: dialText(entry.finalValue, meter) })
    : entry.reason;

  return (
    <View style={styles.entry}>
      <Stack gap="xs">
        <Stack row spread gap="sm">
          <Text variant="label" style={fate === 'replaced' && styles.struck}>
            {value}
          </Text>
          <StatusPill tone={FATE_TONES[fate]} label={t(`fates.${fate}`)} />
        </Stack>
        <Text variant="small" tone="secondary">
          {[authorText(entry, userId), formatDateTime(entry.createdAt)].filter(Boolean).join(', ')}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Stack>
      {entry.photoKey && <PhotoThumb photoKey={entry.photoKey} label={t('photoOf', { value })} />}
    </View>
  );
}
