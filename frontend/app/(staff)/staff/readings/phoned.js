import { isDate, monthOf } from '@ras/rules/calendar';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PhonedApartment from '@/components/meters-staff/PhonedApartment';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useApartmentLookup } from '@/hooks/meters-staff/useApartmentLookup';
import { usePeriods } from '@/hooks/meters-staff/usePeriods';
import { errorText } from '@/services/format';
import { monthText } from '@/services/meters/words';

export default function PhonedReadingsScreen() {
  const { t } = useTranslation('metersStaff');
  const { number, period: asked } = useLocalSearchParams();
  const { open, latest } = usePeriods();
  const period = isDate(asked ?? '') ? monthOf(asked) : latest;
  const isOpen = open && period === latest;
  const { text, apartment, choices, isUnknown, error, busy, find, choose, changeText } =
    useApartmentLookup(number);
  const [finished, setFinished] = useState(null);
  const input = useRef(null);
  const notFound = isUnknown ? t('phoned.notFound') : undefined;

  function startNext(savedCount) {
    setFinished(savedCount > 0 ? { number: apartment.number, count: savedCount } : null);
    changeText('');
    input.current?.focus();
  }

  return (
    <Screen title={t(isOpen ? 'phoned.title' : 'phoned.titleFor', { month: monthText(period) })}>
      {!isOpen && <Text tone="secondary">{t('phoned.closed')}</Text>}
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
      {choices.length > 0 && (
        <Stack gap="sm" role="group" aria-label={t('phoned.which')}>
          <Text>{t('phoned.which')}</Text>
          <Stack row gap="sm">
            {choices.map((one) => (
              <Button
                key={one.id}
                compact
                variant={one.id === apartment?.id ? 'primary' : 'secondary'}
                label={t('apartment', { number: one.number })}
                onPress={() => choose(one)}
              />
            ))}
          </Stack>
        </Stack>
      )}
      {apartment && <PhonedApartment key={apartment.id} {...{ apartment, period }} onDone={startNext} />}
      {!apartment && finished && <Notice tone="brand" text={t('phoned.finished', finished)} />}
    </Screen>
  );
}
