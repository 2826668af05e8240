import { LIMITS } from '@ras/rules/limits';
import { formatPhone, parseEmergencyPhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { changeSettings } from '@/services/building';
import { showToast } from '@/stores/feedback';
import { countText, limitedText } from '@/hooks/field-rules';
import { only, useServerForm } from '@/hooks/useServerForm';
import { labelledLines } from './labelled-lines';

const LONGEST_MONTH = 31;

const FIELDS = [
  'associationName',
  'contactText',
  'emergencyPhone',
  'privacyUrl',
  'meterWindowStart',
  'meterWindowEnd',
  'timeZone',
];

const withDaysAs = (type, settings) => ({
  ...only(FIELDS, settings),
  meterWindowStart: type(settings.meterWindowStart),
  meterWindowEnd: type(settings.meterWindowEnd),
});

export function useSettingsForm(settings) {
  const { t } = useTranslation('building');
  const day = countText(t, LONGEST_MONTH).required(t('required'));
  return useServerForm({
    draftKey: 'settings',
    saved: { ...withDaysAs(String, settings), emergencyPhone: formatPhone(settings.emergencyPhone ?? '') },
    version: settings.version,
    describe: (values) => labelledLines(t, only(FIELDS, values)),
    schema: object({
      associationName: limitedText(t, LIMITS.name),
      contactText: limitedText(t, LIMITS.contactText),
      emergencyPhone: string()
        .trim()
        .test(
          'phone',
          t('errors.invalid_emergency_phone'),
          (text) => !text || parseEmergencyPhone(text) !== null,
        ),
      privacyUrl: limitedText(t, LIMITS.link),
      meterWindowStart: day,
      meterWindowEnd: day,
    }),
    namespace: 'building',
    fieldOfError: { invalid_link: 'privacyUrl' },
    submit: (values, { clientId, version, edited }) =>
      changeSettings({ clientId, version, ...only(edited, withDaysAs(Number, values)) }),
    onSaved: () => showToast(t('saved')),
  });
}
