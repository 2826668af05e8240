import { formatPhone, parsePhone } from '@ras/rules/phone';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { openLink } from '@/services/device/links';

const PHONE_LIKE = /(?:\+7|\b[78])(?:[\s().\-\u2010-\u2015]*\d){10}/g;

/** The association's contact text, with a button for each phone number in it. */
export default function Contacts({ title, center }) {
  const { t } = useTranslation();
  const text = useSettings()?.contactText;
  if (!text) return null;

  const phones = new Set(text.match(PHONE_LIKE)?.map(parsePhone).filter(Boolean));
  return (
    <Stack gap="xs">
      {title ? (
        <Text variant="label" center={center}>
          {title}
        </Text>
      ) : null}
      <Text tone="secondary" center={center} selectable>
        {text}
      </Text>
      {[...phones].map((phone) => (
        <Button
          key={phone}
          variant="ghost"
          compact={!center}
          icon="call-outline"
          label={t('call', { phone: formatPhone(phone) })}
          onPress={() => openLink(`tel:${phone}`)}
        />
      ))}
    </Stack>
  );
}
