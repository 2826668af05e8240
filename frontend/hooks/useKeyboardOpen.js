import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only afterwards.
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
