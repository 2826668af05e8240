import { isPlausibleDate, plausibleDates } from '@ras/rules/calendar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import FieldFrame from '@/components/ui/FieldFrame';
import { useEnlargedText } from '@/hooks/useEnlargedText';
import { useToday } from '@/hooks/useToday';
import DateTimeInput from '@/services/device/DateTimeInput';
import { formatDate, zoneHint } from '@/services/format';
import styles from './styles';

/**
 * `value`, `min` and `max` are `YYYY-MM-DD`, or `HH:MM` when the mode is `time`. Empty is ''. A date with an
 * unlikely year stays in the field, and the form gets '' and, by `onProblem`, the reason.
 */
export default function DateField({
  label,
  value,
  onChange,
  onProblem,
  mode = 'date',
  error,
  hint,
  disabled,
  style,
  ...range
}) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const enlarged = useEnlargedText('body');
  const [slip, setSlip] = useState('');
  const isDate = mode === 'date';
  const isSlip = (text) => Boolean(isDate && text && !isPlausibleDate(text, today));
  const typed = value || slip;
  const problem = isSlip(typed) ? t('unlikelyDate') : undefined;
  const { first, last } = isDate ? plausibleDates(today) : {};
  const { min = first, max = last } = range;

  const report = useRef(null);
  useEffect(() => {
    report.current = onProblem;
  });
  useEffect(() => {
    if (!problem) return undefined;
    report.current?.(problem);
    return () => report.current?.(undefined);
  }, [problem]);

  function take(text) {
    setSlip(isSlip(text) ? text : '');
    onChange(isSlip(text) ? '' : text);
  }

  const shown = problem ? '' : value && isDate ? formatDate(value, { year: true }) : value;
  // A browser draws an icon of its own.
  const icon = Platform.OS !== 'web' && (isDate ? 'calendar-outline' : 'time-outline');
  return (
    <FieldFrame
      {...{ icon, label, disabled, style }}
      hint={hint ?? (isDate ? undefined : zoneHint())}
      error={problem ?? error}
    >
      <DateTimeInput
        {...{ label, mode, min, max, disabled }}
        value={problem && Platform.OS !== 'web' ? '' : typed}
        onChange={take}
        text={shown || t(isDate ? 'chooseDate' : 'chooseTime')}
        suggested={isDate ? (range.min ?? today) : '09:00'}
        language={i18n.language}
        style={[styles.input, enlarged]}
      />
    </FieldFrame>
  );
}
