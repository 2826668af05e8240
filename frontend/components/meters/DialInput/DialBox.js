import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useCramped } from '@/hooks/useCramped';
import { useReturnKey } from '@/hooks/useReturnKey';
import { colors, dial, textGrowth } from '@/styles/theme';
import styles from './styles';

// Long enough for a cheap phone to draw the key first, and too short to be seen as a wait.
export const AFTER_KEY_MS = 80;

/** The black digits or the red ones: `name` is `whole` or `decimals`. */
export default function DialBox({ name, digits, invalid, disabled, ...rest }) {
  const { t } = useTranslation('meters');
  const [focused, setFocused] = useState(false);
  const returnKey = useReturnKey('next');
  const place = useCramped() ? styles.atTop : styles.underPrevious;
  // The frame around the box can wait, so that a comma costs no more than a digit.
  const showFocus = (isFocused) => setTimeout(() => setFocused(isFocused), AFTER_KEY_MS);

  return (
    <View style={[styles.column, styles[`${name}Column`]]}>
      <TextInput
        aria-label={t(`dial.${name}`)}
        aria-invalid={invalid}
        aria-disabled={disabled}
        editable={!disabled}
        inputMode="decimal"
        {...returnKey}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxFontSizeMultiplier={textGrowth.dial}
        placeholder={'0'.repeat(digits)}
        placeholderTextColor={dial.empty}
        selectionColor={colors.brand}
        onFocus={() => showFocus(true)}
        onBlur={() => showFocus(false)}
        style={[styles.box, styles[name], place, invalid && styles.invalid, focused && styles.focused]}
        {...rest}
      />
    </View>
  );
}
