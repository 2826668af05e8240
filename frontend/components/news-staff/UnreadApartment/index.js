import { useTranslation } from 'react-i18next';
import CallButtons from '@/components/building/CallButtons';
import ListRow from '@/components/ui/ListRow';

export default function UnreadApartment({ apartment: { number, entrance, phones, hasApp } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('apartment', { number })}
      meta={entrance && t('entrance', { number: entrance })}
      subtitle={!hasApp && phones.length > 0 && t('newsStaff:noApp')}
    >
      <CallButtons phones={phones} />
    </ListRow>
  );
}
