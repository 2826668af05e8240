import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HintSheet from '@/components/meters/HintSheet';
import ReadingNotice from '@/components/meters/ReadingNotice';
import StandingPill from '@/components/meters/StandingPill';
import PhotoPicker from '@/components/photos/PhotoPicker';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useReadingForm } from '@/hooks/meters/useReadingForm';
import { useApartment } from '@/hooks/useApartment';
import { useCramped } from '@/hooks/useCramped';
import { errorText, formatDate } from '@/services/format';
import { needsValue } from '@/services/meters/standing';
import { dialText, METER_LOOKS, meterName, meterPlace, unitOf, windowText } from '@/services/meters/words';
import styles from './styles';
import TypedDial from './TypedDial';

/** One meter's form looks much like the next, so it says what became of the one just left. */
function JustLeft({ home }) {
  const { after } = useLocalSearchParams();
  const left = home.standings.find(({ meter }) => meter.id === after);
  if (!left || left.state === 'due') return null;
  return <StandingPill state={left.state} name={meterName(left.meter, home.meters)} />;
}

function OverDial({ meter, before }) {
  const { t } = useTranslation('meters');
  const cramped = useCramped();
  const { icon, tone } = METER_LOOKS[meter.type];
  const value = `${dialText(before.value, meter)}\u00a0${unitOf(meter)}`;
  return (
    <View style={styles.before}>
      {!cramped && <TintedIcon name={icon} tone={tone} />}
      <Text variant={cramped ? 'small' : 'body'} tone="neutral">
        {t('previous', { value, date: formatDate(before.date).replace(' ', '\u00a0') })}
      </Text>
    </View>
  );
}

export default function ReadingForm({ standing, home }) {
  const { t } = useTranslation('meters');
  const { meter } = standing;
  const isOpen = Boolean(home.window?.open);
  const position = home.standings.indexOf(standing);
  const next = home.standings.slice(position + 1).find(needsValue);
  const goOn = () =>
    next ? router.setParams({ id: next.meter.id, after: meter.id }) : router.dismissTo('/meters');
  const form = useReadingForm(standing, home.standings, goOn);
  const before = isOpen ? meter.previous : meter.last;
  const { apartment, apartments } = useApartment();
  const whose = apartments.length > 1 && t('apartmentShort', apartment);
  const count =
    home.standings.length > 1 && t('position', { number: position + 1, total: home.standings.length });

  return (
    <Screen
      title={meterName(meter, home.meters)}
      subtitle={[whose, count, meterPlace(meter)].filter(Boolean).join(' · ')}
      footer={
        <Button
          label={t(next && isOpen ? 'sendAndNext' : 'send')}
          busy={form.busy}
          disabled={!isOpen}
          onPress={form.submit}
        />
      }
    >
      {!isOpen && <Notice icon="calendar" title={windowText(home)} text={t('closedHelp')} />}
      <JustLeft home={home} />
      <ReadingNotice standing={standing} home={home} />
      <Stack gap="ms">
        <OverDial meter={meter} before={before} />
        <TypedDial standing={standing} standings={home.standings} form={form} isOpen={isOpen} />
      </Stack>
      {form.failure && <Notice tone="danger" text={errorText(form.failure)} />}
      {isOpen && <PhotoPicker id={form.pickerId} zoomable value={form.photos} onChange={form.setPhotos} />}
      {isOpen && form.photos.length === 0 && meter.current?.photoKey && (
        <PhotoThumb photoKey={meter.current.photoKey} label={t('sentPhoto')} />
      )}
      <Stack row spread gap="sm">
        <Button
          variant="ghost"
          icon="bar-chart-outline"
          label={t('history')}
          onPress={() => router.push(`/meters/${meter.id}/history`)}
        />
        {isOpen && next && <Button variant="ghost" label={t('skip')} onPress={goOn} />}
      </Stack>
      {form.question && (
        <HintSheet question={form.question} meter={meter} meters={home.meters} onClose={form.closeQuestion} />
      )}
    </Screen>
  );
}
