import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTimeRange } from '@/services/format';
import { slotText } from '@/services/requests/words';
import styles from './styles';

export default function SlotDay({ date, slots, onOpen }) {
  const { t } = useTranslation('requestsStaff');
  const now = useNow();
  const loadOf = ({ booked, capacity }) =>
    t(booked > 0 ? 'slots.booked' : 'slots.free', { booked, capacity });
  return (
    <Card style={styles.day}>
      <Text variant="subheading" role="heading" aria-level={2}>
        {formatDay(date, { weekday: true, now })}
      </Text>
      {slots.length === 0 && <Text tone="secondary">{t('slots.none')}</Text>}
      {slots.map((slot) => (
        <ListRow
          key={slot.id}
          plain
          title={formatTimeRange(slot.start, slot.end)}
          aria-label={`${t('slots.open')}: ${slotText(slot, now)}. ${loadOf(slot)}`}
          onPress={() => onOpen(slot)}
        >
          <Text variant="small" tone={slot.booked > 0 ? 'warning' : 'secondary'}>
            {loadOf(slot)}
          </Text>
        </ListRow>
      ))}
    </Card>
  );
}
