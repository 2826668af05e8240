import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import { useTapsHeld } from '@/stores/taps';
import { colors, tones } from '@/styles/theme';
import styles from './styles';

export default function IconButton({ icon, label, onPress, variant = 'secondary', tone, style, ...rest }) {
  const color = variant === 'primary' ? colors.onBrand : (tones[tone]?.text ?? colors.text);
  const held = useTapsHeld();
  return (
    <Tappable
      aria-label={label}
      held={held}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}
