import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useTapsHeld } from '@/stores/taps';
import { colors, gradients, tones } from '@/styles/theme';
import styles from './styles';

const INKS = {
  primary: colors.onBrand,
  secondary: colors.text,
  ghost: tones.brand.text,
  danger: tones.danger.text,
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  half,
  style,
  ...rest
}) {
  const color = INKS[variant];
  const cramped = useCramped();
  const held = useTapsHeld();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      held={held}
      onPress={() => onPress()}
      style={[styles.button, compact && styles.compact, half && styles.half, styles[variant], style]}
      {...rest}
    >
      {variant === 'primary' && <LinearGradient colors={gradients.button} style={styles.fill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" center style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}
