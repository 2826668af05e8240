import { parseReading } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useIsManager } from '@/hooks/useIsManager';
import { formatDateTime } from '@/services/format';
import { amountText, dialText } from '@/services/meters/words';
import { reviewReading } from '@/services/meters/staff';
import styles from './styles';

const TONES = { suspicious: 'warning', late: 'info' };

/** A `suspicious` or `late` reading with its photo, and what staff can do about it. */
export default function ReadingToReview({ kind, meter, name, onCorrect }) {
  const { t } = useTranslation('metersStaff');
  const isManager = useIsManager();
  const isLate = kind === 'late';
  const reading = isLate ? meter.late : meter.current;
  const [hint] = reading.warnings;
  const use = parseReading(reading.value) - parseReading(meter.previous.value);

  const review = useAction({
    question: () =>
      isLate && {
        title: t('late.dismissTitle'),
        message: t('late.dismissText'),
        confirmLabel: t('late.dismiss'),
      },
    async run() {
      await reviewReading(meter, isLate ? reading.id : reading.readingId);
      return t(`${kind}.dismissed`);
    },
  });

  return (
    <View style={styles.box}>
      <Stack row gap="ms" style={styles.top}>
        <Stack gap="xs" style={styles.words}>
          <StatusPill tone={TONES[kind]} label={t(`${kind}.label`)} />
          {isLate && (
            <Text variant="label">
              {`${dialText(meter.previous.value, meter)} → ${dialText(reading.value, meter)} · ${amountText(use, meter)}`}
            </Text>
          )}
          {hint && <Text>{t(`meters:hints.${hint.code}`)}</Text>}
          {hint?.suggestion && <Text>{t('likely', { value: dialText(hint.suggestion, meter) })}</Text>}
          <Text variant="small" tone="secondary">
            {`${t(`sources.${reading.source}`)} · ${formatDateTime(reading.createdAt)}`}
          </Text>
        </Stack>
        {reading.photoKey && <PhotoThumb photoKey={reading.photoKey} label={name} style={styles.photo} />}
      </Stack>
      <Stack row gap="sm">
        {isManager && (
          <Button
            compact
            label={t(isLate ? 'late.take' : 'actions.correct')}
            onPress={() => onCorrect({ meter, name, late: isLate ? reading : undefined })}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t(`${kind}.dismiss`)}
          busy={review.busy}
          onPress={review.start}
        />
      </Stack>
    </View>
  );
}
