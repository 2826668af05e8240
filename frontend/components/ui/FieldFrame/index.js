import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import styles from './styles';

/** The label, box and message that every kind of input shares. */
export default function FieldFrame({
  label,
  icon,
  error,
  hint,
  counter,
  focused,
  disabled,
  style,
  children,
}) {
  const cramped = useCramped();
  const message = error || hint;
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="smallLabel" tone="secondary">
          {label}
        </Text>
      ) : null}
      <View
        style={[styles.box, focused && styles.focused, error && styles.invalid, disabled && styles.disabled]}
      >
        {icon && !cramped && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone={focused ? 'brand' : undefined} />
          </View>
        )}
        {children}
      </View>
      {message || counter ? (
        <View style={!cramped && styles.below}>
          <Text
            variant="small"
            tone={error ? 'danger' : 'secondary'}
            role={error ? 'alert' : undefined}
            style={!cramped && styles.message}
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}
