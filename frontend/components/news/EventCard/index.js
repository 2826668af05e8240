import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { eventWords, lookOf } from '@/services/news/words';
import { tones } from '@/styles/theme';
import styles from './styles';

// A line may break after a dash, but `09:00–18:00` is read as one.
const unbroken = (when) => when.replace(/(\d–)(?=\d)/, '$1\u2060');

/** An outage or a meeting, with its time as the largest thing. Draws nothing for another post. */
export default function EventCard({ post, now, note, onPress }) {
  const cramped = useCramped();
  const event = eventWords(post, now);
  if (!event) return null;
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      testID="event-card"
      onPress={onPress}
      style={[styles.card, { backgroundColor: tones[event.tone].tint }]}
    >
      {!cramped && <Icon name={lookOf(post).icon} size={28} tone={event.tone} />}
      <View style={styles.words}>
        <Text variant="label">{event.what}</Text>
        <Text variant="heading" role={undefined} aria-level={undefined}>
          {unbroken(event.when)}
        </Text>
        {note ? (
          <Text variant="small" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}
