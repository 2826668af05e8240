import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { addCalendarReminder } from '@/services/meters/calendar-reminder';

export default function CalendarReminder({ home }) {
  const { t } = useTranslation('meters');
  const add = useAction({ run: () => addCalendarReminder(home) });
  if (!home.window) return null;
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('calendar.add')}
        busy={add.busy}
        onPress={add.start}
      />
      <Text variant="small" tone="secondary" center>
        {t('calendar.help')}
      </Text>
    </Stack>
  );
}
