import { useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

const FADE_MS = 500;

let lastFadeOut = null;

/** iOS drops a modal that opens while another is still fading out, so there each one waits its turn. */
function useTurn() {
  const [hasTurn, setHasTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    Promise.resolve(lastFadeOut).then(() => setHasTurn(true));
    return () => {
      lastFadeOut = new Promise((resolve) => setTimeout(resolve, FADE_MS));
    };
  }, []);
  return hasTurn;
}

/** A see-through layer over the whole screen, system bars included. Back and Escape call `onClose`. */
export default function Overlay({ label, onClose, ...modal }) {
  useEffect(() => {
    // The keyboard belongs to a field that is now covered. A browser moves the focus by itself.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  if (!useTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={() => onClose()}
      {...modal}
    />
  );
}
