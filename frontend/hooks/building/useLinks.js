import { formatPhone, parsePhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAction } from '@/hooks/useAction';
import { linkPhone, unlinkUser } from '@/services/building';
import { confirm, showToast } from '@/stores/feedback';
import { phoneText } from '@/hooks/field-rules';
import { useServerForm } from '@/hooks/useServerForm';

const namesOf = (apartment, phone) => ({ number: apartment.number, phone: formatPhone(phone) });

/** Links `phone`, or else the one that is typed, after asking: a slip would show a stranger the apartment. */
export function useLinkForm({ apartment, phone: knownPhone = '', onSaved }) {
  const { t } = useTranslation('building');
  return useServerForm({
    draftKey: `link:${apartment.id}:${knownPhone}`,
    saved: { phone: knownPhone, kind: 'owner' },
    schema: object({ phone: phoneText(t) }),
    async submit({ phone: typed, kind }) {
      const phone = parsePhone(typed);
      const agreed = await confirm({
        title: t('link.question', namesOf(apartment, phone)),
        message: t('link.effect'),
        confirmLabel: t('link.confirm'),
      });
      return agreed && linkPhone(apartment.id, { phone, kind });
    },
    onSaved({ phone }) {
      onSaved();
      showToast(t('link.done', namesOf(apartment, phone)));
    },
  });
}

export function useUnlink(apartment) {
  const { t } = useTranslation('building');
  return useAction({
    question: ({ phone }) => ({
      title: t('unlink.question', namesOf(apartment, phone)),
      message: t('unlink.effect'),
      confirmLabel: t('unlink.confirm'),
      destructive: true,
    }),
    run: ({ userId }) => unlinkUser(apartment.id, userId).then(() => t('unlink.done')),
  }).start;
}
