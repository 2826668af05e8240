import { parseReading, parseUse, rangeRefusal } from '@ras/rules/reading';
import { checkReading } from '@ras/rules/reading-hints';
import { useTranslation } from 'react-i18next';
import Text from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { lastEntry } from '@/services/meters/readings';
import { amountText } from '@/services/meters/words';

/** What the typed value would mean. Most half-typed ones are out of range, and are not searched for slips. */
export default function UseSoFar({ standing, text }) {
  const { t } = useTranslation('meters');
  const date = useToday();
  const { meter } = standing;
  const value = parseReading(text);
  const given = parseReading(lastEntry(standing).value);
  const isInRange = value !== null && !rangeRefusal(value, parseReading(meter.previous.value));
  const check = isInRange && checkReading({ text, date, meter });
  const isUnusual = check && check.warnings.length > 0;
  const useBefore = parseUse(meter.useBefore ?? '0');

  return (
    <>
      {check ? (
        <Text role="status" variant="subheading" tone={isUnusual || check.use < 0 ? 'warning' : 'brand'}>
          {t(isUnusual ? 'useNowUnusual' : 'useNow', { use: amountText(check.use, meter) })}
        </Text>
      ) : (
        <Text tone="secondary">{t('dial.help')}</Text>
      )}
      {check && useBefore !== 0 && (
        <Text variant="small" tone="secondary">
          {t('useBefore', { use: amountText(useBefore, meter) })}
        </Text>
      )}
      {value !== null && given !== null && value !== given && <Text tone="warning">{t('draft')}</Text>}
    </>
  );
}
