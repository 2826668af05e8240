import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import FormActions from '@/components/ui/FormActions';
import FormChips from '@/components/ui/FormChips';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import Screen from '@/components/ui/Screen';
import SectionHeading from '@/components/ui/SectionHeading';
import Text from '@/components/ui/Text';
import { useSettingsForm } from '@/hooks/building/useSettingsForm';
import { useMe } from '@/hooks/useMe';

const RUSSIAN_ZONES = [
  'Europe/Kaliningrad',
  'Europe/Moscow',
  'Europe/Samara',
  'Asia/Yekaterinburg',
  'Asia/Omsk',
  'Asia/Krasnoyarsk',
  'Asia/Irkutsk',
  'Asia/Yakutsk',
  'Asia/Vladivostok',
  'Asia/Magadan',
  'Asia/Kamchatka',
];

export default function Settings() {
  const { t } = useTranslation('building');
  const { settings } = useMe().data;
  const form = useSettingsForm(settings);
  const field = (name) => ({ form, name, label: t(`fields.${name}`) });
  return (
    <Screen title={t('settings.title')} footer={form.isEdited && <FormActions form={form} />}>
      <SectionHeading title={t('settings.association')} />
      <Card>
        <FormField {...field('associationName')} />
        <FormField
          {...field('emergencyPhone')}
          inputMode="tel"
          autoComplete="off"
          hint={t('settings.emergencyHint')}
        />
        <FormField
          {...field('contactText')}
          multiline
          limit={LIMITS.contactText}
          hint={t('settings.contactsHint')}
        />
        <FormField
          {...field('privacyUrl')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="https://"
        />
      </Card>
      <SectionHeading title={t('settings.window')} />
      <Card>
        <FormField {...field('meterWindowStart')} inputMode="numeric" />
        <FormField {...field('meterWindowEnd')} inputMode="numeric" />
        <Text variant="small" tone="secondary">
          {t('settings.windowHint')}
        </Text>
      </Card>
      <Card>
        <FormChips
          {...field('timeZone')}
          values={[...new Set([...RUSSIAN_ZONES, settings.timeZone])]}
          labelOf={(zone) => (RUSSIAN_ZONES.includes(zone) ? t(`zones.${zone.split('/')[1]}`) : zone)}
        />
        <Text variant="small" tone="secondary">
          {t('settings.zoneHint')}
        </Text>
      </Card>
    </Screen>
  );
}
