import { overdueKopOf } from '@ras/rules/bill';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatMoney, formatMonth } from '@/services/format';

function whatIsOwed({ dueKop, unpaid }, today, t) {
  const overdueKop = overdueKopOf(unpaid, today);
  const date = formatDate(unpaid.map(({ dueDate }) => dueDate).sort()[0]);
  const bills =
    unpaid.length === 1 ? formatMonth(unpaid[0].month) : t('home.unpaid', { count: unpaid.length });
  const owed = { label: t('home.due'), amountKop: dueKop };
  if (overdueKop === 0)
    return { ...owed, note: `${bills} · ${t(unpaid.length === 1 ? 'home.by' : 'home.firstBy', { date })}` };
  const warning =
    overdueKop < dueKop
      ? t('home.partOverdue', { amount: formatMoney(overdueKop) })
      : t('home.overdue', { date });
  return { ...owed, warning };
}

function wording(balance, today, t) {
  const { dueKop, creditKop, latest } = balance;
  if (creditKop > 0) return { label: t('home.credit'), amountKop: creditKop, note: t('home.creditText') };
  if (!latest) return { title: t('noBills'), note: t('noBillsText') };
  if (dueKop === 0) return { title: t('home.settled'), note: t('home.settledText') };
  if (dueKop !== null) return whatIsOwed(balance, today, t);
  if (latest.status === 'paid') return { title: t('home.latestPaid'), note: formatMonth(latest.month) };
  const note = [formatMonth(latest.month), latest.carriedKop > 0 && t('home.withDebt')]
    .filter(Boolean)
    .join(' · ');
  return { label: t('home.latest'), amountKop: latest.restKop, note };
}

/** The one way in which a balance is put into words, for residents and staff alike. */
export default function BalanceCard({ balance, children }) {
  const { t } = useTranslation('money');
  const { title, label, amountKop, note, warning } = wording(balance, useToday(), t);
  return (
    <Card gradient>
      <Stack gap="xs">
        {title ? (
          <Text variant="heading">{title}</Text>
        ) : (
          <Stack row spread gap="xs">
            <Text variant="label" tone="neutral">
              {label}
            </Text>
            <Text variant="title">{formatMoney(amountKop)}</Text>
          </Stack>
        )}
        <Text tone={warning ? 'danger' : 'neutral'}>{warning ?? note}</Text>
      </Stack>
      {children}
    </Card>
  );
}
