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
import { useAction } from '@/hooks/useAction';
import { useCramped } from '@/hooks/useCramped';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatMoment, formatMonth, toDate } from '@/services/format';
import { remindMissing } from '@/services/meters/staff';
import styles from './styles';

function windowPill({ open, opensOn, closesOn }, t, today) {
  if (open) return { tone: 'brand', label: t('board.openUntil', { date: formatDate(closesOn) }) };
  if (opensOn > today) return { tone: 'info', label: t('board.opensOn', { date: formatDate(opensOn) }) };
  return { tone: 'neutral', label: t('board.closedOn', { date: formatDate(closesOn) }) };
}

export default function PeriodSummary({ summary, period, onChangePeriod, onExport }) {
  const { t } = useTranslation('metersStaff');
  const now = useNow();
  const cramped = useCramped();
  const { counts, window, remindedAt } = summary;
  const sent = counts.all - counts.missing;
  const progress = t('board.progress', { sent, count: counts.all });

  const remind = useAction({
    namespace: 'metersStaff',
    question: () => ({
      title: t('remind.title'),
      message: t('remind.text', { count: counts.apartmentsMissing }),
      confirmLabel: t('remind.confirm'),
    }),
    async run() {
      const { reminded, unreachable } = await remindMissing();
      return t(unreachable > 0 ? 'remind.donePartly' : 'remind.done', { reminded, unreachable });
    },
  });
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
      <Stack row>
        <ProgressRing size={88} value={sent} total={counts.all} label={progress}>
          <Text
            variant={cramped ? 'tab' : 'subheading'}
          >{`${Math.floor((100 * sent) / (counts.all || 1))}%`}</Text>
        </ProgressRing>
        <Stack gap="xs" style={styles.figures}>
          <Text variant="subheading">{progress}</Text>
          {counts.missing > 0 && (
            <Text tone="secondary">{t('board.apartmentsMissing', { count: counts.apartmentsMissing })}</Text>
          )}
          <StatusPill {...windowPill(window, t, toDate(now))} />
        </Stack>
      </Stack>
      <Stack row gap="sm">
        {window.open && (
          <Button
            icon="call"
            label={t('phoned.open')}
            style={styles.mainAction}
            onPress={() => router.push('/staff/readings/phoned')}
          />
        )}
        {window.open && counts.missing > 0 && (
          <Button
            compact
            variant="secondary"
            icon="notifications-outline"
            label={t('remind.action')}
            busy={remind.busy}
            half
            onPress={remind.start}
          />
        )}
        <Button
          compact={window.open}
          variant={window.open ? 'secondary' : 'primary'}
          icon="download-outline"
          label={t('export.open')}
          half
          onPress={onExport}
        />
      </Stack>
      {remindedAt && (
        <Text variant="small" tone="secondary">
          {t('remind.last', { time: formatMoment(remindedAt, now) })}
        </Text>
      )}
    </Card>
  );
}
