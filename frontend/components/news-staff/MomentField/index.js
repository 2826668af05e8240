import { useTranslation } from 'react-i18next';
import DateField from '@/components/ui/DateField';
import Stack from '@/components/ui/Stack';
import TimeField from '@/components/ui/TimeField';
import { useCramped } from '@/hooks/useCramped';
import styles from './styles';

/** A date and a time side by side. `name` picks their labels, and `problem` shows under the half at fault. */
export default function MomentField({ name, value, onChange, problem }) {
  const { t } = useTranslation('newsStaff');
  const cramped = useCramped();
  const error = problem ? t(`problems.${problem}`) : undefined;
  return (
    <Stack gap="ms" style={!cramped && styles.row}>
      <DateField
        label={t(`fields.${name}`)}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
        error={value.date && !value.time ? undefined : error}
        style={!cramped && styles.date}
      />
      <TimeField
        label={t(`times.${name}`)}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
        error={value.time ? undefined : error}
        style={!cramped && styles.time}
      />
    </Stack>
  );
}
