import { parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReadingToReview from '@/components/meters-staff/ReadingToReview';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { METER_LOOKS, amountText, dialText } from '@/services/meters/words';
import styles from './styles';

export default function BoardLine({ meter, onCorrect }) {
  const { t } = useTranslation('metersStaff');
  const cramped = useCramped();
  const { current, opening } = meter;
  const name = t(`meters:types.${meter.shownType}`);
  const { icon, tone } = METER_LOOKS[meter.type];
  const from = dialText(opening.value, meter);

  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.line}>
      <Stack row spread gap="xs">
        <View style={styles.name}>
          {!cramped && <Icon name={icon} tone={tone} size={18} />}
          <Text style={styles.shrinking}>{name}</Text>
        </View>
        {current ? (
          <Text variant="label">{amountText(parseUse(current.use), meter)}</Text>
        ) : (
          <Text variant="smallLabel" tone="warning">
            {t('board.notSent')}
          </Text>
        )}
      </Stack>
      <Text variant="small" tone="secondary" style={styles.values}>
        {current
          ? `${from} → ${dialText(current.value, meter)} · ${t(`sources.${current.source}`)}`
          : t('previous', { value: dialText(meter.previous.value, meter) })}
      </Text>
      {['suspicious', 'late']
        .filter((kind) => meter[kind])
        .map((kind) => (
          <ReadingToReview key={kind} {...{ kind, meter, name, onCorrect }} />
        ))}
    </Stack>
  );
}
