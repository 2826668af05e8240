import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PhonedApartment from '@/components/meters-staff/PhonedApartment';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import { useApartmentLookup } from '@/hooks/meters-staff/useApartmentLookup';
import { errorText } from '@/services/format';

export default function PhonedReadingsScreen() {
  const { t } = useTranslation('metersStaff');
  const { number } = useLocalSearchParams();
  const { text, apartment, error, busy, find, changeText } = useApartmentLookup(number);
  const [finished, setFinished] = useState(null);
  const input = useRef(null);
  const notFound = apartment === null ? t('phoned.notFound') : undefined;

  function startNext(savedCount) {
    setFinished(savedCount > 0 ? { number: apartment.number, count: savedCount } : null);
    changeText('');
    input.current?.focus();
  }

  return (
    <Screen title={t('phoned.title')}>
      <Field
        ref={input}
        label={t('phoned.apartment')}
        hint={t('phoned.apartmentHint')}
        icon="home-outline"
        value={text}
        error={error ? errorText(error) : notFound}
        autoFocus={!number}
        autoComplete="off"
        autoCapitalize="none"
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={find}
        trailing={
          <IconButton
            variant="ghost"
            icon="arrow-forward"
            label={t('phoned.find')}
            disabled={busy}
            onPress={find}
          />
        }
      />
      {apartment && <PhonedApartment key={apartment.id} apartment={apartment} onDone={startNext} />}
      {!apartment && finished && <Notice tone="brand" text={t('phoned.finished', finished)} />}
    </Screen>
  );
}
