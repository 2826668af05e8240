import { LIMITS } from '@ras/rules/limits';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoPicker from '@/components/photos/PhotoPicker';
import SlotPicker from '@/components/requests/SlotPicker';
import Button from '@/components/ui/Button';
import Chips from '@/components/ui/Chips';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { errorText } from '@/services/format';
import { categoryOptions } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/feedback';
import { usePreparingPhoto } from '@/stores/photos';
import EarlierRequest from './EarlierRequest';

const PICKER_ID = 'request';

export default function RequestForm({ apartment }) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const scroller = useRef(null);
  const { form, change, failure, earlierId, sendAnew, keepEarlier } = useRequestForm(apartment.id, (id) => {
    showToast(t('steps.new'));
    router.replace(`/requests/${id}`);
  });
  const { category, photos, slot } = form.values;
  const errors = form.submitCount > 0 ? form.errors : {};
  const busy = form.isSubmitting;
  const preparingPhoto = usePreparingPhoto(PICKER_ID);
  const cannotSend = !online || preparingPhoto;

  useEffect(() => {
    if (earlierId || failure) scroller.current?.scrollToEnd();
  }, [earlierId, failure]);

  async function submit() {
    const invalid = await form.validateForm();
    if (invalid.category || invalid.description) scroller.current?.scrollTo({ y: 0 });
    await form.submitForm();
  }

  return (
    <Screen title={t('form.title')} subtitle={t('apartment', apartment)} scrollRef={scroller}>
      <Chips
        showLabel
        label={t('form.category')}
        options={categoryOptions().map((option) => ({ ...option, disabled: busy }))}
        value={category}
        onChange={(next) => change({ category: next, ...(next !== category && slot?.id && { slot: null }) })}
        error={errors.category}
      />
      <FormField
        multiline
        form={form}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        limit={LIMITS.requestDescription}
        disabled={busy}
        onChangeText={(description) => change({ description })}
      />
      <Text variant="smallLabel" tone="secondary">
        {t('form.photos', { limit: LIMITS.requestPhotos })}
      </Text>
      <PhotoPicker
        id={PICKER_ID}
        max={LIMITS.requestPhotos}
        value={photos}
        disabled={busy}
        onChange={(next) => change({ photos: next })}
      />
      <SectionHeading title={t('visit')} />
      {category ? (
        <SlotPicker
          key={category}
          category={category}
          value={slot}
          error={failure ? undefined : errors.slot}
          onChange={(next) => busy || change({ slot: next })}
        />
      ) : (
        <Text tone="secondary">{t('form.categoryFirst')}</Text>
      )}
      {slot?.id === null && <Text tone="secondary">{t('form.noSlotHint')}</Text>}
      {failure && <Notice tone="danger" text={errorText(failure, 'requests')} />}
      {!online && <Notice tone="warning" text={t('form.offline')} />}
      {earlierId ? (
        <EarlierRequest
          id={earlierId}
          disabled={busy || cannotSend}
          onSendAnew={sendAnew}
          onKeep={keepEarlier}
        />
      ) : (
        <Button label={t('form.send')} busy={busy} disabled={cannotSend} onPress={submit} />
      )}
    </Screen>
  );
}
