import { LIMITS } from '@ras/rules/limits';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PhotoPicker from '@/components/photos/PhotoPicker';
import PhotoThumb from '@/components/photos/PhotoThumb';
import SlotPicker from '@/components/requests/SlotPicker';
import Chips from '@/components/ui/Chips';
import FormActions from '@/components/ui/FormActions';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useRequestForm } from '@/hooks/requests/useRequestForm';
import { categoryOptions } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/feedback';
import { usePreparingPhoto } from '@/stores/photos';

const PICKER_ID = 'request';

/** Staff fill it in for a caller with `asStaff`, or from a chat `message`. `returnTo` is the form's address. */
export default function RequestForm({ apartment, asStaff, message, returnTo }) {
  const { t } = useTranslation('requests');
  const online = useConnection((connection) => connection.online);
  const scroller = useRef(null);
  const form = useRequestForm({ apartmentId: apartment.id, asStaff, message }, ({ id, number }) => {
    showToast(t('form.sent', { number }));
    router.replace(`${asStaff ? '/staff' : ''}/requests/${id}`);
  });
  const { category, photos, slot, emergency } = form.values;
  const { change, status: failure, isSubmitting: busy } = form;
  const preparingPhoto = usePreparingPhoto(PICKER_ID);
  const isAsking = Boolean(form.storedEarlier);

  useEffect(() => {
    if (isAsking || failure) scroller.current?.scrollToEnd();
  }, [isAsking, failure]);

  async function submit() {
    const invalid = await form.validateForm();
    if (invalid.category || invalid.description) scroller.current?.scrollTo({ y: 0 });
    await form.submitForm();
  }

  function chooseSlot(next) {
    change({ slot: next });
    form.setStatus(undefined);
  }

  return (
    <Screen title={t('form.title')} subtitle={t('apartment', apartment)} scrollRef={scroller}>
      <Chips
        showLabel
        label={t('form.category')}
        options={categoryOptions().map((option) => ({ ...option, disabled: busy }))}
        value={category}
        onChange={(next) => change({ category: next, ...(next !== category && slot?.id && { slot: null }) })}
        error={form.errorOf('category')}
      />
      <FormField
        multiline
        form={form}
        name="description"
        label={t('form.description')}
        hint={t(asStaff ? 'requestsStaff:descriptionHint' : 'form.descriptionHint')}
        limit={LIMITS.requestDescription}
        disabled={busy}
      />
      {asStaff && (
        <SwitchRow
          label={t('emergency')}
          hint={t('requestsStaff:emergencyHint')}
          value={emergency}
          onChange={(next) => change({ emergency: next })}
        />
      )}
      <Text variant="smallLabel" tone="secondary">
        {t('form.photos', { limit: LIMITS.requestPhotos })}
      </Text>
      {message?.photoKey ? (
        <PhotoThumb photoKey={message.photoKey} label={t('requestsStaff:chatPhoto')} />
      ) : null}
      <PhotoPicker
        id={PICKER_ID}
        max={LIMITS.requestPhotos - (message?.photoKey ? 1 : 0)}
        value={photos}
        disabled={busy}
        returnTo={returnTo}
        onChange={(next) => change({ photos: next })}
      />
      <SectionHeading title={t('visit')} />
      {category ? (
        <SlotPicker
          key={category}
          category={category}
          value={slot}
          error={failure ? undefined : form.errorOf('slot')}
          onChange={chooseSlot}
        />
      ) : (
        <Text tone="secondary">{t('form.categoryFirst')}</Text>
      )}
      {slot?.id === null && !asStaff && <Text tone="secondary">{t('form.noSlotHint')}</Text>}
      {!online && <Notice tone="warning" text={t('form.offline')} />}
      <FormActions
        form={form}
        label={t('form.send')}
        labels={{ amend: t('earlier.replace'), anew: t('earlier.separate') }}
        disabled={!online || preparingPhoto}
        onSubmit={submit}
      />
    </Screen>
  );
}
