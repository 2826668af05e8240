import { useTranslation } from 'react-i18next';
import FileButtons from '@/components/meters-staff/FileButtons';
import Sheet from '@/components/modals/Sheet';
import Chips from '@/components/ui/Chips';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { formatMonth } from '@/services/format';
import { exportReadings } from '@/services/meters/staff';

const LAYOUTS = ['meters', 'apartments'];

export default function ExportSheet({ summary: { window, counts }, onClose }) {
  const { t } = useTranslation('metersStaff');
  // The accountant wants the same layout every month.
  const [layout, setLayout] = useDraft('readings-export:layout', LAYOUTS[0]);
  const save = useAction({
    run: (format) => exportReadings({ period: window.period, format, layout }).then(onClose),
  });
  const unchecked = counts.suspicious + counts.late + counts.disputed;
  return (
    <Sheet visible title={t('export.title', { month: formatMonth(window.period) })} onClose={onClose}>
      <Text tone="secondary">{t('export.text')}</Text>
      <Chips
        showLabel
        label={t('export.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`export.layouts.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      {window.open && <Notice text={t('export.stillOpen')} />}
      {unchecked > 0 && <Notice tone="warning" text={t('export.unchecked', { number: unchecked })} />}
      <FileButtons action={save} main="xlsx" />
    </Sheet>
  );
}
