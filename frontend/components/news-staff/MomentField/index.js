import { useTranslation } from 'react-i18next';
import DateField from '@/components/ui/DateField';
import Stack from '@/components/ui/Stack';
import TimeField from '@/components/ui/TimeField';
import { useCramped } from '@/hooks/useCramped';
import styles from './styles';

/**
 * A date and a time side by side, bound to one value of `form`. Its error shows under the half at fault.
 * `implies` are the switches that a typed moment relies on, whatever becomes of the saved post meanwhile.
 */
export default function MomentField({ form, name, implies }) {
  const { t } = useTranslation('newsStaff');
  const cramped = useCramped();
  const value = form.values[name];
  const error = form.errorOf(name);
  const lacksTime = value.date && !value.time;
  const change = (half) => form.change({ [name]: { ...value, ...half }, ...implies });
  return (
    <Stack gap="ms" style={!cramped && styles.row}>
      <DateField
        label={t(`fields.${name}`)}
        value={value.date}
        onChange={(date) => change({ date })}
        onProblem={(problem) => form.setUnreadable(name, problem)}
        error={lacksTime ? undefined : error}
        style={!cramped && styles.date}
      />
      <TimeField
        label={t(`times.${name}`)}
        value={value.time}
        onChange={(time) => change({ time })}
        error={value.time ? undefined : error}
        style={!cramped && styles.time}
      />
    </Stack>
  );
}
