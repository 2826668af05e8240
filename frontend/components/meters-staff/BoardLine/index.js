import { kindName, monthsMissed, tariffName } from '@ras/rules/meter';
import { parseReading, parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReadingToReview from '@/components/meters-staff/ReadingToReview';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { devicePlace, monthUseText, sourceText } from '@/services/meters/staff-words';
import { amountText, dialText, lookOf } from '@/services/meters/words';
import styles from './styles';

function exportedText(meter, t) {
  const { value, use } = meter.exported;
  if (value === null) return t('board.exportedEmpty');
  return t('board.exportedAs', { value: dialText(value, meter), amount: amountText(parseUse(use), meter) });
}

const spansDevices = ({ opening, current }) =>
  parseReading(current.value) - parseReading(opening.value) !== parseUse(current.use);

export default function BoardLine({ meter, onCorrect }) {
  const { t, i18n } = useTranslation('metersStaff');
  const cramped = useCramped();
  const { current, opening, waiting, late, shownType } = meter;
  const tariff = tariffName(shownType, i18n.language);
  const name =
    (kindName(shownType, i18n.language) ?? t('common:unknownValue')) + (tariff ? `\u00a0(${tariff})` : '');
  const missed = monthsMissed(meter);
  const facts = [
    current
      ? `${dialText(opening.value, meter)} → ${dialText(current.value, meter)}`
      : t('previous', { value: dialText(meter.previous.value, meter) }),
    current && spansDevices(meter) && t('board.replaced'),
    current && sourceText(current),
    missed > 1 && t('board.missed', { number: missed }),
    devicePlace(meter),
  ];
  const toReview = [current && meter.suspicious && 'suspicious', waiting && (late ? 'late' : 'disputed')];

  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.line}>
      <Stack row spread gap="xs">
        <View style={styles.name}>
          {!cramped && <Icon name={lookOf(meter).icon} tone={lookOf(meter).tone} size={18} />}
          <Text style={styles.shrinking}>{name}</Text>
        </View>
        {current ? (
          <Text variant="label" tone={meter.suspicious ? 'warning' : undefined}>
            {monthUseText(meter)}
          </Text>
        ) : (
          <Text variant="smallLabel" tone="warning">
            {t('board.notSent')}
          </Text>
        )}
      </Stack>
      <Text variant="small" tone="secondary" style={styles.values}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {meter.exported && (
        <Text variant="small" tone="info" style={styles.values}>
          {exportedText(meter, t)}
        </Text>
      )}
      {toReview.filter(Boolean).map((kind) => (
        <ReadingToReview key={kind} {...{ kind, meter, name, onCorrect }} />
      ))}
    </Stack>
  );
}
