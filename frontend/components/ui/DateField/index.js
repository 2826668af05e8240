import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import FieldFrame from '@/components/ui/FieldFrame';
import { useToday } from '@/hooks/useToday';
import DateTimeInput from '@/services/device/DateTimeInput';
import { formatDate } from '@/services/format';
import styles from './styles';

/** `value`, `min` and `max` are `YYYY-MM-DD`, or `HH:MM` when the mode is `time`. Empty is ''. */
export default function DateField({
  label,
  value,
  onChange,
  mode = 'date',
  min,
  max,
  error,
  hint,
  disabled,
  style,
}) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const isDate = mode === 'date';
  const shown = value && isDate ? formatDate(value, { year: true }) : value;
  // A browser draws an icon of its own.
  const icon = Platform.OS !== 'web' && (isDate ? 'calendar-outline' : 'time-outline');
  return (
    <FieldFrame {...{ icon, label, error, hint, disabled, style }}>
      <DateTimeInput
        {...{ label, value, onChange, mode, min, max, disabled }}
        text={shown || t(isDate ? 'chooseDate' : 'chooseTime')}
        suggested={isDate ? (min ?? today) : '09:00'}
        language={i18n.language}
        style={styles.input}
      />
    </FieldFrame>
  );
}
