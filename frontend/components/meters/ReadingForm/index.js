import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DialInput from '@/components/meters/DialInput';
import HintSheet from '@/components/meters/HintSheet';
import ReadingNotice from '@/components/meters/ReadingNotice';
import PhotoPicker from '@/components/photos/PhotoPicker';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useReadingForm } from '@/hooks/meters/useReadingForm';
import { errorText, formatDate } from '@/services/format';
import { needsValue } from '@/services/meter-standing';
import { amountText, dialText, meterName, meterPlace, unitOf, windowText } from '@/services/meter-words';

function UnderDial({ form, meter }) {
  const { t } = useTranslation('meters');
  const { use, refusal, warnings } = form.check;
  if (form.error) return <Notice tone="danger" text={form.error} />;
  if (refusal) return <Text tone="secondary">{t('dial.help')}</Text>;
  return (
    <Text role="status" variant="subheading" tone={warnings.length > 0 ? 'warning' : 'brand'}>
      {t(warnings.length > 0 ? 'useNowUnusual' : 'useNow', { use: amountText(use, meter) })}
    </Text>
  );
}

export default function ReadingForm({ standing, home }) {
  const { t } = useTranslation('meters');
  const { meter } = standing;
  const isOpen = Boolean(home.window?.open);
  const position = home.standings.indexOf(standing);
  const next = home.standings.slice(position + 1).find(needsValue);
  const goOn = () => (next ? router.setParams({ id: next.meter.id }) : router.dismissTo('/meters'));
  const form = useReadingForm(standing, home.standings, goOn);
  const before = isOpen ? meter.previous : meter.last;
  const count =
    home.standings.length > 1 && t('position', { number: position + 1, total: home.standings.length });

  return (
    <Screen
      title={meterName(meter, home.meters)}
      subtitle={[count, meterPlace(meter)].filter(Boolean).join(' · ')}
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
      <ReadingNotice standing={standing} home={home} />
      <Stack gap="sm">
        <Text tone="secondary">
          {t('previous', {
            value: `${dialText(before.value, meter)}\u00a0${unitOf(meter)}`,
            date: formatDate(before.date),
          })}
        </Text>
        <DialInput
          meter={meter}
          value={isOpen ? form.text : ''}
          onChange={form.setText}
          onSubmit={form.submit}
          invalid={Boolean(form.error)}
          disabled={!isOpen}
        />
        {isOpen && <UnderDial form={form} meter={meter} />}
      </Stack>
      {form.failure && <Notice tone="danger" text={errorText(form.failure)} />}
      {isOpen && <PhotoPicker id={form.pickerId} zoomable value={form.photos} onChange={form.setPhotos} />}
      {isOpen && form.photos.length === 0 && meter.current?.photoKey && (
        <PhotoThumb photoKey={meter.current.photoKey} label={t('sentPhoto')} />
      )}
      <Button
        variant="ghost"
        icon="bar-chart-outline"
        label={t('history')}
        onPress={() => router.push(`/meters/${meter.id}/history`)}
      />
      {isOpen && next && <Button variant="ghost" label={t('skip')} onPress={goOn} />}
      {form.question && (
        <HintSheet
          question={form.question}
          check={form.check}
          meter={meter}
          meters={home.meters}
          onClose={form.closeQuestion}
        />
      )}
    </Screen>
  );
}
