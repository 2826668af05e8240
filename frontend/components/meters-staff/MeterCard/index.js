import { parseUse } from '@ras/rules/reading';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatMonth } from '@/services/format';
import { monthUseText, sourceText } from '@/services/meters/staff-words';
import { lookOf, meterPlace, valueText } from '@/services/meters/words';

export default function MeterCard({ meter, name, actions, onAction }) {
  const { t } = useTranslation('metersStaff');
  const today = useToday();
  const { last, current, verifyBy, period } = meter;
  const month = formatMonth(period, { year: false });
  const isOverdue = verifyBy !== null && verifyBy < today;

  return (
    <Card role="group" aria-label={name}>
      <ListRow plain title={name} subtitle={meterPlace(meter)} {...lookOf(meter)} />
      <Stack gap="xs">
        <Text variant="subheading">{valueText(meter.lastValue, meter)}</Text>
        <Text variant="small" tone="secondary">
          {`${sourceText(last)} · ${formatDate(last.date)}`}
        </Text>
      </Stack>
      <Stack row gap="sm">
        {current && (
          <StatusPill
            tone={parseUse(current.use) < 0 ? 'warning' : 'brand'}
            label={`${month}: ${monthUseText(meter)}`}
          />
        )}
        {!current && meter.opening.period < period && (
          <StatusPill tone="warning" label={t('meter.missingIn', { month })} />
        )}
        {verifyBy && (
          <StatusPill
            tone={isOverdue ? 'danger' : 'neutral'}
            label={t(isOverdue ? 'meter.overdue' : 'meter.verifyBy', {
              date: formatDate(verifyBy, { year: true }),
            })}
          />
        )}
      </Stack>
      <Stack row gap="sm">
        {actions.map((action) => (
          <Button
            key={action}
            compact
            half
            variant="secondary"
            label={t(`actions.${action}`)}
            onPress={() => onAction(action)}
          />
        ))}
      </Stack>
    </Card>
  );
}
