import { Pressable } from 'react-native';
import styles from './styles';

/** One that is `held` takes no taps, but looks as usual. */
export default function Tappable({ role = 'button', disabled, held, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled || held}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}
