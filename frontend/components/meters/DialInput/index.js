import { dialOf, textOfDial, typeInDial } from '@ras/rules/dial';
import { startTransition, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Text from '@/components/ui/Text';
import { useReturnKey } from '@/hooks/useReturnKey';
import { decimalMark } from '@/services/format';
import { colors, dial, textGrowth } from '@/styles/theme';
import styles from './styles';

/** One value in two boxes, as on the meter. A comma or a dot moves on to the red digits. */
export default function DialInput({ meter, value, onChange, onSubmit, invalid, disabled }) {
  const { t } = useTranslation('meters');
  const wholeBox = useRef(null);
  const decimalsBox = useRef(null);
  const [focused, setFocused] = useState(null);
  const returnKey = useReturnKey('next');
  const isGuessed = useRef(false);
  const { whole, decimals } = dialOf(value);

  function type(name, typed) {
    const next = typeInDial({ whole, decimals, isGuessed: isGuessed.current }, name, typed, meter);
    isGuessed.current = next.isGuessed;
    const text = textOfDial(next, decimalMark());
    if (text !== value) onChange(text);
    if (next.box !== name) decimalsBox.current.focus();
  }

  const box = (name) => ({
    'aria-label': t(`dial.${name}`),
    'aria-invalid': invalid,
    'aria-disabled': disabled,
    editable: !disabled,
    inputMode: 'decimal',
    ...returnKey,
    autoComplete: 'off',
    keyboardAppearance: 'dark',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    maxFontSizeMultiplier: textGrowth.dial,
    placeholderTextColor: dial.empty,
    selectionColor: colors.brand,
    onSubmitEditing: () => onSubmit(),
    // The frame around the box can wait, so that a comma costs no more than a digit.
    onFocus: () => startTransition(() => setFocused(name)),
    onBlur: () => startTransition(() => setFocused((current) => (current === name ? null : current))),
    style: [styles.box, styles[name], invalid && styles.invalid, focused === name && styles.focused],
  });

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      <View style={styles.wholeColumn}>
        <TextInput
          {...box('whole')}
          ref={wholeBox}
          autoFocus={!disabled}
          value={whole}
          placeholder={'0'.repeat(meter.wholeDigits)}
          onChangeText={(typed) => type('whole', typed)}
        />
      </View>
      <Text aria-hidden variant="title" style={styles.mark}>
        {decimalMark()}
      </Text>
      <View style={styles.decimalsColumn}>
        <TextInput
          {...box('decimals')}
          ref={decimalsBox}
          value={decimals}
          placeholder={'0'.repeat(meter.decimalDigits)}
          onChangeText={(typed) => type('decimals', typed)}
          onKeyPress={(event) => {
            if (event.nativeEvent.key !== 'Backspace' || decimals) return;
            event.preventDefault();
            wholeBox.current.focus();
          }}
        />
      </View>
    </View>
  );
}
