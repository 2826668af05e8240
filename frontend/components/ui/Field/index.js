import { useState } from 'react';
import { TextInput } from 'react-native';
import FieldFrame from '@/components/ui/FieldFrame';
import Text from '@/components/ui/Text';
import { useEnlargedText } from '@/hooks/useEnlargedText';
import { useReturnKey } from '@/hooks/useReturnKey';
import { colors } from '@/styles/theme';
import styles from './styles';

/** `limit` counts without cutting, so that pasted text is never lost; the form refuses what is too long. */
export default function Field({
  label,
  icon,
  error,
  hint,
  limit,
  suffix,
  trailing,
  disabled,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const returnKey = useReturnKey(input.enterKeyHint);
  const enlarged = useEnlargedText('body');
  const length = input.value?.length ?? 0;
  const counter = limit && (
    <Text variant="small" tone={length > limit ? 'danger' : 'secondary'} style={styles.counter}>
      {length} / {limit}
    </Text>
  );

  return (
    <FieldFrame {...{ label, icon, error, hint, counter, focused, disabled, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-disabled={disabled}
        editable={!disabled}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.brand}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          input.multiline ? enlarged : enlarged && { fontSize: enlarged.fontSize },
          inputStyle,
        ]}
        {...returnKey}
        {...input}
      />
      {suffix ? (
        <Text tone="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}
