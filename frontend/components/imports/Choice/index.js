import { useTranslation } from 'react-i18next';
import Chips from '@/components/ui/Chips';

const FIXED_OPTIONS = {
  unit: ['rubles', 'kopecks'],
  benefit: ['subtract', 'add', 'skip'],
  future: ['keep', 'skip'],
};
const ALL_HOUSES = '*';

/** One of the manager's answers about a file. `options` are the file's own, for a sheet or a house. */
export default function Choice({ name, options, value, onAnswer, showLabel }) {
  const { t } = useTranslation('imports');
  const labelOf = (option) => {
    if (!options) return t(`choices.${name}.${option}`);
    return name === 'house' && option === ALL_HOUSES ? t('choices.house.all') : option;
  };
  return (
    <Chips
      label={t(`choices.${name}.label`)}
      showLabel={showLabel}
      options={(options ?? FIXED_OPTIONS[name]).map((option) => ({ value: option, label: labelOf(option) }))}
      value={value}
      onChange={(option) => onAnswer({ [name]: option })}
    />
  );
}
