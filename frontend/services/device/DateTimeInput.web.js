import { unstable_createElement as createElement } from 'react-native-web';

const BARE = { flex: 1, minWidth: 0, borderWidth: 0, backgroundColor: 'transparent' };

export default function DateTimeInput({ label, value, onChange, mode, min, max, disabled, style }) {
  return createElement('input', {
    type: mode,
    'aria-label': label,
    value: value ?? '',
    min,
    max,
    disabled,
    onChange: (event) => onChange(event.target.value),
    style: [BARE, style],
  });
}
