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

function nearestWithin(value, min, max) {
  if (min && value < min) return min;
  return max && value > max ? max : value;
}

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
  // The picker throws on a range that ends before it starts, and shows a value outside its range as the nearest end.
  const last = max && min && max < min ? min : max;
  const start = nearestWithin(value || suggested, min, last);
  const picker = {
    mode,
    value: read(start),
    minimumDate: min ? read(min) : undefined,
    maximumDate: last ? read(last) : undefined,
    onChange: (event, picked) => {
      if (event.type === 'set') onChange(lightFormat(picked, pattern));
    },
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The wheel reports only a turn, so what it shows at first must already be the value.
    if (value !== start) onChange(start);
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
