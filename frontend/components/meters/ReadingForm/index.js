import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HintSheet from '@/components/meters/HintSheet';
import ReadingNotice from '@/components/meters/ReadingNotice';
import { STATE_LOOKS } from '@/components/meters/StandingPill';
import PhotoPicker from '@/components/photos/PhotoPicker';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useReadingForm } from '@/hooks/meters/useReadingForm';
import { useApartment } from '@/hooks/useApartment';
import { useCramped } from '@/hooks/useCramped';
import { errorText } from '@/services/format';
import { needsValue } from '@/services/meters/standing';
import {
  authorText,
  dateText,
  lookOf,
  meterPlace,
  meterTitle,
  oldDeviceText,
  valueText,
  windowWords,
} from '@/services/meters/words';
import { useSession } from '@/stores/session';
import SentPhoto from './SentPhoto';
import styles from './styles';
import TypedDial from './TypedDial';

/** One meter's form looks much like the next, so it says what became of the one just left. */
function JustLeft({ home }) {
  const { t } = useTranslation('meters');
  const { after } = useLocalSearchParams();
  const { state } = home.standings.find(({ meter }) => meter.id === after) ?? {};
  if (!STATE_LOOKS[state] || state === 'due') return null;
  // In the closet, "not sent" would read as a fault to go back to.
  const word = t(state === 'queued' ? 'keptOnPhone' : `states.${state}`);
  return <StatusPill {...STATE_LOOKS[state]} label={t('justLeft', { state: word.toLowerCase() })} />;
}

function NotTaken({ home }) {
  const { t } = useTranslation('meters');
  if (home.window?.open) return <Notice icon="calendar" text={t('notAsked')} />;
  const { title, line } = windowWords(home);
  return (
    <Notice icon="calendar" title={title} text={line}>
      <Text tone="neutral">{t('closedHelp')}</Text>
    </Notice>
  );
}

/** The value that counts stays in sight, whatever the dial holds. */
function Accepted({ meter }) {
  const { t } = useTranslation('meters');
  const userId = useSession((session) => session.userId);
  const { current } = meter;
  const given = [authorText(current, userId), dateText(current.date)].filter(Boolean).join(', ');
  return (
    <Notice
      tone="brand"
      title={t('acceptedValue', { value: valueText(current.value, meter) })}
      text={oldDeviceText(meter) ?? given}
    />
  );
}

function OverDial({ meter }) {
  const { t } = useTranslation('meters');
  const cramped = useCramped();
  const { icon, tone } = lookOf(meter);
  const { value, date } = meter.previous;
  return (
    <View style={styles.before}>
      {!cramped && <TintedIcon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="small" tone="secondary">
          {cramped ? t('lastTime') : `${t('lastTime')}, ${dateText(date)}`}
        </Text>
        <Text variant="subheading">{valueText(value, meter)}</Text>
      </View>
    </View>
  );
}

export default function ReadingForm({ standing, home }) {
  const { t } = useTranslation('meters');
  const { meter, isOpen } = standing;
  const position = home.standings.indexOf(standing);
  const next = home.standings.slice(position + 1).find(needsValue);
  const goOn = () =>
    next ? router.setParams({ id: next.meter.id, after: meter.id }) : router.dismissTo('/meters');
  const form = useReadingForm(standing, home.standings, goOn);
  const { photo } = form;
  const scroll = useRef(null);
  // Over the keyboard, a label on two lines would leave no room for the dial.
  const cramped = useCramped();
  // Large text or the keyboard leaves no room under the dial, where a refusal stands.
  const showRefusal = ({ nativeEvent }) =>
    form.refusal && scroll.current.scrollTo({ y: nativeEvent.layout.y });
  const { apartment, apartments } = useApartment();
  const whose = apartments.length > 1 && t('apartmentShort', apartment);
  const count =
    home.standings.length > 1 && t('position', { number: position + 1, total: home.standings.length });

  return (
    <Screen
      scrollRef={scroll}
      title={meterTitle(meter, home.meters)}
      subtitle={[whose, count, meterPlace(meter)].filter(Boolean).join(' · ')}
      footer={
        <Button
          label={t(next && isOpen && !cramped ? 'sendAndNext' : 'send')}
          busy={form.busy}
          disabled={!isOpen}
          onPress={form.submit}
        />
      }
    >
      {!isOpen && <NotTaken home={home} />}
      <JustLeft home={home} />
      {meter.current && <Accepted meter={meter} />}
      <ReadingNotice standing={standing} home={home} onDispute={form.dispute} />
      <OverDial meter={meter} />
      <Stack gap="ms" onLayout={showRefusal}>
        <TypedDial standing={standing} form={form} />
      </Stack>
      {form.failure && <Notice tone="danger" text={errorText(form.failure)} />}
      {needsValue(standing) && (
        <Button variant="secondary" icon="pause-outline" label={t('noChange')} onPress={form.sendUnchanged} />
      )}
      {isOpen && (
        <PhotoPicker
          id={photo.pickerId}
          zoomable
          value={photo.name ? [photo.name] : []}
          onChange={photo.choose}
        />
      )}
      {!(isOpen && photo.name) && <SentPhoto standing={standing} />}
      <Stack row spread gap="sm">
        <Button
          variant="ghost"
          icon="bar-chart-outline"
          label={t('history')}
          onPress={() => router.push(`/meters/${meter.id}/history`)}
        />
        {isOpen && next && <Button variant="ghost" label={t('skip')} onPress={goOn} />}
      </Stack>
      {form.question && isOpen && <HintSheet form={form} meter={meter} meters={home.meters} />}
    </Screen>
  );
}
