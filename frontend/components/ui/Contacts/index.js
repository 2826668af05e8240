import { findPhones } from '@ras/rules/phone';
import CallButton from '@/components/ui/CallButton';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';

/** The association's contact text, with a button for each phone number in it. */
export default function Contacts({ title, center }) {
  const text = useSettings()?.contactText;
  if (!text) return null;

  const phones = new Set(findPhones(text).map(({ phone }) => phone));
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
        <CallButton key={phone} phone={phone} spelledOut compact={!center} />
      ))}
    </Stack>
  );
}
