import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { changeSettings } from '@/services/building';
import { showToast } from '@/stores/feedback';
import { countText, limitedText } from '@/hooks/field-rules';
import { only, useServerForm } from '@/hooks/useServerForm';

const LONGEST_MONTH = 31;

const withDaysAs = (type, settings) => ({
  ...settings,
  meterWindowStart: type(settings.meterWindowStart),
  meterWindowEnd: type(settings.meterWindowEnd),
});

export function useSettingsForm(settings) {
  const { t } = useTranslation('building');
  const day = countText(t, LONGEST_MONTH).required(t('required'));
  return useServerForm({
    draftKey: 'settings',
    saved: withDaysAs(String, settings),
    schema: object({
      associationName: limitedText(t, LIMITS.name),
      contactText: limitedText(t, LIMITS.contactText),
      privacyUrl: limitedText(t, LIMITS.link),
      meterWindowStart: day,
      meterWindowEnd: day,
    }),
    fieldOfError: { invalid_link: 'privacyUrl' },
    submit: (values, edited) => changeSettings(only(edited, withDaysAs(Number, values))),
    onSaved: () => showToast(t('saved')),
  });
}
