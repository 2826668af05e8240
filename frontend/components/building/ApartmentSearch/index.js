import { useTranslation } from 'react-i18next';
import SearchField from '@/components/ui/SearchField';

const LONGEST_SEARCH = 60;

export default function ApartmentSearch({ search, setSearch }) {
  const { t } = useTranslation('building');
  return (
    <SearchField
      label={t('apartments.search')}
      value={search}
      onChangeText={setSearch}
      maxLength={LONGEST_SEARCH}
    />
  );
}
