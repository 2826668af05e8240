import { Pressable } from 'react-native';
import styles from './styles';

export default function Tappable({ role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}
