import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { limitedText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';
import { openRequest, withdrawRequest } from '@/services/requests';
import { afterSlotRefusal, NO_SLOT } from '@/services/requests/slots';
import { categoryName, slotText } from '@/services/requests/words';

/** With `asStaff`, the request is opened on the apartment's behalf, and may start from a chat `message`. */
export function useRequestForm({ apartmentId, asStaff, message }, onSaved) {
  const { t } = useTranslation('requests');

  async function submit({ category, description, photos, slot, emergency }, { clientId, upload }) {
    const photoKeys = [];
    for (const name of photos) photoKeys.push(await upload(name));
    return openRequest({
      ...{ clientId, apartmentId, category, description, photoKeys },
      slotId: slot.id,
      ...(asStaff && { asStaff, emergency, messageId: message?.id }),
    });
  }

  const draftKey = asStaff ? `staff-request:${apartmentId}:${message?.id ?? ''}` : `request:${apartmentId}`;
  const schema = object({
    category: string().required(t('form.needCategory')),
    description: limitedText(t, LIMITS.requestDescription).required(t('form.needDescription')),
    slot: object().required(t('form.needSlot')),
  });
  const form = useServerForm({
    draftKey,
    saved: {
      category: '',
      description: message?.text ?? '',
      photos: [],
      slot: asStaff ? NO_SLOT : null,
      emergency: false,
    },
    schema,
    describe: ({ category, description, slot }) => [categoryName(category), description, slotText(slot)],
    submit,
    // The earlier request goes first, since it may hold the last place in the slot.
    amend: (earlier, values, tools) => withdrawRequest(earlier).then(() => submit(values, tools)),
    namespace: 'requests',
    onSaved,
    onRefused: (error) => afterSlotRefusal(error, () => form.change({ slot: null })),
  });
  return form;
}
