import { addDays } from '@ras/rules/calendar';
import { VERIFICATION_NOTICE_DAYS } from '@ras/rules/meter';
import { parseUse } from '@ras/rules/reading';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { photoText, unsentText } from '@/components/meters/ReadingNotice/words';
import StandingPill, { STATE_LOOKS } from '@/components/meters/StandingPill';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import { formatDate, toDate } from '@/services/format';
import {
  amountText,
  authorText,
  dialText,
  METER_LOOKS,
  meterName,
  meterPlace,
  unitOf,
} from '@/services/meters/words';
import { useSession } from '@/stores/session';
import styles from './styles';

function Verification({ verifyBy, now }) {
  const { t } = useTranslation('meters');
  if (!verifyBy || toDate(now) < addDays(verifyBy, -VERIFICATION_NOTICE_DAYS)) return null;
  return (
    <Text variant="small" tone="warning">
      {t(toDate(now) > verifyBy ? 'verificationPassed' : 'verificationDue', { date: formatDate(verifyBy) })}
    </Text>
  );
}

export default function MeterCard({ standing, home }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const cramped = useCramped();
  const { meter, state, unsent, photoItem } = standing;
  const { icon, tone } = METER_LOOKS[meter.type];
  const fate = unsent && unsentText(t, standing, home);
  const source = state === 'due' ? t('lastTime') : authorText(meter.last, userId);
  const given = [source, formatDate(meter.last.date)].filter(Boolean).join(', ');

  return (
    <Card onPress={() => router.push(`/meters/${meter.id}`)}>
      <View style={styles.top}>
        {!cramped && <TintedIcon name={icon} tone={tone} />}
        <View style={styles.names}>
          <Text variant="subheading">{meterName(meter, home.meters)}</Text>
          <Text variant="small" tone="secondary">
            {meterPlace(meter)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <Stack row spread gap="sm">
        <Text
          variant="heading"
          role={undefined}
          aria-level={undefined}
          tone={state === 'due' ? 'secondary' : undefined}
        >
          {dialText(unsent?.payload.value ?? meter.last.value, meter)}
          <Text tone="secondary"> {unitOf(meter)}</Text>
        </Text>
        <StandingPill state={state} />
      </Stack>
      {fate && <Text tone={STATE_LOOKS[state].tone}>{fate}</Text>}
      {!unsent && (
        <Text variant="small" tone="secondary">
          {state === 'accepted'
            ? `${given} · ${t('used', { use: amountText(parseUse(meter.current.use), meter) })}`
            : given}
        </Text>
      )}
      {photoItem && (
        <Text variant="small" tone="warning">
          {photoText(t, photoItem)}
        </Text>
      )}
      <Verification verifyBy={meter.verifyBy} now={home.now} />
      {home.window?.open && state !== 'due' && (
        <Text variant="smallLabel" tone="brand">
          {t('correct')}
        </Text>
      )}
    </Card>
  );
}
