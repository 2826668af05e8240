import { useTranslation } from 'react-i18next';
import Sheet from '@/components/modals/Sheet';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { formatMonth } from '@/services/format';
import { exportReadings } from '@/services/meters/staff';

const FORMATS = { xlsx: 'primary', csv: 'secondary' };

export default function ExportSheet({ summary: { window, counts }, onClose }) {
  const { t } = useTranslation('metersStaff');
  const save = useAction({ run: (format) => exportReadings(window.period, format).then(onClose) });
  const unchecked = counts.suspicious + counts.late;
  return (
    <Sheet visible title={t('export.title', { month: formatMonth(window.period) })} onClose={onClose}>
      <Text tone="secondary">{t('export.text')}</Text>
      {window.open && <Notice text={t('export.stillOpen')} />}
      {unchecked > 0 && <Notice tone="warning" text={t('export.unchecked', { count: unchecked })} />}
      {Object.entries(FORMATS).map(([format, variant]) => (
        <Button
          key={format}
          variant={variant}
          icon="download-outline"
          label={t(`export.${format}`)}
          busy={save.running === format}
          onPress={() => save.start(format)}
        />
      ))}
    </Sheet>
  );
}
