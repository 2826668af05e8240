import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';

// The picker shows the phone's own zone, so values pass through it as plain wall-clock readings.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', read: (date) => parseISO(`${date}T12:00`) },
  time: { pattern: 'HH:mm', read: (time) => parseISO(`2001-01-15T${time}`) },
};

export default function DateTimeInput({
  label,
  text,
  value,
  suggested,
  onChange,
  mode,
  min,
  max,
  disabled,
  language,
  style,
}) {
  const [unfolded, setUnfolded] = useState(false);
  const { pattern, read } = MODES[mode];
  const picker = {
    mode,
    value: read(value || suggested),
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
    onChange: (event, picked) => {
      if (event.type === 'set') onChange(lightFormat(picked, pattern));
    },
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The wheel reports only a turn, so what it shows at first must already be the value.
    if (!value) onChange(suggested);
    setUnfolded(!unfolded);
  };

  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={`${label}: ${text}`} disabled={disabled} onPress={open}>
        <Text style={style}>{text}</Text>
      </Pressable>
      {unfolded && <DateTimePicker {...picker} display="spinner" themeVariant="dark" locale={language} />}
    </View>
  );
}
