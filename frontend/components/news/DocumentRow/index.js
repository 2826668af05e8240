import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { decimalMark } from '@/services/format';

const MEGABYTE = 1024 * 1024;

export default function DocumentRow({ file: { name, bytes }, isOpening, ...row }) {
  const { t } = useTranslation('news');
  const size = Math.max(0.1, bytes / MEGABYTE)
    .toFixed(1)
    .replace('.', decimalMark());
  return (
    <ListRow
      icon="document-text-outline"
      tone="info"
      title={name}
      subtitle={isOpening ? t('documents.opening') : t('documents.size', { size })}
      {...row}
    />
  );
}
