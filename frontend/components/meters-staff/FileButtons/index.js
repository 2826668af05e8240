import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';

/** A button for each format of a table. `action` is a `useAction` that takes the format. */
export default function FileButtons({ action, main }) {
  const { t } = useTranslation('metersStaff');
  return ['xlsx', 'csv'].map((format) => (
    <Button
      key={format}
      variant={format === main ? 'primary' : 'secondary'}
      icon="download-outline"
      label={t(`export.${format}`)}
      busy={action.running === format}
      onPress={() => action.start(format)}
    />
  ));
}
