import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { hapticTick } from '@/services/device/haptics';
import { colors } from '@/styles/theme';
import styles from './styles';

export default function SwitchRow({ label, hint, value, onChange, disabled }) {
  const toggle = () => {
    hapticTick();
    onChange(!value);
  };
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>
            {value ? <Icon name="checkmark" size={16} color={colors.onBrand} /> : null}
          </View>
        </View>
      </View>
      {hint ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Tappable>
  );
}
