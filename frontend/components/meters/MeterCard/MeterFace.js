import { addDays } from '@ras/rules/calendar';
import { VERIFICATION_NOTICE_DAYS } from '@ras/rules/meter';
import { parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fateOf, photoText } from '@/components/meters/ReadingNotice/words';
import StandingPill from '@/components/meters/StandingPill';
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
  lookOf,
  meterTitle,
  monthText,
  oldDeviceText,
  unitOf,
} from '@/services/meters/words';
import { useSession } from '@/stores/session';
import styles from './styles';

const UNSENT_STATES = ['queued', 'sending', 'refused'];

function Verification({ verifyBy, now }) {
  const { t } = useTranslation('meters');
  if (!verifyBy || toDate(now) < addDays(verifyBy, -VERIFICATION_NOTICE_DAYS)) return null;
  return (
    <Text variant="small" tone="warning">
      {t(toDate(now) > verifyBy ? 'verificationPassed' : 'verificationDue', { date: formatDate(verifyBy) })}
    </Text>
  );
}

export default function MeterFace({ standing, home, place }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const cramped = useCramped();
  const { meter, state, isOpen, unsent, disputed, photoItem } = standing;
  const { icon, tone } = lookOf(meter);
  const fate = fateOf(t, standing, home);
  const uncounted = state === 'review' ? disputed : UNSENT_STATES.includes(state) && unsent.payload;
  const counted = meter.current ?? meter.last;
  const isResult = state === 'accepted';
  const source = isResult ? authorText(counted, userId) : t('lastTime');
  const given = [source, formatDate(counted.date)].filter(Boolean).join(', ');
  const oldDevice = oldDeviceText(meter);
  const use = isResult && parseUse(meter.current.use);

  return (
    <>
      <View style={styles.top}>
        {!cramped && <TintedIcon name={icon} tone={tone} />}
        <View style={styles.names}>
          <Text variant="subheading">{meterTitle(meter, home.meters)}</Text>
          {place ? (
            <Text variant="small" tone="secondary">
              {place}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <Stack row spread gap="sm">
        <Text
          variant="heading"
          role={undefined}
          aria-level={undefined}
          tone={uncounted || isResult ? undefined : 'secondary'}
        >
          {dialText((uncounted || counted).value, meter)}
          <Text tone="secondary"> {unitOf(meter)}</Text>
        </Text>
        <StandingPill state={state} />
      </Stack>
      {!uncounted && (
        <Text variant="small" tone={use < 0 ? 'warning' : 'secondary'}>
          {isResult ? `${given} · ${t('used', { use: amountText(use, meter) })}` : given}
        </Text>
      )}
      {oldDevice && <Text variant="small">{oldDevice}</Text>}
      {state === 'missed' && <Text tone="warning">{t('missed', { month: monthText(meter.period) })}</Text>}
      {fate && <Text tone={fate.tone}>{uncounted ? fate.text : `${fate.title}. ${fate.text}`}</Text>}
      {photoItem && (
        <Text variant="small" tone="warning">
          {photoText(t, photoItem)}
        </Text>
      )}
      <Verification verifyBy={meter.verifyBy} now={home.now} />
      {isOpen && state !== 'due' && (
        <Text variant="smallLabel" tone="brand">
          {t('correct')}
        </Text>
      )}
    </>
  );
}
