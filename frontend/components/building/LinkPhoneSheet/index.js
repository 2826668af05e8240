import { formatPhone } from '@ras/rules/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApartmentRow from '@/components/building/ApartmentRow';
import ApartmentSearch from '@/components/building/ApartmentSearch';
import LinkForm from '@/components/building/LinkForm';
import Sheet from '@/components/modals/Sheet';
import QueryState from '@/components/ui/QueryState';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useApartmentSearch } from '@/hooks/building/useApartments';

const MOST_SHOWN = 4;

function Matches({ apartments, onChoose }) {
  const { t } = useTranslation('building');
  return (
    <>
      {apartments.slice(0, MOST_SHOWN).map((apartment) => (
        <ApartmentRow key={apartment.id} apartment={apartment} onPress={() => onChoose(apartment)} />
      ))}
      {apartments.length === 0 && <Text tone="secondary">{t('apartments.notFound')}</Text>}
      {apartments.length > MOST_SHOWN && <Text tone="secondary">{t('apartments.typeMore')}</Text>}
    </>
  );
}

/** Links a known phone to the apartment that the manager finds. */
export default function LinkPhoneSheet({ phone, onLinked, onClose }) {
  const { t } = useTranslation('building');
  const { query, ...search } = useApartmentSearch();
  const [apartment, setApartment] = useState(null);

  function finish() {
    onLinked();
    onClose();
  }

  return (
    <Sheet visible onClose={onClose} title={formatPhone(phone)}>
      {apartment ? (
        <>
          <SectionHeading
            title={t('apartment', { number: apartment.number })}
            action={{ label: t('edit'), onPress: () => setApartment(null) }}
          />
          <LinkForm apartment={apartment} phone={phone} onSaved={finish} />
        </>
      ) : (
        <>
          <ApartmentSearch {...search} />
          <QueryState query={query}>
            {({ pages }) => <Matches apartments={pages[0].items} onChoose={setApartment} />}
          </QueryState>
        </>
      )}
    </Sheet>
  );
}
