import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { canBeDisputed } from '@/services/delivery/reading-kind';
import { formatDateTime } from '@/services/format';
import { authorText, dialText } from '@/services/meters/words';
import { useSession } from '@/stores/session';
import styles from './styles';

const FATE_TONES = {
  accepted: 'brand',
  late: 'danger',
  dismissed: 'danger',
  lateTaken: 'info',
  disputed: 'info',
  disputedTaken: 'info',
  correction: 'info',
  replacement: 'info',
  handover: 'info',
};
const STRUCK_OUT = ['replaced', 'replacementMended', 'superseded', 'dismissed'];

function fateOfRejected({ rejectReason, review }) {
  if (rejectReason === 'window_closed') return review === 'taken' ? 'lateTaken' : 'late';
  if (!canBeDisputed(rejectReason)) return rejectReason;
  if (!review) return 'disputed';
  return review === 'taken' ? 'disputedTaken' : 'dismissed';
}

function fateOf(entry) {
  const { kind, status, replaced } = entry;
  if (status === 'rejected') return fateOfRejected(entry);
  if (replaced) return kind === 'replacement' ? 'replacementMended' : 'replaced';
  return kind === 'reading' ? 'accepted' : kind;
}

export default function Entry({ entry, meter }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const fate = fateOf(entry);
  const struck = STRUCK_OUT.includes(fate) && styles.struck;
  const value = dialText(entry.value, meter);
  const note = entry.finalValue
    ? t('replacementNote', { ...entry, finalValue: dialText(entry.finalValue, meter) })
    : entry.reason;

  return (
    <View style={styles.entry}>
      <Stack gap="xs">
        <Stack row spread gap="sm">
          <Text variant="label" style={struck}>
            {value}
          </Text>
          <StatusPill tone={FATE_TONES[fate]} label={t([`fates.${fate}`, 'unknownValue'])} />
        </Stack>
        <Text variant="small" tone="secondary">
          {[authorText(entry, userId), formatDateTime(entry.enteredAt)].filter(Boolean).join(', ')}
        </Text>
        {note ? (
          <Text variant="small" style={struck}>
            {note}
          </Text>
        ) : null}
      </Stack>
      {entry.photoKey && <PhotoThumb photoKey={entry.photoKey} label={t('photoOf', { value })} />}
    </View>
  );
}
