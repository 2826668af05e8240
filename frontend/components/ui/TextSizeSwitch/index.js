import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { chooseTextSize } from '@/services/text-size';
import { TEXT_SIZES, useTextSize } from '@/stores/text-size';

export default function TextSizeSwitch({ center }) {
  const { t } = useTranslation();
  const place = TEXT_SIZES.indexOf(useTextSize());
  const step = (name, icon, size) => (
    <Button
      half
      compact
      variant="secondary"
      icon={icon}
      label={t(`textSize.${name}`)}
      disabled={!size}
      onPress={() => chooseTextSize(size)}
    />
  );
  return (
    <Stack gap="sm" role="group" aria-label={t('textSize.label')} style={{ alignSelf: 'stretch' }}>
      <Text variant="smallLabel" tone="secondary" center={center}>
        {t('textSize.label')}
      </Text>
      <Stack row gap="sm">
        {step('smaller', 'remove', TEXT_SIZES[place - 1])}
        {step('larger', 'add', TEXT_SIZES[place + 1])}
      </Stack>
    </Stack>
  );
}
