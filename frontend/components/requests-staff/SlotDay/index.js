import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useSlotRemoval } from '@/hooks/requests/useSlots';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTimeRange } from '@/services/format';
import { slotText } from '@/services/requests/words';
import { useConnection } from '@/stores/connection';
import styles from './styles';

export default function SlotDay({ date, slots }) {
  const { t } = useTranslation('requestsStaff');
  const online = useConnection((connection) => connection.online);
  const now = useNow();
  const remove = useSlotRemoval();
  return (
    <Card style={styles.day}>
      <Text variant="subheading" role="heading" aria-level={2}>
        {formatDay(date, { weekday: true, now })}
      </Text>
      {slots.length === 0 && <Text tone="secondary">{t('slots.none')}</Text>}
      {slots.map((slot) => (
        <View key={slot.id} style={styles.slot}>
          <View style={styles.words}>
            <Text variant="label">{formatTimeRange(slot.start, slot.end)}</Text>
            <Text variant="small" tone={slot.booked > 0 ? 'warning' : 'secondary'}>
              {t(slot.booked > 0 ? 'slots.booked' : 'slots.free', {
                booked: slot.booked,
                capacity: slot.capacity,
              })}
            </Text>
          </View>
          {slot.booked === 0 && (
            <IconButton
              variant="ghost"
              tone="neutral"
              icon="trash-outline"
              label={t('slots.remove', { slot: slotText(slot, now) })}
              disabled={!online}
              onPress={() => remove(slot)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}
