import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { tones } from '@/styles/theme';
import styles from './styles';

export default function Timeline({ items }) {
  return (
    <View role="list">
      {items.map(({ title, subtitle, meta, tone = 'brand' }, index) => {
        const last = index === items.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />
              {!last && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Text variant="label">{title}</Text>
              {subtitle ? <Text variant="small">{subtitle}</Text> : null}
              {meta ? (
                <Text variant="small" tone="secondary">
                  {meta}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
