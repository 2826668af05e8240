import { BANK_FIELDS, BANK_LIMITS, bankProblems, tidyBank } from '@ras/rules/bank';
import { useTranslation } from 'react-i18next';
import { useServerForm } from '@/hooks/useServerForm';
import { changeSettings } from '@/services/building';
import { showToast } from '@/stores/feedback';

const isBlank = (values) => Object.values(tidyBank(values)).every((value) => value === '');

/** Emptying every field removes the details. */
export function useBankForm(settings) {
  const { t } = useTranslation('moneyStaff');
  const wordProblem = ([field, problem]) => [
    field,
    t([`bank.${problem}.${field}`, `bank.problems.${problem}`, problem], { limit: BANK_LIMITS[field] }),
  ];
  return useServerForm({
    draftKey: 'bank-details',
    saved: tidyBank(settings.bank ?? {}),
    version: settings.version,
    describe: (values) =>
      BANK_FIELDS.map((field) => values[field] && `${t(`money:bank.fields.${field}`)}: ${values[field]}`),
    validate: (values) =>
      isBlank(values) && settings.bank
        ? {}
        : Object.fromEntries(Object.entries(bankProblems(tidyBank(values))).map(wordProblem)),
    question: (values) =>
      isBlank(values) && { title: t('bank.removeQuestion'), confirmLabel: t('delete'), destructive: true },
    namespace: 'moneyStaff',
    submit: (values, { clientId, version }) =>
      changeSettings({ clientId, version, bank: isBlank(values) ? null : tidyBank(values) }),
    onSaved: () => showToast(t('saved')),
  });
}
