import { monthUseAt } from '@ras/rules/meter';
import { parseReading, parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useIsManager } from '@/hooks/useIsManager';
import { formatDateTime, toDate } from '@/services/format';
import { correctMeter, reviewReading } from '@/services/meters/staff';
import { hintText, sourceText } from '@/services/meters/staff-words';
import { amountText, dialText } from '@/services/meters/words';
import styles from './styles';

const TONES = { suspicious: 'warning', late: 'info', disputed: 'warning' };

/** A reading typed in time with no signal is not one that was forgotten. */
function whenText(reading, t) {
  const { enteredAt, createdAt } = reading;
  const arrived = formatDateTime(createdAt);
  if (!enteredAt || toDate(enteredAt) === toDate(createdAt)) return `${sourceText(reading)} · ${arrived}`;
  return t('late.typedEarlier', { typed: formatDateTime(enteredAt), arrived });
}

/** A `suspicious`, `late` or `disputed` reading with its photo, and what staff can do about it. */
export default function ReadingToReview({ kind, meter, name, onCorrect }) {
  const { t } = useTranslation('metersStaff');
  const isManager = useIsManager();
  const isWaiting = kind !== 'suspicious';
  const reading = isWaiting ? meter.waiting : meter.current;
  // The resident has seen our guess at a disputed value, and turned it down.
  const hint = kind !== 'disputed' && reading.warnings[0];
  const use = isWaiting ? monthUseAt(meter, parseReading(reading.value)) : parseUse(reading.use);
  const value = dialText(reading.value, meter);

  const review = useAction({
    namespace: 'metersStaff',
    question: () =>
      isWaiting && {
        title: t('late.dismissTitle', { value }),
        message: t('late.dismissText'),
        confirmLabel: t('late.dismiss'),
      },
    async run(readingId) {
      await reviewReading(meter, readingId);
      return t(isWaiting ? 'late.dismissed' : 'suspicious.dismissed');
    },
  });
  const settle = useAction({
    namespace: 'metersStaff',
    async run(fields, { clientId }) {
      await correctMeter(meter, { ...fields, clientId, reason: t('disputed.reason') });
      return t('correction.taken');
    },
  });
  const main = {
    suspicious: { label: t('actions.correct'), onPress: () => onCorrect({ meter, name }) },
    late: { label: t('late.take'), onPress: () => onCorrect({ meter, name, late: reading }) },
    disputed: {
      label: t('disputed.take', { value }),
      busy: settle.busy,
      onPress: () =>
        settle.start({ readingId: reading.id, value: reading.value, version: meter.valuesVersion }),
    },
  }[kind];

  return (
    <View style={styles.box}>
      <Stack row gap="ms" style={styles.top}>
        <Stack gap="xs" style={styles.words}>
          <StatusPill tone={TONES[kind]} label={t(`${kind}.label`)} />
          {isWaiting && (
            <Text variant="label">{`${dialText(meter.previous.value, meter)} → ${value} · ${amountText(use, meter)}`}</Text>
          )}
          {use < 0 && <Text>{t(isWaiting ? 'disputed.negative' : 'suspicious.negative')}</Text>}
          {hint && <Text>{hintText(hint)}</Text>}
          {hint?.suggestion && <Text>{t('likely', { value: dialText(hint.suggestion, meter) })}</Text>}
          <Text variant="small" tone="secondary">
            {whenText(reading, t)}
          </Text>
        </Stack>
        {reading.photoKey && <PhotoThumb photoKey={reading.photoKey} label={name} style={styles.photo} />}
      </Stack>
      <Stack row gap="sm">
        {isManager && <Button compact {...main} />}
        {(isWaiting || use >= 0) && (
          <Button
            compact
            variant="secondary"
            label={t(isWaiting ? 'late.dismiss' : 'suspicious.dismiss')}
            busy={review.busy}
            onPress={() => review.start(isWaiting ? reading.id : reading.readingId)}
          />
        )}
      </Stack>
    </View>
  );
}
