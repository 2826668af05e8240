import { addMonths } from '@ras/rules/calendar';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import ProgressRing from '@/components/ui/ProgressRing';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatMoment, formatMonth, toDate } from '@/services/format';
import { monthText } from '@/services/meters/words';
import styles from './styles';

const ICONS = { remind: 'notifications-outline', round: 'walk-outline', export: 'download-outline' };

function windowPill({ period, open, opensOn, closesOn }, t, today) {
  if (open) return { tone: 'brand', label: t('board.openUntil', { date: formatDate(closesOn) }) };
  if (opensOn > today) return { tone: 'info', label: t('board.opensOn', { date: formatDate(opensOn) }) };
  return { tone: 'neutral', label: t('board.closed', { month: monthText(period) }) };
}

function Figures({ summary, canEnter, onOpen }) {
  const { t } = useTranslation('metersStaff');
  const now = useNow();
  const cramped = useCramped();
  const { counts, window, remindedAt, exportedAt } = summary;
  const sent = counts.all - counts.missing;
  const progress = t('board.progress', { sent, count: counts.all });

  const hasGaps = counts.missing > 0;
  const isEntryMain = (window.open && counts.all > 0) || (canEnter && hasGaps);
  const sheets = [window.open && hasGaps && 'remind', hasGaps && 'round', counts.all > 0 && 'export'].filter(
    Boolean,
  );

  return (
    <>
      <View style={styles.pill}>
        <StatusPill {...windowPill(window, t, toDate(now))} />
      </View>
      {counts.all > 0 && (
        <Stack row>
          {!cramped && (
            <ProgressRing value={sent} total={counts.all} label={progress}>
              <Text variant="tab">{`${Math.floor((100 * sent) / counts.all)}%`}</Text>
            </ProgressRing>
          )}
          <Stack gap="xs" style={styles.figures}>
            <Text variant="subheading">{progress}</Text>
            {hasGaps && (
              <Text variant="small" tone="secondary">
                {t('board.apartmentsMissing', { count: counts.apartmentsMissing })}
              </Text>
            )}
          </Stack>
        </Stack>
      )}
      <Stack row gap="sm">
        {isEntryMain && (
          <Button
            icon={window.open ? 'call' : 'create-outline'}
            label={t(window.open ? 'phoned.open' : 'phoned.fill')}
            style={styles.mainAction}
            onPress={() =>
              router.push({ pathname: '/staff/readings/phoned', params: { period: window.period } })
            }
          />
        )}
        {sheets.map((name) => (
          <Button
            key={name}
            compact={isEntryMain}
            half
            variant={name === 'export' && !isEntryMain ? 'primary' : 'secondary'}
            icon={ICONS[name]}
            label={t(`${name}.open`)}
            onPress={() => onOpen(name)}
          />
        ))}
      </Stack>
      {remindedAt && window.open && (
        <Text variant="small" tone="secondary">
          {t('remind.last', { time: formatMoment(remindedAt, now) })}
        </Text>
      )}
      {exportedAt && (
        <Text variant="small" tone={counts.changed > 0 ? 'warning' : 'secondary'}>
          {t(counts.changed > 0 ? 'export.changed' : 'export.unchanged', {
            time: formatMoment(exportedAt, now),
            number: counts.changed,
          })}
        </Text>
      )}
    </>
  );
}

/** Without `hasFigures` the summary is another month's, and only the months can be stepped through. */
export default function PeriodSummary({ summary, period, hasFigures, canEnter, onChangePeriod, onOpen }) {
  const { t } = useTranslation('metersStaff');
  const step = (months) => () => onChangePeriod(addMonths(period, months));
  return (
    <Card gradient>
      <View style={styles.switch}>
        <IconButton icon="chevron-back" label={t('board.earlier')} onPress={step(-1)} />
        <Text variant="heading" center style={styles.month}>
          {formatMonth(period)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('board.later')}
          disabled={period >= summary.comingPeriod}
          onPress={step(1)}
        />
      </View>
      {hasFigures && <Figures {...{ summary, canEnter, onOpen }} />}
    </Card>
  );
}
