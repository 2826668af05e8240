import { View } from 'react-native';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import styles from './styles';

/** Put tiles in a `<Stack row>`: they stand two abreast, or one when text is large. */
export default function Tile({ title, subtitle, icon, tone, onPress }) {
  const cramped = useCramped();
  return (
    <Tappable onPress={onPress} style={[styles.tile, cramped && styles.fullWidth]}>
      <View style={styles.top}>
        <TintedIcon name={icon} tone={tone} />
      </View>
      <Text variant="label">{title}</Text>
      {subtitle ? (
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </Tappable>
  );
}
