import { dialOf, textOfDial, typeInDial } from '@ras/rules/dial';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { decimalMark } from '@/services/format';
import DialBox from './DialBox';
import styles from './styles';

/** One value in two boxes, as on the meter. A comma or a dot moves on to the red digits. */
export default function DialInput({ meter, value, onChange, onSubmit, invalid, disabled }) {
  const wholeBox = useRef(null);
  const decimalsBox = useRef(null);
  const isGuessed = useRef(false);
  // The handlers read the value here, so that a key draws only the box that it changed.
  const shown = useRef(value);
  useLayoutEffect(() => {
    shown.current = value;
  }, [value]);

  function type(name, typed) {
    const next = typeInDial({ ...dialOf(shown.current), isGuessed: isGuessed.current }, name, typed, meter);
    isGuessed.current = next.isGuessed;
    const text = textOfDial(next, decimalMark());
    if (text !== shown.current) onChange(text);
    if (next.box !== name) decimalsBox.current.focus();
  }

  function leaveEmptyDecimals(event) {
    if (event.nativeEvent.key !== 'Backspace' || dialOf(shown.current).decimals) return;
    event.preventDefault();
    wholeBox.current.focus();
  }

  const { whole, decimals } = dialOf(value);
  const either = { invalid, disabled, onSubmitEditing: () => onSubmit() };

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      <DialBox
        {...either}
        ref={wholeBox}
        name="whole"
        digits={meter.wholeDigits}
        autoFocus={!disabled}
        value={whole}
        onChangeText={(typed) => type('whole', typed)}
      />
      <Text aria-hidden variant="title" style={styles.mark}>
        {decimalMark()}
      </Text>
      <DialBox
        {...either}
        ref={decimalsBox}
        name="decimals"
        digits={meter.decimalDigits}
        value={decimals}
        onChangeText={(typed) => type('decimals', typed)}
        onKeyPress={leaveEmptyDecimals}
      />
    </View>
  );
}
