import { SIGN_IN } from '@ras/rules/sign-in';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import Text from '@/components/ui/Text';
import styles from './styles';

const CELLS = [...Array(SIGN_IN.codeLength).keys()];

/** One real input lies over the cells, since autofill and paste need a single field. */
export default function CodeCells({ label, value, onChangeText, onSubmitEditing, invalid }) {
  const [focused, setFocused] = useState(false);
  const current = Math.min(value.length, CELLS.length - 1);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {CELLS.map((cell) => (
          <View
            key={cell}
            style={[styles.cell, invalid && styles.invalid, focused && cell === current && styles.current]}
          >
            <Text variant="heading" role="none" aria-level={undefined}>
              {value[cell]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmitEditing}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}
