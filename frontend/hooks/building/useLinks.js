import { LIMITS } from '@ras/rules/limits';
import { formatPhone, parsePhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limitedText, phoneText } from '@/hooks/field-rules';
import { useAction } from '@/hooks/useAction';
import { only, useServerForm } from '@/hooks/useServerForm';
import { changeLink, endLink, linkPhone } from '@/services/building';
import { showToast } from '@/stores/feedback';

const shown = (typed) => formatPhone(parsePhone(typed) ?? typed);

const namesOf = (t, { number }, phone) => ({ premises: t('apartment', { number }), phone: shown(phone) });

/**
 * Corrects `link`, or else links `phone` or the one that is typed. It asks before any new phone gets access, since a
 * slip would show a stranger the apartment.
 */
export function useLinkForm({ apartment, link, phone: knownPhone = '', onSaved }) {
  const { t } = useTranslation('building');
  return useServerForm({
    draftKey: `link:${apartment.id}:${link?.userId ?? knownPhone}`,
    saved: {
      phone: formatPhone(link?.phone ?? knownPhone),
      name: link?.name ?? '',
      kind: link?.kind ?? 'owner',
    },
    version: link?.version,
    describe: ({ phone, name, kind }) => [shown(phone), name, t([`kinds.${kind}`, 'unknownValue'])],
    schema: object({ phone: phoneText(t), name: limitedText(t, LIMITS.name) }),
    namespace: 'building',
    fieldOfError: knownPhone ? {} : { already_linked: 'phone' },
    question: ({ phone }) =>
      parsePhone(phone) !== link?.phone && {
        title: t('link.question', namesOf(t, apartment, phone)),
        message: link ? t('link.takesOver', { phone: shown(link.phone) }) : t('link.effect'),
        confirmLabel: t('link.confirm'),
      },
    submit: (values, { clientId, version, edited }) =>
      link
        ? changeLink(link, { clientId, version, ...only(edited, values) })
        : linkPhone(apartment.id, { clientId, onlyNew: true, ...values }),
    amend: link
      ? undefined
      : (stored, values, { clientId }) =>
          changeLink(stored, { clientId, version: stored.version, ...values }),
    onSaved({ phone }) {
      onSaved();
      showToast(link ? t('saved') : t('link.done', namesOf(t, apartment, phone)));
    },
  });
}

export function useUnlink(apartment, onLastOwnerGone) {
  const { t } = useTranslation('building');
  return useAction({
    question: ({ phone }) => ({
      title: t('unlink.question', namesOf(t, apartment, phone)),
      message: t('unlink.effect'),
      confirmLabel: t('unlink.confirm'),
      destructive: true,
    }),
    async run(link) {
      await endLink({ ...link, apartmentId: apartment.id });
      const owners = apartment.residents.filter(({ kind }) => kind === 'owner');
      if (link.kind === 'owner' && owners.length === 1) onLastOwnerGone();
      return t('unlink.done');
    },
  }).start;
}
